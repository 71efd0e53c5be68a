// Sizes are in points. MapLibre's zoom is one less than a tile URL's, so the app opens at 14 here.
import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
  LineLayerSpecification as LineLayer,
  SymbolLayerSpecification as SymbolLayer,
} from 'maplibre-gl';
import { INKS } from '@cwm/server/streets/palette';

type Ink = keyof typeof INKS;

const oneOf = (field: string, ...values: string[]): Expression => [
  'match',
  ['get', field],
  values,
  true,
  false,
];
const ofClass = (...classes: string[]): Expression => oneOf('class', ...classes);
const byZoom = (sizes: Record<number, number>): Expression => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...Object.entries(sizes).flatMap(([zoom, size]) => [Number(zoom), size]),
];
// MapLibre takes the weight from the first name, and the browser takes the first family that it has.
const font = (weight: string): string[] => [`Noto Sans ${weight}`, 'Noto Sans', 'Helvetica', 'sans-serif'];

const ifLegible = (field: string, otherwise: Expression | ''): Expression => [
  'case',
  ['all', ['has', field], ['is-supported-script', ['to-string', ['get', field]]]],
  ['get', field],
  otherwise,
];
/** As on the street's own sign, unless MapLibre cannot shape that script. tilemaker calls that name `name:latin`. */
const NAME = ifLegible('name', ifLegible('name:latin', ifLegible('name_en', '')));
const MAIN_ROADS = ofClass('motorway', 'trunk', 'primary');
const THROUGH_ROADS = ofClass('secondary', 'tertiary');
const SIDE_STREETS: Expression = ['any', ofClass('minor', 'busway'), oneOf('subclass', 'pedestrian')];
const PATHS = ofClass('path', 'track', 'service', 'pier');

const area = (layer: string, ink: Ink, filter: Expression | true = true): Layer => ({
  id: layer,
  type: 'fill',
  source: 'town',
  'source-layer': layer,
  filter: ['all', ['==', ['geometry-type'], 'Polygon'], ['!', oneOf('brunnel', 'tunnel')], filter],
  // The palette has no shades between two fills.
  paint: { 'fill-color': INKS[ink].day, 'fill-antialias': false },
});

/** It shows from the first zoom that has a width. A walker sees nothing of a tunnel, so those are left out. */
const line = (id: string, ink: Ink, filter: Expression, widths: Record<number, number>): LineLayer => ({
  id,
  type: 'line',
  source: 'town',
  'source-layer': ink === 'water' ? 'waterway' : 'transportation',
  minzoom: Number(Object.keys(widths)[0]),
  filter: ['all', ['==', ['geometry-type'], 'LineString'], ['!', oneOf('brunnel', 'tunnel')], filter],
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': INKS[ink].day, 'line-width': byZoom(widths) },
});

interface Names {
  readonly layer: string;
  readonly filter: Expression;
  readonly minzoom: number;
  readonly layout: SymbolLayer['layout'];
  readonly ink?: Ink;
  readonly halo?: Ink;
}

const names = (
  id: string,
  { layer, layout, ink = 'name', halo = 'ground', ...rest }: Names,
): SymbolLayer => ({
  id,
  type: 'symbol',
  source: 'town',
  'source-layer': layer,
  ...rest,
  layout: {
    'text-field': NAME,
    'text-font': font('Regular'),
    'text-size': 12,
    'text-max-width': 7,
    ...layout,
  },
  paint: { 'text-color': INKS[ink].day, 'text-halo-color': INKS[halo].day, 'text-halo-width': 1.5 },
});

const ALONG: SymbolLayer['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': 220,
  'text-max-angle': 20,
  'text-padding': 3,
};
const streetNames = (id: string, filter: Expression, minzoom: number): SymbolLayer =>
  names(id, { layer: 'transportation_name', filter, minzoom, layout: ALONG });

/** A name that does not fit on its place, as at the edge of a sheet, steps aside. */
const MOVABLE: SymbolLayer['layout'] = {
  'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
};

/** From the bottom up. */
export const GROUND_LAYERS: readonly Layer[] = [
  { id: 'ground', type: 'background', paint: { 'background-color': INKS.ground.day } },
  area('landuse', 'park', ofClass('cemetery', 'pitch', 'playground', 'stadium', 'zoo')),
  area('landcover', 'park', ofClass('grass', 'wood', 'wetland')),
  area('water', 'water'),
  line('streams', 'water', ofClass('stream', 'ditch', 'drain'), { 13: 0.75, 15: 1.5 }),
  line('rivers', 'water', ofClass('river', 'canal'), { 7: 0.75, 15: 5 }),
  { ...area('building', 'building'), minzoom: 14 },
  area('transportation', 'street', ofClass('path', 'pier', 'minor')),
  line('railways', 'rail', ['all', ofClass('rail'), ['!', ['has', 'service']]], { 9: 0.5, 15: 1 }),
  line('paths', 'street', PATHS, { 14: 1, 15: 1.5 }),
  line('side streets', 'street', SIDE_STREETS, { 11: 0.5, 13: 2, 14: 4, 15: 7 }),
  line('through roads', 'street', THROUGH_ROADS, { 8: 0.5, 13: 3.5, 14: 6, 15: 10 }),
  line('main roads', 'street', MAIN_ROADS, { 4: 0.75, 10: 1.5, 13: 5, 14: 8, 15: 13 }),
];

/** Where two names would touch, the later layer's is kept. */
export const NAME_LAYERS: readonly Layer[] = [
  streetNames('path names', PATHS, 15),
  names('river names', { layer: 'waterway', filter: ofClass('river', 'canal'), minzoom: 12, layout: ALONG }),
  names('water names', {
    layer: 'water_name',
    filter: ['==', ['geometry-type'], 'Point'],
    minzoom: 11,
    ink: 'station',
    halo: 'water',
    layout: { 'text-font': font('Italic') },
  }),
  names('park names', {
    layer: 'poi',
    filter: ofClass('park'),
    minzoom: 14,
    halo: 'park',
    layout: { 'text-font': font('Italic'), 'text-padding': 6 },
  }),
  streetNames('side street names', SIDE_STREETS, 14),
  streetNames('through road names', THROUGH_ROADS, 13),
  streetNames('main road names', MAIN_ROADS, 12),
  {
    ...names('districts', {
      layer: 'place',
      filter: ofClass('suburb', 'quarter', 'neighbourhood', 'hamlet'),
      minzoom: 11,
      layout: { ...MOVABLE, 'text-transform': 'uppercase', 'text-letter-spacing': 0.08, 'text-padding': 8 },
    }),
    maxzoom: 14,
  },
  names('stations', {
    layer: 'poi',
    filter: ['all', ofClass('railway'), oneOf('subclass', 'station', 'halt', 'subway')],
    minzoom: 13,
    ink: 'station',
    layout: {
      'icon-image': 'station',
      'text-font': font('Bold'),
      'text-optional': true,
      'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
      'text-radial-offset': 0.7,
      'text-justify': 'auto',
    },
  }),
  {
    ...names('towns', {
      layer: 'place',
      filter: ofClass('city', 'town', 'village'),
      minzoom: 0,
      layout: {
        ...MOVABLE,
        'text-font': font('Bold'),
        'text-size': ['match', ['get', 'class'], 'city', 16, 13],
        'symbol-sort-key': ['match', ['get', 'class'], 'city', 0, 'town', 1, 2],
      },
    }),
    maxzoom: 13,
  },
];

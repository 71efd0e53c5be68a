// Runs in Chromium, where MapLibre draws one sheet after the other.
import type { MultiPoint, Polygon } from 'geojson';
import {
  addProtocol,
  Map as MapLibre,
  MercatorCoordinate,
  setRTLTextPlugin,
  type GeoJSONSource,
} from 'maplibre-gl';
import type { Bounds, StreetTile, StreetTileRange } from '@cwm/core';
import { HATCH_PIXELS, hatchingAt, indexOfInk, PALETTE } from '@cwm/server/streets/palette';
import { GROUND_LAYERS, NAME_LAYERS } from './style';

export interface SheetPainter {
  draw(sheet: StreetTileRange): Promise<void>;
  /**
   * One street tile of the sheet that was drawn last, with a hexadecimal digit for each pixel's place in the
   * palette.
   */
  cut(column: number, row: number): string;
}

declare global {
  interface Window {
    /** In base64. */
    readVectorTile(tile: StreetTile): Promise<string>;
    createSheetPainter(options: {
      town: Bounds;
      tilePixels: number;
      rtlPluginUrl: string;
    }): Promise<SheetPainter>;
  }
}

const TILE_POINTS = 256;
/** The side of one mark of `fenceAround`, in points. No name is small enough to fit between two marks. */
const FENCE_POST = 4;
const STATION_PIXELS = 22;
const DIGITS = new TextEncoder().encode('0123456789abcdef');

function squareImage(side: number, colourAt: (x: number, y: number) => number | null): ImageData {
  const image = new ImageData(side, side);
  for (let at = 0; at < side * side; at++) {
    const colour = PALETTE.day[colourAt(at % side, Math.floor(at / side)) ?? -1];
    if (colour) image.data.set([...colour, 255], 4 * at);
  }
  return image;
}

/** A rounded square, since round marks on this map are people and warnings. */
function stationAt(x: number, y: number): number | null {
  const middle = (STATION_PIXELS - 1) / 2;
  const reach = ((x - middle) ** 6 + (y - middle) ** 6) ** (1 / 6) / (middle + 0.5);
  return reach > 1 ? null : indexOfInk(reach > 0.4 ? 'station' : 'ground');
}

function everythingBut({ south, west, north, east }: Bounds): Polygon {
  const ring = (s: number, w: number, n: number, e: number): number[][] =>
    [w, e, e, w, w].map((lng, corner) => [lng, corner === 2 || corner === 3 ? n : s]);
  return { type: 'Polygon', coordinates: [ring(-90, -180, 90, 180), ring(south, west, north, east)] };
}

/** `x` and `y` count street tiles from the world's corner. */
const placeAt = (z: number, x: number, y: number): [number, number] =>
  new MercatorCoordinate(x / 2 ** z, y / 2 ** z).toLngLat().toArray();

/**
 * Invisible marks just inside the sheet's edge, which no name may overlap. Two sheets can disagree on which names
 * to show, however wide a margin they share, so a name that crossed the edge could lose its other half.
 */
function fenceAround({ z, left, right, top, bottom }: StreetTileRange): MultiPoint {
  const step = FENCE_POST / TILE_POINTS;
  const [west, east, north, south] = [
    left + step / 2,
    right + 1 - step / 2,
    top + step / 2,
    bottom + 1 - step / 2,
  ];
  const coordinates = [];
  for (let x = west; x <= east; x += 2 * step) coordinates.push(placeAt(z, x, north), placeAt(z, x, south));
  for (let y = north; y <= south; y += 2 * step) coordinates.push(placeAt(z, west, y), placeAt(z, east, y));
  return { type: 'MultiPoint', coordinates };
}

/** By a pixel's 24 bits, the digit of the nearest colour in the palette, or 0 until that has been worked out. */
const nearestDigits = new Uint8Array(2 ** 24);

function nearestDigit(bgr: number): number {
  const distances = PALETTE.day.map((colour) =>
    Math.hypot(...colour.map((value, channel) => value - ((bgr >> (8 * channel)) & 0xff))),
  );
  return DIGITS[distances.indexOf(Math.min(...distances))] ?? 0;
}

function digitsOf({ data }: ImageData): string {
  const pixels = new Uint32Array(data.buffer);
  const digits = new Uint8Array(pixels.length);
  for (let at = 0; at < pixels.length; at++) {
    const bgr = (pixels[at] ?? 0) & 0xffffff;
    digits[at] = nearestDigits[bgr] ||= nearestDigit(bgr);
  }
  return new TextDecoder().decode(digits);
}

addProtocol('town', async ({ url }) => {
  const [z = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
  const bytes = atob(await window.readVectorTile({ z, x, y }));
  return { data: Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)).buffer };
});

async function createMap(town: Bounds, pixelRatio: number): Promise<MapLibre> {
  const map = new MapLibre({
    container: document.body.appendChild(document.createElement('div')),
    pixelRatio,
    interactive: false,
    attributionControl: false,
    trackResize: false,
    fadeDuration: 0,
    minZoom: -1,
    canvasContextAttributes: { preserveDrawingBuffer: true },
    style: {
      version: 8,
      sources: {
        town: { type: 'vector', tiles: ['town://tiles/{z}/{x}/{y}'], maxzoom: 14 },
        outside: { type: 'geojson', data: everythingBut(town) },
        fence: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      },
      layers: [
        ...GROUND_LAYERS,
        {
          id: 'outside',
          type: 'fill',
          source: 'outside',
          paint: { 'fill-pattern': 'hatching', 'fill-antialias': false },
        },
        ...NAME_LAYERS,
        {
          id: 'fence',
          type: 'symbol',
          source: 'fence',
          layout: { 'icon-image': 'post', 'icon-allow-overlap': true, 'icon-padding': 0 },
        },
      ],
    },
  });
  await drawnOrFailed(map, 'style.load');
  map.addImage('hatching', squareImage(HATCH_PIXELS, hatchingAt), { pixelRatio });
  map.addImage('station', squareImage(STATION_PIXELS, stationAt), { pixelRatio });
  map.addImage('post', new ImageData(FENCE_POST, FENCE_POST));
  return map;
}

/** MapLibre goes on after an error, and would leave a hole in the streets. */
function drawnOrFailed(map: MapLibre, event: 'style.load' | 'idle'): Promise<void> {
  return new Promise((resolve, reject) => {
    const failure = map.on('error', ({ error }) => reject(new Error(error.message)));
    map.once(event, () => resolve(failure.unsubscribe()));
  });
}

window.createSheetPainter = async ({ town, tilePixels, rtlPluginUrl }) => {
  await setRTLTextPlugin(rtlPluginUrl, false);
  const map = await createMap(town, tilePixels / TILE_POINTS);
  const copy = new OffscreenCanvas(0, 0).getContext('2d', { willReadFrequently: true });
  if (!copy) throw new Error('This browser has no canvas.');
  return {
    async draw(sheet) {
      const { z, left, right, top, bottom } = sheet;
      map.getContainer().style.width = `${(right - left + 1) * TILE_POINTS}px`;
      map.getContainer().style.height = `${(bottom - top + 1) * TILE_POINTS}px`;
      map
        .resize()
        .jumpTo({ center: placeAt(z, (left + right + 1) / 2, (top + bottom + 1) / 2), zoom: z - 1 });
      map.getSource<GeoJSONSource>('fence')?.setData(fenceAround(sheet));
      await drawnOrFailed(map, 'idle');
      const drawn = map.getCanvas();
      Object.assign(copy.canvas, { width: drawn.width, height: drawn.height });
      copy.drawImage(drawn, 0, 0);
    },
    cut: (column, row) =>
      digitsOf(copy.getImageData(column * tilePixels, row * tilePixels, tilePixels, tilePixels)),
  };
};

import { streetTileName } from '@cwm/core';
import { GridLayer, type Coords } from 'leaflet';
import { use, useEffect, useMemo, type ReactElement } from 'react';
import type { PictureOf, StreetPicture } from '../../../services/streetsTypes';
import { useTheme } from '../../../theme/theme';
import { STREET_TILE_POINTS, ZOOM } from '../geometry/viewport';
import type { StreetsProps } from '../streetFiles';
import { useLayerSets } from '../useLayerSets';
import { LeafletMapContext, useLayer } from './leafletContext';

const RECENT_PICTURES = 64;

/** One zoom of the saved streets. Each street tile is a canvas, which can show a picture that came without CORS. */
class SavedStreetsLayer extends GridLayer {
  private readonly unpainted = new Map<HTMLCanvasElement, Coords>();
  /** Leaflet recreates every canvas when the map jumps. These pictures repaint them before the next frame. */
  private readonly recent = new Map<string, StreetPicture>();

  constructor(
    private readonly pictureOf: PictureOf,
    private readonly isNight: boolean,
    zoom: number,
  ) {
    super({
      minNativeZoom: zoom,
      maxNativeZoom: zoom,
      minZoom: zoom - 1,
      maxZoom: ZOOM.max,
      zIndex: zoom,
      updateWhenIdle: false,
    });
    this.on('tileunload', ({ tile }) => this.unpainted.delete(tile as HTMLElement as HTMLCanvasElement));
  }

  paintMissing(): void {
    this.unpainted.forEach((tile, canvas) => void this.paint(canvas, tile));
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    this.unpainted.set(canvas, tile);
    void this.paint(canvas, tile);
    return canvas;
  }

  private async paint(canvas: HTMLCanvasElement, tile: Coords): Promise<void> {
    const name = streetTileName(tile);
    const picture = this.recent.get(name) ?? (await this.pictureOf(tile, this.isNight));
    if (!picture || !this.unpainted.delete(canvas)) return;
    this.recent.set(name, picture);
    [...this.recent.keys()].slice(0, -RECENT_PICTURES).forEach((old) => this.recent.delete(old));
    canvas.width = canvas.height = Math.max(STREET_TILE_POINTS, picture.image.naturalWidth);
    canvas.getContext('2d')?.drawImage(picture.image, 0, 0, canvas.width, canvas.height);
    if (picture.isNightTwin) canvas.style.filter = 'none';
    canvas.dataset.zoom = String(tile.z);
  }
}

function ZoomLayer({
  pictureOf,
  zoom,
  revision,
}: StreetsProps['layers'][number] & { pictureOf: PictureOf }): null {
  const { dark } = useTheme();
  const layer = useMemo(() => new SavedStreetsLayer(pictureOf, dark, zoom), [pictureOf, dark, zoom]);
  useEffect(() => layer.paintMissing(), [layer, revision]);
  useLayer(layer);
  return null;
}

export function Streets({ source, layers }: StreetsProps): ReactElement[] | null {
  const { dark } = useTheme();
  const map = use(LeafletMapContext);
  const byZoom = new Map(
    useLayerSets(layers).flatMap((set) => set.layers.map((layer) => [layer.zoom, layer])),
  );
  useEffect(() => {
    map?.getPane('tilePane')?.classList.toggle('night-streets', dark);
  }, [map, dark]);
  if (!('pictureOf' in source)) return null;
  return [...byZoom.values()].map((layer) => (
    <ZoomLayer key={layer.zoom} pictureOf={source.pictureOf} {...layer} />
  ));
}

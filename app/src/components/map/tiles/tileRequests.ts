import { clamp, project, TILE_SIZE, type Viewport } from '../geometry/viewport';

/** The tile host sees every request. Beyond this zoom, about 500 m a tile, the picture is scaled instead. */
export const MAX_TILE_ZOOM = 16;
/** Names the app, as tile hosts ask, and nothing about the phone. */
export const TILE_USER_AGENT = 'CommunityWarningMap/1';

const SAMPLE_SPOTS = [
  [0, 0],
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
] as const;

/** The tile in the middle of the view, then those in the middle of its quarters, each once. */
export function sampleTileUrls(template: string, view: Viewport): string[] {
  const z = Math.min(MAX_TILE_ZOOM, Math.round(view.zoom));
  const tilesAcross = 2 ** z;
  const tileSide = TILE_SIZE * 2 ** (view.zoom - z);
  const centre = project(view.centre, view.zoom);
  const urls = SAMPLE_SPOTS.map(([right, down]) => {
    const column = Math.floor((centre.x + (right * view.width) / 4) / tileSide);
    const row = Math.floor((centre.y + (down * view.height) / 4) / tileSide);
    return template
      .replace('{z}', String(z))
      .replace('{x}', String(((column % tilesAcross) + tilesAcross) % tilesAcross))
      .replace('{y}', String(clamp(row, 0, tilesAcross - 1)));
  });
  return [...new Set(urls)];
}

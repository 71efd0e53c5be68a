/** A page cannot set its User-Agent, so its origin names it to the tile host. */
export const TILE_REFERRER_POLICY = 'strict-origin';

/** As an image, like Leaflet: that needs no CORS, and shares Leaflet's own request for the tile. */
export function tileLoads(url: string, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const image = new Image();
    image.referrerPolicy = TILE_REFERRER_POLICY;
    image.onload = () => resolve(true);
    image.onerror = () => resolve(false);
    signal.addEventListener('abort', () => resolve(false));
    image.src = url;
  });
}

import { TILE_USER_AGENT } from './tileRequests';

export async function tileLoads(url: string, signal: AbortSignal): Promise<boolean> {
  try {
    const response = await fetch(url, {
      signal,
      credentials: 'omit',
      // Android's HTTP client would otherwise keep the tile, and so the place, on disk.
      headers: { 'Cache-Control': 'no-store', 'User-Agent': TILE_USER_AGENT },
    });
    // A host's error page can come with status 200.
    return response.ok && !response.headers.get('Content-Type')?.startsWith('text/');
  } catch {
    return false;
  }
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Viewport } from '../geometry/viewport';
import { tileLoads } from './tileLoads';
import { sampleTileUrls } from './tileRequests';

/** Lets a pan pass over tiles without asking about each. */
const SETTLE_MS = 300;
const GIVE_UP_MS = 10_000;
const RETRY_MS = 10_000;

async function anyTileLoads([middle, ...others]: readonly string[], signal: AbortSignal): Promise<boolean> {
  if (middle !== undefined && (await tileLoads(middle, signal))) return true;
  if (signal.aborted) return false;
  return (await Promise.all(others.map((url) => tileLoads(url, signal)))).includes(true);
}

/**
 * The phones' map libraries report no failed tile, so this asks the host for a tile that is in view anyway,
 * whenever a new one reaches the middle. Tiles are unavailable when that one and those around it all fail.
 * Returns how often they have come back.
 */
export function useTileWatch(
  template: string,
  view: Viewport | null,
  onAvailableChange: (available: boolean) => void,
): number {
  const [recoveries, setRecoveries] = useState(0);
  const wasAvailable = useRef<boolean | null>(null);
  const urls = view ? sampleTileUrls(template, view) : [];
  const middleUrl = urls[0];

  const check = useEffectEvent((signal: AbortSignal) => anyTileLoads(urls, signal));
  const report = useEffectEvent((available: boolean) => {
    if (available === wasAvailable.current) return;
    if (wasAvailable.current === false) setRecoveries((count) => count + 1);
    wasAvailable.current = available;
    onAvailableChange(available);
  });

  useEffect(() => {
    if (middleUrl === undefined) return;
    let stopped = false;
    let request: AbortController | undefined;
    let timer = setTimeout(run, SETTLE_MS);

    async function run(): Promise<void> {
      request = new AbortController();
      timer = setTimeout(() => request?.abort(), GIVE_UP_MS);
      const available = await check(request.signal);
      if (stopped) return;
      clearTimeout(timer);
      report(available);
      if (!available) timer = setTimeout(run, RETRY_MS);
    }

    return () => {
      stopped = true;
      clearTimeout(timer);
      request?.abort();
    };
  }, [middleUrl]);

  return recoveries;
}

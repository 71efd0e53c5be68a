import { SECOND_MS } from '@cwm/core';
import { useEffect, useReducer } from 'react';
import { useAppSelector, useRuntime } from './useRuntime';

/** The server's time. Only the calling component redraws as it ticks, and only while the app is in front. */
export function useNow(everyMs: number = SECOND_MS): number {
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const inFront = useAppSelector((state) => state.device.inFront);
  useEffect(() => {
    if (!inFront) return;
    const timer = setInterval(redraw, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, inFront]);
  return useRuntime().now();
}

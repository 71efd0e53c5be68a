import { useEffect, useState } from 'react';
import type { WarningMapProps } from './mapProps';

/** The phones' libraries do not say when a layer has been drawn. */
const LINGER_MS = 3000;
const MAX_SETS = 3;

export interface LayerSet {
  readonly id: number;
  readonly layers: WarningMapProps['streetLayers'];
}

/** These layers, after those that they replace, which stay beneath for a while so that the map never blanks. */
export function useLayerSets(layers: LayerSet['layers']): readonly LayerSet[] {
  const [sets, setSets] = useState<readonly LayerSet[]>([{ id: 0, layers }]);
  const newest = sets.at(-1);
  if (newest && JSON.stringify(newest.layers) !== JSON.stringify(layers))
    setSets([...sets, { id: newest.id + 1, layers }].slice(-MAX_SETS));

  useEffect(() => {
    if (sets.length === 1) return;
    const timer = setTimeout(() => setSets(sets.slice(-1)), LINGER_MS);
    return () => clearTimeout(timer);
  }, [sets]);
  return sets;
}

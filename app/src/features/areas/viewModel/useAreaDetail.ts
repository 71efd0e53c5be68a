import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { useAreaRows, type AreaRow } from './useAreaRows';

interface AreaDetail {
  readonly row: AreaRow | 'loading' | 'ended';
  readonly now: number;
}

export function useAreaDetail(areaId: string): AreaDetail {
  const cellId = useAppSelector((state) => state.areas.find(({ id }) => id === areaId)?.cellId);
  // After a cold start the area may still be on its way.
  const isLoading = useAppSelector(({ link }) => link.status === 'idle' || link.status === 'connecting');
  const [row] = useAreaRows(cellId ? [cellId] : []);
  return { row: row ?? (isLoading ? 'loading' : 'ended'), now: useNow() };
}

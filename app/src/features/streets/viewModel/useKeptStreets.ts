import { useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { streetsCleared } from '../../../store/streets/streetsSlice';
import { describeBytes } from './describeBytes';

interface KeptStreets {
  /** Null when no streets are kept. */
  readonly size: string | null;
  readonly isAsking: boolean;
  readonly askToClear: () => void;
  readonly clear: () => void;
  readonly cancel: () => void;
}

export function useKeptStreets(): KeptStreets {
  const { dispatch } = useRuntime();
  const bytes = useAppSelector((state) => state.streets.summary.keptBytes);
  const [isAsking, setIsAsking] = useState(false);
  return {
    size: bytes > 0 ? describeBytes(bytes) : null,
    isAsking,
    askToClear: () => setIsAsking(true),
    clear() {
      setIsAsking(false);
      dispatch(streetsCleared());
    },
    cancel: () => setIsAsking(false),
  };
}

import { createContext, use } from 'react';
import { useSelector } from 'react-redux';
import type { Runtime } from '../store/runtime';
import type { State } from '../store/state';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This screen is outside the app');
  return runtime;
}

export const useAppSelector = useSelector.withTypes<State>();

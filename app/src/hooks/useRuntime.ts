import { createContext, use } from 'react';
import { useSelector } from 'react-redux';
import type { State } from '../store/createStore';
import type { Runtime } from '../store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This screen is outside the app');
  return runtime;
}

export const useAppSelector = useSelector.withTypes<State>();

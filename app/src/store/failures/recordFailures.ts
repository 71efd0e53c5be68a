import type { Dispatch } from '@reduxjs/toolkit';
import type { Services } from '../../services/types';
import { isFailureName, RECORDED_CALLS, type RecordedService } from './failureNames';
import { failureRecorded } from './failuresSlice';

type RecordFailure = (name: string) => void;

/** The one way into the record. It takes a name and no error, and only a name from the closed list. */
export function failureRecorder(dispatch: Dispatch, now: () => number): RecordFailure {
  return (name) => {
    if (isFailureName(name)) dispatch(failureRecorded({ name, now: now() }));
  };
}

const isCancelled = (argument: unknown): boolean => argument instanceof AbortSignal && argument.aborted;

function recordingCalls(services: Services, name: RecordedService, record: RecordFailure): object {
  const service = Object.create(services[name]);
  for (const call of RECORDED_CALLS[name]) {
    service[call] = (...args: unknown[]): unknown => {
      const onFailure = (): void => {
        if (!args.some(isCancelled)) record(`${name}.${call}`);
      };
      try {
        const result: unknown = Reflect.apply(Reflect.get(services[name], call), services[name], args);
        Promise.resolve(result).catch(onFailure);
        return result;
      } catch (error) {
        onFailure();
        throw error;
      }
    };
  }
  return service;
}

/** The same services, whose failed calls are recorded, whatever their callers then do about the failure. */
export function withFailuresRecorded(services: Services, record: RecordFailure): Services {
  const names = Object.keys(RECORDED_CALLS) as RecordedService[];
  return {
    ...services,
    ...Object.fromEntries(names.map((name) => [name, recordingCalls(services, name, record)])),
  };
}

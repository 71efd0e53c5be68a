import { useNow } from '../../../hooks/useNow';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { formatCountdown } from '../../../locales/times';
import { cancelTestAlert, scheduleTestAlert } from '../../../store/checkup/delayedTestAlert';

interface DelayedTestAlert {
  /** Null unless one is on its way. */
  readonly countdown: string | null;
  readonly send: () => void;
  readonly cancel: () => void;
}

export function useDelayedTestAlert(): DelayedTestAlert {
  const runtime = useRuntime();
  const dueAt = useAppSelector((state) => state.checkup.testAlertDueAt);
  const now = useNow();
  return {
    countdown: dueAt === null ? null : formatCountdown(dueAt - now),
    send() {
      void scheduleTestAlert(runtime);
    },
    cancel() {
      void cancelTestAlert(runtime);
    },
  };
}

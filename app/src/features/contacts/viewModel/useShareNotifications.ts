import { useEffect, useState } from 'react';
import { OVERLAY_GONE_MS } from '../../../components/ui/Overlay';
import { useRuntime } from '../../../hooks/useRuntime';
import { askPermission, isGranted } from '../../../store/device/access';

export interface ShareNotifications {
  readonly dialog: 'why' | 'refused' | null;
  /** Call it as the Share Sheet closes. The share runs whatever the user answers. */
  readonly offer: () => void;
  readonly ask: () => void;
  readonly close: () => void;
}

/** Without notifications, a phone in a pocket can say neither that it shares nor that it has stopped. */
export function useShareNotifications(): ShareNotifications {
  const runtime = useRuntime();
  const [step, setStep] = useState<ShareNotifications['dialog'] | 'sheetLeaving'>(null);

  useEffect(() => {
    if (step !== 'sheetLeaving') return;
    const timer = setTimeout(() => setStep('why'), OVERLAY_GONE_MS);
    return () => clearTimeout(timer);
  }, [step]);

  return {
    dialog: step === 'sheetLeaving' ? null : step,
    offer: () => setStep(isGranted(runtime, 'notifications') ? null : 'sheetLeaving'),
    ask() {
      void askPermission(runtime, 'notifications').then((granted) => setStep(granted ? null : 'refused'));
    },
    close: () => setStep(null),
  };
}

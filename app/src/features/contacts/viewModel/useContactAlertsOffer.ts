import { useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectContacts } from '../../../store/contacts/selectors';
import { askPermission, isGranted } from '../../../store/device/access';
import { usePermissionFlow } from '../../permissions/viewModel/usePermissionFlow';

export interface ContactAlertsOffer {
  readonly nickname: string;
  /** The user wanted the alerts, and then did not allow notifications. */
  readonly isRefused: boolean;
  readonly accept: () => void;
  readonly openSettings: () => void;
  readonly decline: () => void;
}

/** Contact alerts start off, so they are offered when an empty list gets its first contact. */
export function useContactAlertsOffer(): ContactAlertsOffer | null {
  const runtime = useRuntime();
  const flow = usePermissionFlow();
  const nickname = useAppSelector((state) => selectContacts(state)[0]?.nickname);
  const isOn = useAppSelector((state) => state.settings.contactAlertsOn);
  const [step, setStep] = useState<'due' | 'refused' | 'over'>('over');
  if (isOn && step !== 'over') setStep('over');
  if (!isOn && nickname === undefined && step !== 'due') setStep('due');
  if (nickname === undefined || step === 'over') return null;

  const accept = async (): Promise<void> => {
    // The flow turns them on once notifications are allowed. The offer itself has explained why.
    flow.set('contactAlertsOn', true);
    if (!isGranted(runtime, 'notifications') && !(await askPermission(runtime, 'notifications')))
      setStep('refused');
  };
  return {
    nickname,
    isRefused: step === 'refused',
    accept,
    openSettings() {
      setStep('over');
      flow.openSettings();
    },
    decline() {
      setStep('over');
      flow.cancel();
    },
  };
}

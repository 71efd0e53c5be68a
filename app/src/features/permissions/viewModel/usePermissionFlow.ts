import { useEffect, useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { settingsEvents } from '../../../store/account/settingsSlice';
import { askPermission, isGranted, type PermissionKind } from '../../../store/device/access';
import { openSystemSettings } from '../../../store/device/phone';
import type { Runtime } from '../../../store/runtime';

const NEEDS = {
  alertsOn: ['foreground', 'notifications', 'background'],
  contactAlertsOn: ['notifications'],
} as const satisfies Record<string, readonly PermissionKind[]>;

export type AlertSwitch = keyof typeof NEEDS;

interface Step {
  readonly setting: AlertSwitch;
  readonly kind: (typeof NEEDS)[AlertSwitch][number];
  /** `away`: the user has gone to the system's settings to allow it. */
  readonly stage: 'explaining' | 'refused' | 'away';
}

export interface PermissionFlow {
  readonly step: Step | null;
  readonly set: (setting: AlertSwitch, on: boolean) => void;
  readonly ask: () => void;
  readonly openSettings: () => void;
  readonly cancel: () => void;
}

function turn(runtime: Runtime, setting: AlertSwitch, on: boolean): Step | null {
  const kind = on ? NEEDS[setting].find((needed) => !isGranted(runtime, needed)) : undefined;
  if (!kind) runtime.dispatch(settingsEvents.switchTurned({ setting, on }));
  if (setting === 'alertsOn') runtime.dispatch(settingsEvents.alertsOfferAnswered());
  return kind ? { setting, kind, stage: 'explaining' } : null;
}

/** Turns an alert switch on only once it can work. Each missing permission is explained, then asked for. */
export function usePermissionFlow(): PermissionFlow {
  const runtime = useRuntime();
  const [step, setStep] = useState<Step | null>(null);

  // It goes on wherever the permission was given: at the prompt, or later in the system's settings.
  useEffect(() => {
    if (!step) return;
    const unsubscribe = runtime.store.subscribe(() => {
      if (!isGranted(runtime, step.kind)) return;
      unsubscribe();
      setStep(turn(runtime, step.setting, true));
    });
    return unsubscribe;
  }, [runtime, step]);

  return {
    step,
    set: (setting, on) => setStep(turn(runtime, setting, on)),
    ask() {
      if (step)
        void askPermission(runtime, step.kind).then(
          (granted) => granted || setStep({ ...step, stage: 'refused' }),
        );
    },
    openSettings() {
      setStep(step && { ...step, stage: 'away' });
      openSystemSettings(runtime);
    },
    cancel: () => setStep(null),
  };
}

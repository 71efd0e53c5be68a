import { useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { settingsEvents } from '../../../store/account/settingsSlice';
import { askPermission, isGranted, type PermissionKind } from '../../../store/device/access';

const NEEDS = {
  alertsOn: ['foreground', 'notifications', 'background'],
  contactAlertsOn: ['notifications'],
} as const satisfies Record<string, readonly PermissionKind[]>;

export type AlertSwitch = keyof typeof NEEDS;

interface Step {
  readonly setting: AlertSwitch;
  readonly kind: (typeof NEEDS)[AlertSwitch][number];
  readonly refused: boolean;
}

export interface PermissionFlow {
  readonly step: Step | null;
  readonly set: (setting: AlertSwitch, on: boolean) => void;
  readonly ask: () => void;
  readonly cancel: () => void;
}

/** Turns an alert switch on only once it can work. Each missing permission is explained, then asked for. */
export function usePermissionFlow(): PermissionFlow {
  const runtime = useRuntime();
  const [step, setStep] = useState<Step | null>(null);

  const set = (setting: AlertSwitch, on: boolean): void => {
    const kind = on ? NEEDS[setting].find((needed) => !isGranted(runtime, needed)) : undefined;
    setStep(kind ? { setting, kind, refused: false } : null);
    if (!kind) runtime.dispatch(settingsEvents.switchTurned({ setting, on }));
    if (setting === 'alertsOn') runtime.dispatch(settingsEvents.alertsOfferAnswered());
  };

  return {
    step,
    set,
    ask() {
      if (!step) return;
      void askPermission(runtime, step.kind).then((granted) =>
        granted ? set(step.setting, true) : setStep({ ...step, refused: true }),
      );
    },
    cancel: () => setStep(null),
  };
}

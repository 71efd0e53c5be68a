import { useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { askPermission, isGranted, type PermissionKind } from '../../../store/commands/permissions';
import { settingsChanged } from '../../../store/slices/settings';

const NEEDS = {
  alertsOn: ['foreground', 'notifications', 'background'],
  contactAlertsOn: ['notifications'],
} as const satisfies Record<string, readonly PermissionKind[]>;

export type AlertSwitch = keyof typeof NEEDS;

interface Step {
  readonly setting: AlertSwitch;
  readonly kind: PermissionKind;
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
    if (!kind) runtime.dispatch(settingsChanged({ [setting]: on }));
    if (setting === 'alertsOn') runtime.dispatch(settingsChanged({ alertsOffered: true }));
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

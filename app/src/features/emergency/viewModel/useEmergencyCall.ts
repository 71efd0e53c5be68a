import { emergencyNumberFor } from '@cwm/core';
import { useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { dial } from '../../../store/device/phone';

interface EmergencyCall {
  readonly number: string;
  readonly dialFailed: boolean;
  readonly dial: () => void;
  readonly dismiss: () => void;
}

export function useEmergencyCall(): EmergencyCall {
  const runtime = useRuntime();
  const [dialFailed, setDialFailed] = useState(false);
  const number = emergencyNumberFor(useAppSelector((state) => state.device.locale.region));
  return {
    number,
    dialFailed,
    dial: () => void dial(runtime, number).then((hasOpened) => setDialFailed(!hasOpened)),
    dismiss: () => setDialFailed(false),
  };
}

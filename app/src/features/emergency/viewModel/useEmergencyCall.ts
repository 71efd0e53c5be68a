import { emergencyNumberFor } from '@cwm/core';
import { useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';

interface EmergencyCall {
  readonly number: string;
  readonly dialFailed: boolean;
  readonly dial: () => void;
  readonly dismiss: () => void;
}

export function useEmergencyCall(): EmergencyCall {
  const { system } = useRuntime().services;
  const [dialFailed, setDialFailed] = useState(false);
  const number = emergencyNumberFor(system.region());
  return {
    number,
    dialFailed,
    dial: () => void system.dial(number).catch(() => setDialFailed(true)),
    dismiss: () => setDialFailed(false),
  };
}

import { countryAt, emergencyNumberFor } from '@cwm/core';
import { useState } from 'react';
import { countryName } from '../../../locales/countries';
import type { Locale } from '../../../services/types';
import { dial } from '../../../store/device/phone';
import type { Runtime } from '../../../store/runtime';

export interface EmergencyCall {
  readonly number: string;
  /** Whose number it is; null when the phone does not say where it is. */
  readonly country: string | null;
  readonly dialFailed: boolean;
  readonly dial: () => void;
  readonly dismiss: () => void;
}

/** It needs no runtime, so that it also works when the app cannot start. */
export function useEmergencyCall(phone: Pick<Runtime, 'services'>, locale: Locale): EmergencyCall {
  const [dialFailed, setDialFailed] = useState(false);
  const countryCode = countryAt(locale);
  const number = emergencyNumberFor(countryCode);
  return {
    number,
    country: countryCode && countryName(countryCode),
    dialFailed,
    dial() {
      void dial(phone, number).then((hasOpened) => setDialFailed(!hasOpened));
    },
    dismiss: () => setDialFailed(false),
  };
}

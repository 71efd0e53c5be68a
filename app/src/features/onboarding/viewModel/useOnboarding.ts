import { useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { resetApp } from '../../../store/resetApp';
import { settingsEvents } from '../../../store/account/settingsSlice';
import { askPermission } from '../../../store/device/access';

interface Onboarding {
  readonly ticked: boolean;
  readonly toggle: () => void;
  readonly proceed: () => void;
  /** Needs no question, since the user has made nothing since the reset that they confirmed. */
  readonly finishReset: () => void;
}

export function useOnboarding(): Onboarding {
  const runtime = useRuntime();
  const [ticked, setTicked] = useState(false);
  return {
    ticked,
    toggle: () => setTicked(!ticked),
    proceed() {
      // The answer does not decide where to go, so an ignored prompt holds nothing up.
      void askPermission(runtime, 'foreground');
      runtime.dispatch(settingsEvents.ageConfirmed());
    },
    finishReset() {
      void resetApp(runtime);
    },
  };
}

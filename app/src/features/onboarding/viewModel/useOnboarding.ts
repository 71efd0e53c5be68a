import { useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { settingsEvents } from '../../../store/account/settingsSlice';
import { askPermission } from '../../../store/device/access';

export function useOnboarding(): { ticked: boolean; toggle: () => void; proceed: () => void } {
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
  };
}

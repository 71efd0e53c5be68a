import { createContext, use, useLayoutEffect } from 'react';

/** Tells the frame whether the screen in front shows the toast itself. */
export const ToastClaim = createContext<(isClaimed: boolean) => void>(() => undefined);

/** For a screen that has controls under the top bar, where the frame would put the toast. */
export function useOwnToastPlace(isInFront: boolean): void {
  const claim = use(ToastClaim);
  useLayoutEffect(() => {
    claim(isInFront);
    return () => claim(false);
  }, [claim, isInFront]);
}

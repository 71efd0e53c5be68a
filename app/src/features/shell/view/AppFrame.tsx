import { useState, type ReactElement, type ReactNode } from 'react';
import { useAlertBanner } from '../viewModel/useAlertBanner';
import { useAppFrame } from '../viewModel/useAppFrame';
import { AlertBanner } from './AlertBanner';
import { AppToast } from './AppToast';
import { Frame } from './Frame';
import { ToastClaim } from './toastPlace';

export function AppFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const frame = useAppFrame();
  const banner = useAlertBanner();
  const [isToastClaimed, setIsToastClaimed] = useState(false);
  return (
    <Frame {...frame} banner={banner && <AlertBanner {...banner} />} toast={!isToastClaimed && <AppToast />}>
      <ToastClaim value={setIsToastClaimed}>{children}</ToastClaim>
    </Frame>
  );
}

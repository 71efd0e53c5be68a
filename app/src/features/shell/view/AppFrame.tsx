import type { ReactElement, ReactNode } from 'react';
import { Toast } from '../../../components/ui/Toast';
import { useAlertBanner } from '../viewModel/useAlertBanner';
import { useAppFrame } from '../viewModel/useAppFrame';
import { AlertBanner } from './AlertBanner';
import { Frame } from './Frame';

export function AppFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const { toast, ...frame } = useAppFrame();
  const banner = useAlertBanner();
  const messages = (
    <>
      {banner && <AlertBanner {...banner} />}
      {toast !== null && <Toast text={toast} />}
    </>
  );
  return (
    <Frame {...frame} messages={messages}>
      {children}
    </Frame>
  );
}

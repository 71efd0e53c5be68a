import { useState, type ReactElement, type ReactNode } from 'react';
import { Toast } from '../../../components/ui/Toast';
import { useAlertBanner } from '../viewModel/useAlertBanner';
import { useAppFrame } from '../viewModel/useAppFrame';
import { AlertBanner } from './AlertBanner';
import { BannerHeight } from './bannerHeight';
import { Frame } from './Frame';

export function AppFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const { toast, ...frame } = useAppFrame();
  const banner = useAlertBanner();
  const [bannerHeight, setBannerHeight] = useState(0);
  const messages = (
    <>
      {banner && <AlertBanner {...banner} onHeight={setBannerHeight} />}
      {toast !== null && <Toast text={toast} />}
    </>
  );
  return (
    <Frame {...frame} messages={messages}>
      <BannerHeight value={banner ? bannerHeight : 0}>{children}</BannerHeight>
    </Frame>
  );
}

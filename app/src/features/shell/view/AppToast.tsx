import type { ReactElement } from 'react';
import { Toast } from '../../../components/ui/Toast';
import { useToast } from '../viewModel/useToast';

export function AppToast(): ReactElement | null {
  const text = useToast();
  return text === null ? null : <Toast text={text} />;
}

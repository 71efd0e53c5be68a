import { useRuntime } from '../../../hooks/useRuntime';
import { legalPagesOf, type OpenablePage } from '../../../store/account/legalPages';

export function useLegalLinks(): OpenablePage[] {
  return legalPagesOf(useRuntime());
}

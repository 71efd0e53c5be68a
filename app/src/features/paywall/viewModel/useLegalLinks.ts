import { useRuntime } from '../../../hooks/useRuntime';
import { legalLinksOf, type LegalLink } from '../../../store/account/legalPages';

export function useLegalLinks(): LegalLink[] {
  return legalLinksOf(useRuntime());
}

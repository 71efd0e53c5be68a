import { t } from '../../locales/i18n';
import type { LegalPage } from '../../services/types';
import { toastShown } from '../device/screenSlice';
import type { Runtime } from '../runtime';

const PAGES: readonly LegalPage[] = ['terms', 'privacyPolicy'];

export interface OpenablePage {
  readonly page: LegalPage;
  readonly open: () => void;
}

/** The pages that this build has an address for. */
export function legalPagesOf({ services: { legalPages }, dispatch }: Runtime): OpenablePage[] {
  const open = (url: string): void => {
    legalPages.open(url).catch(() => dispatch(toastShown(t('legal.notOpened', { url }))));
  };
  return PAGES.flatMap((page) => {
    const url = legalPages.urls[page];
    return url === undefined ? [] : { page, open: () => open(url) };
  });
}

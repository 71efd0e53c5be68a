import type { LegalPages } from './types';

export const legalPages: LegalPages = {
  urls: { terms: '/terms', privacyPolicy: '/privacy' },
  // In a tab of its own, since leaving this page would stop its alerts and shares.
  async open(url) {
    window.open(url, '_blank', 'noopener');
  },
};

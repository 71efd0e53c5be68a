import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { z } from 'zod';

export type LegalPage = 'terms' | 'privacyPolicy';

export interface LegalPages {
  /** A release for phones has both addresses. Any other build has those that it was given. */
  readonly urls: Readonly<Partial<Record<LegalPage, string>>>;
  /** Shows the page in the phone's browser. */
  open(url: string): Promise<void>;
}

const urlsSchema = z.object({ terms: z.string().optional(), privacyPolicy: z.string().optional() });

export const legalPages: LegalPages = {
  urls: urlsSchema.parse(Constants.expoConfig?.extra?.legalUrls ?? {}),
  async open(url) {
    await Linking.openURL(url);
  },
};

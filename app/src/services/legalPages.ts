import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { z } from 'zod';
import type { LegalPages } from './types';

const urlsSchema = z.object({ terms: z.string().optional(), privacyPolicy: z.string().optional() });

export const legalPages: LegalPages = {
  urls: urlsSchema.parse(Constants.expoConfig?.extra?.legalUrls ?? {}),
  async open(url) {
    await Linking.openURL(url);
  },
};

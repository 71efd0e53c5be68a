import Constants from 'expo-constants';
import { z } from 'zod';
import type { AppConfig } from './types';

const extraSchema = z.object({
  serverUrl: z.string(),
  tileUrl: z.string(),
  tileCredit: z.string().optional(),
});

export const config: AppConfig = { ...extraSchema.parse(Constants.expoConfig?.extra), edition: 'phone' };

import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Community Warning Map',
  slug: 'community-warning-map',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: ['./config/withEndpoints.ts'],
};

export default config;

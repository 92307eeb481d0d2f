import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Election Tracker',
  slug: 'election-tracker',
  scheme: 'electiontracker',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-font', 'expo-localization'],
};

export default config;

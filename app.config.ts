import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Glucose Timeline',
  slug: 'glucose-timeline-log',
  version: '1.0.0',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
};

export default config;

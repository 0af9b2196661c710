import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

const { name, slug, scheme, version } = expo;

export default {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: require.resolve('../assets/favicon.png') },
} satisfies ExpoConfig;

import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config';

// Metro serves this project and never builds it natively, so it needs no plugin and no native key.
const { name, slug, version, orientation, userInterfaceStyle } = releaseConfig;

const config: ExpoConfig = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'fr', favicon: '../assets/images/favicon.png' },
};

export default config;

import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

/** The slug matches the app's, so that its development build opens this project's link. */
const config: ExpoConfig = {
  name: 'Plumbshot',
  slug: 'plumbshot',
  version,
  web: { output: 'single', favicon: '../src/assets/images/icon.png' },
};

export default config;

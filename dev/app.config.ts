import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Findling',
  slug: 'findling',
  scheme: 'findling',
  version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;

import type { ExpoConfig } from 'expo/config';
import appConfig from '../mobile/app.json' with { type: 'json' };

export default {
  ...(appConfig.expo as ExpoConfig),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../mobile/assets/icon.png' },
} satisfies ExpoConfig;

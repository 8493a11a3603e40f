import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Google Play's limit for versionCode. */
const MAX_BUILD_NUMBER = 2_100_000_000;

function readApiUrl(): string {
  const apiUrl = process.env.THRUM_API_URL?.trim() ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`THRUM_API_URL must be an HTTPS URL, received "${apiUrl}"`);
  }
  return apiUrl;
}

function readBuildNumber(defaultText = ''): number {
  const text = process.env.THRUM_BUILD_NUMBER?.trim() || defaultText;
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_BUILD_NUMBER) {
    throw new Error(
      `THRUM_BUILD_NUMBER must be an integer from 1 to ${MAX_BUILD_NUMBER}, received "${text}"`,
    );
  }
  return Number(text);
}

/** Adds the release settings to app.json. A release build without an HTTPS address fails here. */
export default function createReleaseConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = readApiUrl();
  const buildNumber = readBuildNumber(config.ios?.buildNumber);
  return {
    ...config,
    ios: { ...config.ios, buildNumber: String(buildNumber) },
    android: { ...config.android, versionCode: buildNumber },
    plugins: [...(config.plugins ?? []), './plugins/withoutDevClient.cjs'],
    extra: { ...config.extra, apiUrl },
  };
}

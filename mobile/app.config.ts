import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the server address to app.json. A release build without an HTTPS address fails here. */
export default function createReleaseConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.THRUM_API_URL?.trim() ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`THRUM_API_URL must be an HTTPS URL, received "${apiUrl}"`);
  }
  return { ...config, extra: { apiUrl } };
}

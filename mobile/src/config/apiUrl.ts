import Constants from 'expo-constants';
import { z } from 'zod';

/** Returns the server address that app.config.ts validated at build time. */
export function getApiUrl(): string {
  return z.string().parse(Constants.expoConfig?.extra?.apiUrl);
}

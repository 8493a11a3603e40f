import { profileSchema } from '@thrum/core/api';
import { z } from 'zod';
import { nameChangesSchema } from '../database/nameChanges';

const credentialsSchema = z.object({
  token: z.string(),
  /** The server's last response, which keeps the app usable offline. */
  profile: profileSchema,
  /** Written only by version 1.0.0. Opening the account moves them into its database. */
  pendingNames: nameChangesSchema.nullish(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** Returns null when storedValue is absent or invalid, which requires a new sign-in. */
export function parseCredentials(storedValue: string | null): Credentials | null {
  try {
    return credentialsSchema.parse(JSON.parse(storedValue ?? ''));
  } catch {
    return null;
  }
}

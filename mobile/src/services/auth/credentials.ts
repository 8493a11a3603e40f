import { profileSchema, profileUpdateSchema } from '@thrum/core/api';
import type { User } from '@thrum/core/records';
import { z } from 'zod';

const nameChangesSchema = profileUpdateSchema
  .pick({ displayName: true, clinicName: true })
  .partial();
export type NameChanges = z.infer<typeof nameChangesSchema>;

const credentialsSchema = z.object({
  token: z.string(),
  /** The server's last response, which keeps the app usable offline. */
  profile: profileSchema,
  /** Edits that the server has not acknowledged. */
  pendingNames: nameChangesSchema.nullable(),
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

/** Returns the profile with pendingNames applied, or null before onboarding. */
export function getUser({ profile, pendingNames }: Credentials): User | null {
  return profile.clinicId === null ? null : { ...profile, ...pendingNames };
}

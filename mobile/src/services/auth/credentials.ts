import { profileSchema } from '@thrum/core/api';
import { z } from 'zod';

export const credentialsSchema = z.object({
  token: z.string(),
  /** The server's last response, which keeps the app usable offline. */
  profile: profileSchema,
  /** The clinic that had removed the user when they signed in. */
  removedFromClinicName: z.string().optional(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** Returns null when storedText is absent, is not JSON or does not match schema. */
export function parseStoredJson<TValue>(
  schema: z.ZodType<TValue>,
  storedText: string | null,
): TValue | null {
  try {
    return schema.parse(JSON.parse(storedText ?? ''));
  } catch {
    return null;
  }
}

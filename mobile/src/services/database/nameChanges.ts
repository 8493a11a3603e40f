import { profileUpdateSchema } from '@thrum/core/api';
import type { z } from 'zod';

/** The profile fields that can be edited offline. */
export const nameChangesSchema = profileUpdateSchema
  .pick({ displayName: true, clinicName: true })
  .partial();
export type NameChanges = z.infer<typeof nameChangesSchema>;

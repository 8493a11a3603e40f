import { clinicSchema } from '@thrum/core/api';
import { storedSettingsSchema } from '@thrum/core/clinic';
import { clinicMemberSchema, userSchema } from '@thrum/core/records';
import { z } from 'zod';

/** The profile and clinic fields that can be edited offline. */
export const clinicEditsSchema = userSchema
  .pick({ displayName: true, clinicName: true })
  .partial()
  .extend(storedSettingsSchema.shape);
export type ClinicEdits = z.infer<typeof clinicEditsSchema>;

/** The server's state as of the last sync, to which the pending edits are applied. */
export const clinicDetailsSchema = clinicSchema.extend({
  formerMembers: z.array(clinicMemberSchema),
});
export type ClinicDetails = z.infer<typeof clinicDetailsSchema>;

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

/** Returns the values of remote that are new since base, and that edits will overwrite. */
export function listReplacedValues(
  edits: ClinicEdits,
  { base, remote }: { base: ClinicEdits; remote: ClinicEdits },
): ClinicEdits {
  const replacedNames = (Object.keys(edits) as (keyof ClinicEdits)[]).filter(
    (name) => ![base[name], edits[name], undefined, ''].includes(remote[name]),
  );
  return Object.fromEntries(replacedNames.map((name) => [name, remote[name]]));
}

/** The server's state as of the last sync, to which the pending edits are applied. */
export const clinicDetailsSchema = clinicSchema.extend({
  formerMembers: z.array(clinicMemberSchema),
});
export type ClinicDetails = z.infer<typeof clinicDetailsSchema>;

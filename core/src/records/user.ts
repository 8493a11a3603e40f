import { z } from 'zod';
import { idSchema, labelSchema, timestampSchema } from './fields';

export const roleSchema = z.enum(['vet', 'staff'], 'Choose your role');
export type Role = z.infer<typeof roleSchema>;

export const displayNameSchema = labelSchema.min(1, 'Enter your name');
export const clinicNameSchema = labelSchema.min(1, 'Enter your clinic’s name');

/** An account that has completed onboarding. */
export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  displayName: displayNameSchema,
  role: roleSchema,
  clinicName: clinicNameSchema,
  termsAcceptedAt: timestampSchema,
  clinicId: idSchema,
  isClinicCreator: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const clinicMemberSchema = userSchema.pick({
  id: true,
  displayName: true,
  role: true,
  isClinicCreator: true,
});
export type ClinicMember = z.infer<typeof clinicMemberSchema>;

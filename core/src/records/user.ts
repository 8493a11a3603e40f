import { z } from 'zod';
import { idSchema, labelSchema, timestampSchema } from './fields';

export const roleSchema = z.enum(['vet', 'staff'], 'Choose your role');
export type Role = z.infer<typeof roleSchema>;

/** Excludes controls, format characters, spaces, lone marks, Hangul fillers and the blank Braille cell. */
const VISIBLE_CHARACTER_PATTERN = /[^\p{C}\p{Z}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}

/** These two validate input. A stored name may be invisible, and must stay readable. */
export const displayNameSchema = labelSchema.refine(hasVisibleCharacter, 'Enter your name');
export const clinicNameSchema = labelSchema.refine(hasVisibleCharacter, 'Enter your clinic’s name');

/** An account that has completed onboarding. */
export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  displayName: labelSchema,
  role: roleSchema,
  clinicName: labelSchema,
  termsAcceptedAt: timestampSchema,
  clinicId: idSchema,
  isClinicCreator: z.boolean(),
  /** By the server's clock. Absent from a profile that release 1.0.0 cached. */
  joinedAt: timestampSchema.optional(),
});
export type User = z.infer<typeof userSchema>;

export const clinicMemberSchema = userSchema.pick({
  id: true,
  displayName: true,
  role: true,
  isClinicCreator: true,
});
export type ClinicMember = z.infer<typeof clinicMemberSchema>;

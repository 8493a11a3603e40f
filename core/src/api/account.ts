import { z } from 'zod';
import {
  clinicNameSchema,
  displayNameSchema,
  roleSchema,
  timestampSchema,
  userSchema,
} from '../records';

export const OAUTH_CLIENT_ID = 'thrum';
export const APP_REDIRECT_URI = 'thrum://auth';

/** POST /auth/session takes an OAuth 2.0 token request and returns this token response. */
export const sessionResponseSchema = z.object({
  access_token: z.string(),
  token_type: z.literal('Bearer'),
});

/** An account that has not completed onboarding. */
const newUserSchema = userSchema.pick({ id: true, authSubject: true }).extend({
  displayName: z.null(),
  role: z.null(),
  clinicName: z.null(),
  termsAcceptedAt: z.null(),
  clinicId: z.null(),
});

/** The response of GET /me and PUT /me. */
export const profileSchema = z.union([userSchema, newUserSchema]);
export type Profile = z.infer<typeof profileSchema>;

/**
 * The body of PUT /me. Onboarding requires termsAcceptedAt and either inviteCode, or role and
 * clinicName. Afterwards, an omitted field keeps its value.
 */
export const profileUpdateSchema = z.object({
  displayName: displayNameSchema,
  role: roleSchema.optional(),
  clinicName: clinicNameSchema.optional(),
  termsAcceptedAt: timestampSchema.optional(),
  inviteCode: z.string().trim().min(1, 'Enter your invite code').max(40).optional(),
});
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

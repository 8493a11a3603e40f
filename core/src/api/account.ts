import { z } from 'zod';
import { storedSettingsSchema } from '../clinic';
import {
  clinicNameSchema,
  displayNameSchema,
  idSchema,
  roleSchema,
  timestampSchema,
  userSchema,
} from '../records';

export const OAUTH_CLIENT_ID = 'thrum';
export const APP_REDIRECT_URI = 'thrum://auth';

/** The code of a 403 for an account that has no clinic. */
export const ONBOARDING_REQUIRED_CODE = 'onboarding_required';

/** The code of a 422 for a request whose current password is wrong. */
export const WRONG_PASSWORD_CODE = 'wrong_password';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

/** NFKC makes a password independent of how a keyboard encodes accented letters. */
const passwordTextSchema = z
  .string('Enter your password')
  .normalize('NFKC')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
export const passwordSchema = passwordTextSchema.min(1, 'Enter your password');
export const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const inviteCodeSchema = z
  .string('Enter your invite code')
  .trim()
  .min(1, 'Enter your invite code')
  .max(40, 'Enter only the code, such as K7M4-92QD');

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
  inviteCode: inviteCodeSchema.optional(),
  /** Read only when the request creates a clinic. */
  clinicSettings: storedSettingsSchema.optional(),
  /** Creates the clinic under the id of one that a restore lost, whose records phones still hold. */
  lostClinicId: z.uuid().optional(),
});
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

/** The body of PUT /me/password. */
export const passwordChangeSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** The body of POST /me/recovery-code. */
export const recoveryCodeRequestSchema = z.object({ password: passwordSchema });

export const recoveryCodeResponseSchema = z.object({ recoveryCode: z.string() });

const removalSchema = z.object({
  clinicId: idSchema,
  clinicName: z.string(),
  removedAt: timestampSchema,
});
export type Removal = z.infer<typeof removalSchema>;

/** The response of GET /me/removals: the clinics that removed the caller, newest first. */
export const removalListSchema = z.object({ removals: z.array(removalSchema) });

/** The response of GET /me/former-accounts/:userId. An account that a restore lost is not deleted. */
export const formerAccountSchema = z.object({ isDeleted: z.boolean() });

/** The response of GET /access-receipt, and the body of POST /auth/access-receipt. */
export const accessReceiptSchema = z.object({ receipt: z.string() });

/** The response of POST /auth/access-receipt: whether its holder was removed or deleted since. */
export const receiptStatusSchema = z.object({ isRevoked: z.boolean() });

import { z } from 'zod';
import { clinicMemberSchema, roleSchema, timestampSchema } from '../records';

/** The code of a PUT /me failure whose inviteCode is unknown, used or expired. */
export const INVALID_INVITE_CODE = 'invalid_invite';

/** The response of GET /clinic/members. */
export const memberListSchema = z.object({ members: z.array(clinicMemberSchema) });

/** The body of POST /clinic/invites. */
export const inviteRequestSchema = z.object({ role: roleSchema });

/** The response of POST /clinic/invites. */
export const inviteSchema = z.object({
  code: z.string(),
  role: roleSchema,
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

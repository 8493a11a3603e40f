import { z } from 'zod';
import { clinicMemberSchema, roleSchema, timestampSchema } from '../records';

/** The code of a PUT /me failure whose inviteCode is unknown, used or expired. */
export const INVALID_INVITE_CODE = 'invalid_invite';

/** Both bounds are inclusive. */
const revisionRangeSchema = z.object({ first: z.int(), last: z.int() });
export type RevisionRange = z.infer<typeof revisionRangeSchema>;

/** The response of GET /clinic/members, with which every sync run starts. */
export const memberListSchema = z.object({
  members: z.array(clinicMemberSchema),
  /** For each restore of a backup, the revisions that the server may have assigned and lost. */
  lostRevisions: z.array(revisionRangeSchema).default([]),
});
export type MemberList = z.infer<typeof memberListSchema>;

/** The body of POST /clinic/invites. */
export const inviteRequestSchema = z.object({ role: roleSchema });

/** The response of POST /clinic/invites. */
export const inviteSchema = z.object({
  code: z.string(),
  role: roleSchema,
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

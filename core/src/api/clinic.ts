import { z } from 'zod';
import { storedSettingsSchema } from '../clinic';
import {
  clinicMemberSchema,
  clinicNameSchema,
  idSchema,
  roleSchema,
  timestampSchema,
} from '../records';

/** The code of a PUT /me failure whose inviteCode is unknown, used or expired. */
export const INVALID_INVITE_CODE = 'invalid_invite';

/** The code of a PUT /me failure whose caller cannot leave their clinic for another. */
export const ALREADY_A_MEMBER_CODE = 'already_a_member';

/** The code of a PUT /me failure whose lostClinicId names a clinic that exists. */
export const CLINIC_EXISTS_CODE = 'clinic_exists';

/** The code of a PUT /me failure on a server that admits no new clinic. */
export const SIGN_UP_CLOSED_CODE = 'sign_up_closed';

/** Both bounds are inclusive. */
const revisionRangeSchema = z.object({ first: z.int(), last: z.int() });
export type RevisionRange = z.infer<typeof revisionRangeSchema>;

/** The response of PUT /clinic. */
export const clinicSchema = z.object({
  id: idSchema,
  name: z.string(),
  settings: storedSettingsSchema,
});
export type Clinic = z.infer<typeof clinicSchema>;

/** The body of PUT /clinic. An omitted name or setting keeps its value. */
export const clinicUpdateSchema = z.strictObject({
  name: clinicNameSchema.optional(),
  settings: storedSettingsSchema.optional(),
});
export type ClinicUpdate = z.infer<typeof clinicUpdateSchema>;

/** The response of GET /clinic/members, with which every sync run starts. */
export const memberListSchema = z.object({
  members: z.array(clinicMemberSchema),
  /** Those who were removed or deleted their account. Records still refer to their ids. */
  formerMembers: z.array(clinicMemberSchema).default([]),
  /** Absent from the response of a 1.0.0 server. */
  clinic: clinicSchema.optional(),
  /** For each restore of a backup, the revisions that the server may have assigned and lost. */
  lostRevisions: z.array(revisionRangeSchema).default([]),
  /** Lets a phone notice that its clock is wrong. Absent from the response of a 1.0.0 server. */
  serverTime: timestampSchema.optional(),
});
export type MemberList = z.infer<typeof memberListSchema>;

/** The body of PUT /clinic/members/:id. isClinicCreator moves that role from the caller. */
export const memberUpdateSchema = z.strictObject({
  role: roleSchema.optional(),
  isClinicCreator: z.literal(true).optional(),
});
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

/** The body of POST /clinic/invites. */
export const inviteRequestSchema = z.object({ role: roleSchema });

/** The response of POST /clinic/invites. */
export const inviteSchema = z.object({
  id: idSchema,
  code: z.string(),
  role: roleSchema,
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

/** The code is stored only as a hash, so a list cannot include it. */
const openInviteSchema = inviteSchema.omit({ code: true }).extend({ createdBy: idSchema });
export type OpenInvite = z.infer<typeof openInviteSchema>;

/** The response of GET /clinic/invites, newest first. */
export const inviteListSchema = z.object({ invites: z.array(openInviteSchema) });

export type ActivityAction =
  | 'patient_deleted'
  | 'visit_deleted'
  | 'recording_deleted'
  | 'visit_reviewed'
  | 'member_joined'
  | 'member_left'
  | 'member_removed'
  | 'member_removed_again'
  | 'role_changed'
  | 'creator_changed'
  | 'invite_created'
  | 'invite_revoked'
  | 'clinic_updated';

/** Holds ids and members' names, and nothing from a patient's record. */
const activitySchema = z.object({
  id: z.int(),
  /** An ActivityAction, or one that a later release adds. */
  action: z.string(),
  createdAt: timestampSchema,
  actorName: z.string(),
  /** The member whom the actor changed or removed. */
  memberName: z.string().nullable(),
  role: roleSchema.nullable(),
  patientId: idSchema.nullable(),
  visitId: idSchema.nullable(),
  /** True when a deletion removed all or part of a reviewed visit. */
  wasReviewed: z.boolean(),
});
export type Activity = z.infer<typeof activitySchema>;

export const activityQuerySchema = z.object({ before: z.coerce.number().int().min(0).optional() });

/** The response of GET /clinic/activity, newest first. Pass nextBefore as before for the next page. */
export const activityPageSchema = z.object({
  activities: z.array(activitySchema),
  nextBefore: z.int().nullable(),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

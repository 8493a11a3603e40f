import type { ActivityAction } from '@thrum/core/api';
import type { IconName } from '@/components/atoms/Icon';
import type { Tone } from '@/theme/colors';
import type { ActivityRow } from './clinicApi';

interface ActivityDescription {
  icon: IconName;
  tone: Tone;
  text: string;
}

const ROLE_PHRASES = { vet: 'a veterinarian', staff: 'a staff member' };

const DELETION = { icon: 'trash-outline', tone: 'danger' } as const;
const MEMBERSHIP = { icon: 'people-outline', tone: 'neutral' } as const;
const INVITE = { icon: 'key-outline', tone: 'neutral' } as const;

export function describeActivity(activity: ActivityRow): ActivityDescription {
  const { action, actorName, memberName, patientName, wasReviewed } = activity;
  const role = ROLE_PHRASES[activity.role ?? 'staff'];
  const visit = `${wasReviewed ? 'a reviewed visit' : 'a visit'}${patientName === null ? '' : ` of ${patientName}`}`;

  const descriptions: Record<ActivityAction, ActivityDescription> = {
    patient_deleted: {
      ...DELETION,
      text: wasReviewed ? 'deleted a patient with reviewed visits' : 'deleted a patient',
    },
    visit_deleted: { ...DELETION, text: `deleted ${visit}` },
    recording_deleted: { ...DELETION, text: `deleted a recording from ${visit}` },
    visit_reviewed: { icon: 'checkmark-outline', tone: 'accent', text: `reviewed ${visit}` },
    member_joined: { ...MEMBERSHIP, text: `joined as ${role}` },
    member_left: { ...MEMBERSHIP, text: 'deleted their account' },
    member_removed: { ...MEMBERSHIP, text: `removed ${memberName}` },
    member_removed_again: {
      ...MEMBERSHIP,
      tone: 'danger',
      text: 'could sign in again after a server restore, and was removed again',
    },
    role_changed: { ...MEMBERSHIP, text: `made ${memberName} ${role}` },
    creator_changed: { ...MEMBERSHIP, text: `made ${memberName} the clinic’s creator` },
    invite_created: { ...INVITE, text: `created an invite for ${role}` },
    invite_revoked: { ...INVITE, text: `revoked an invite for ${role}` },
    clinic_updated: {
      icon: 'business-outline',
      tone: 'neutral',
      text: 'changed the clinic’s settings',
    },
  };
  const descriptionByAction: Partial<Record<string, ActivityDescription>> = descriptions;
  const description = descriptionByAction[action] ?? {
    ...descriptions.clinic_updated,
    text: 'made a change',
  };
  return { ...description, text: `${actorName} ${description.text}` };
}

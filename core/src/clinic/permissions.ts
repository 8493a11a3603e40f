import type { ClinicMember } from '../records';

type Member = Omit<ClinicMember, 'displayName'>;

/** Covers the clinic's name, settings, invites and members. */
export function canManageClinic(user: Omit<Member, 'id'>): boolean {
  return user.role === 'vet' || user.isClinicCreator;
}

/** A member leaves by deleting their account, which is also the only way to remove the creator. */
export function canRemoveMember(user: Member, member: Member): boolean {
  return canManageClinic(user) && member.id !== user.id && !member.isClinicCreator;
}

/** A vet can make the creator a vet, but nobody can take that role from the creator. */
export function canChangeMemberRole(user: Member, member: Member): boolean {
  const isCreatorVet = member.isClinicCreator && member.role === 'vet';
  return canManageClinic(user) && member.id !== user.id && !isCreatorVet;
}

export function canTransferCreatorRole(user: Member, member: Member): boolean {
  return user.isClinicCreator && member.id !== user.id;
}

export function canChangeOwnRole(members: Member[]): boolean {
  return members.length === 1;
}

export function canViewActivity(user: Pick<Member, 'role'>): boolean {
  return user.role === 'vet';
}

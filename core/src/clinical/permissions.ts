import type { ClinicMember, User } from '../records';

/** Covers marking a visit reviewed, overrides, grading by ear and confirming a retake. */
export function canReviewVisits(user: Pick<User, 'role'>): boolean {
  return user.role === 'vet';
}

/** Covers inviting and removing members. */
export function canManageMembers(user: Pick<User, 'role' | 'isClinicCreator'>): boolean {
  return user.role === 'vet' || user.isClinicCreator;
}

export function canChangeRole(members: ClinicMember[]): boolean {
  return members.length === 1;
}

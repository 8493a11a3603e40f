import { joinParts } from '@thrum/core/summary';
import { formatDate } from '@/formatting/dates';
import { formatCount } from '@/formatting/text';
import type { OrphanedWork, RejectedChange, SyncStatus } from '@/services/sync/SyncStatus';

const FAILURE_LABELS: Record<NonNullable<SyncStatus['failure']>, string> = {
  offline: 'Offline',
  server_unavailable: 'Can’t reach the server',
  storage_full: 'Phone storage is full',
  unexpected: 'Couldn’t sync',
};

const TYPE_LABELS: Record<RejectedChange['type'], string> = {
  patient: 'Patient details',
  visit: 'Visit',
  audio: 'Recording',
};

const REJECTION_REASONS = new Map([
  ['vet_only', 'It includes a change that only a veterinarian can make.'],
  ['invalid_signature', 'It includes an entry, adjustment or review in a colleague’s name.'],
  ['invalid_record', 'Some of its details aren’t valid, or the server needs an update.'],
  ['record_too_large', 'It is too large to send. Shorten the notes or delete some recordings.'],
  ['unreadable_audio', 'Its audio file can’t be read on this phone.'],
]);

/** Returns null during a routine sync, so that the layout does not shift. */
export function describeSyncStatus({
  failure,
  isRestoring,
  unsentCount,
}: SyncStatus): string | null {
  if (failure === null) return isRestoring ? 'Downloading your clinic’s records…' : null;
  return joinParts([
    FAILURE_LABELS[failure],
    unsentCount > 0 && formatCount(unsentCount, 'unsent change'),
  ]);
}

export function describeRejectedRecord({ type, visitDate }: RejectedChange): string {
  return joinParts([TYPE_LABELS[type], visitDate && formatDate(visitDate)]);
}

export function describeRejectionReason({ code }: RejectedChange): string {
  return REJECTION_REASONS.get(code) ?? 'The server didn’t accept it.';
}

export function describeDiscardEffect({ type, isNew, patientName }: RejectedChange): string {
  if (type === 'audio') return 'This recording and its result will be deleted.';
  if (type === 'patient') {
    return isNew
      ? `${patientName} is only on this phone, and will be deleted with every visit and recording.`
      : `${patientName}’s details will go back to the clinic’s version.`;
  }
  return isNew
    ? 'This visit is only on this phone, and will be deleted with its recordings.'
    : 'This visit will go back to the clinic’s version. Its unsent notes and recordings will be deleted.';
}

export function describeDeletion({ patientName, isPatientDeleted }: OrphanedWork): string {
  return `${isPatientDeleted ? patientName : `${patientName}’s visit`} was deleted on another phone`;
}

/** Returns text such as "2 recordings" or "changes". */
export function describeOrphanedContent({ recordingCount, hasPatientEdits }: OrphanedWork): string {
  if (recordingCount === 0) return 'changes';
  return formatCount(recordingCount, 'recording') + (hasPatientEdits ? ' and changes' : '');
}

export function describeKeepOffer(work: OrphanedWork): string {
  const { isPatientDeleted, hasPatientEdits, visitCount, recordingCount } = work;
  const parts = [
    hasPatientEdits && 'the dog’s record',
    visitCount > 0 && formatCount(visitCount, 'visit'),
  ];
  const recordings = recordingCount > 0 ? `, with ${formatCount(recordingCount, 'recording')}` : '';
  const destination = isPatientDeleted ? 'under a new patient' : 'in a new visit';
  return `This phone has unsent work on ${parts.filter(Boolean).join(' and ')}${recordings}. Keep it ${destination}?`;
}

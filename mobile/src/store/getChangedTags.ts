import type { DatabaseChange } from '@/services/database/DatabaseChange';
import type { api } from './api';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

/** Queries refetch one at a time in this order, so an open visit precedes the slower lists. */
export function getChangedTags(change: DatabaseChange): Tags {
  const tags: Tags = [];
  change.visitIds.forEach((id) => tags.push({ type: 'Visit', id }));
  change.patientIds.forEach((id) => tags.push({ type: 'Patient', id }));
  change.reportIds.forEach((id) => tags.push({ type: 'Report', id }));
  if (change.patientIds.size > 0) tags.push('PatientList');
  if (change.visitIds.size > 0) tags.push('VisitList');
  if (change.hasMemberChange) tags.push('Members');
  if (change.hasPreferenceChange) tags.push('Preferences');
  return tags;
}

import { listOutOfDateSites } from '@thrum/core/clinical';
import type { Patient, Visit } from '@thrum/core/records';

export function isVisitOutOfDate(patient: Patient, visit: Visit): boolean {
  return listOutOfDateSites(patient, visit).length > 0;
}

import {
  getContentDigest,
  getVisitDate,
  saveCardiacEntry,
  signVisit,
  type VisitAssessment,
} from '@thrum/core/assessment';
import { visitSchema, type RecheckEntry, type Visit } from '@thrum/core/records';
import type { Transaction } from '../Connection';
import { VisitChangedError } from '../errors';
import type { Review } from '../Repositories';
import { saveLocalRecord } from '../tables/pendingChanges';
import { omitUnfinishedAnalyses } from '../tables/unfinishedAnalyses';
import { visitTable } from '../tables/visitTable';
import { updatePatient } from './patientEdits';
import { requireVisitRecords } from './visitQueries';

function isResultSigned(
  { grade, etiology, stage }: VisitAssessment,
  { signature }: Visit,
): boolean {
  return (
    grade === signature?.grade &&
    etiology.value === signature.etiology &&
    stage.value === signature.stage
  );
}

export async function reviewVisit(
  transaction: Transaction,
  displayedVisit: Visit,
  { signer, displayedAssessment, recheck }: Review,
): Promise<Visit> {
  const { patient, visit, visits } = await requireVisitRecords(transaction.orm, displayedVisit.id);
  if (getContentDigest(visit) !== getContentDigest(displayedVisit)) {
    throw new VisitChangedError(visit.id);
  }
  const signedAt = transaction.getNow().toISOString();
  const record = signVisit(patient, omitUnfinishedAnalyses(visit), visits, { signer, signedAt });
  if (displayedAssessment && !isResultSigned(displayedAssessment, record)) {
    throw new VisitChangedError(visit.id);
  }

  if (recheck) {
    const entry: RecheckEntry = {
      ...recheck,
      id: transaction.createId(),
      kind: 'recheck',
      // The visit's date makes the entry apply to the visit, and so to its reports.
      date: getVisitDate(visit),
      visitId: visit.id,
      authorId: signer.id,
      authorName: signer.displayName,
      createdAt: signedAt,
    };
    await updatePatient(transaction, patient.id, (storedPatient) =>
      saveCardiacEntry(storedPatient, entry),
    );
  }
  await saveLocalRecord(transaction, visitTable, visitSchema.parse(record));
  return { ...record, analyses: visit.analyses };
}

import type { Analysis, Visit } from '@thrum/core/records';
import { eq, inArray } from 'drizzle-orm';
import type { Orm, Transaction } from '../Connection';
import { unfinishedAnalyses } from '../schema';

const INTERRUPTED_MESSAGE = 'Thrum was closed before the analysis finished.';

function isUnfinished({ status }: Analysis): boolean {
  return status === 'pending' || status === 'failed';
}

/** Returns the part of a visit that syncs and that a review covers. */
export function omitUnfinishedAnalyses(visit: Visit): Visit {
  return { ...visit, analyses: visit.analyses.filter((analysis) => !isUnfinished(analysis)) };
}

export async function attachUnfinishedAnalyses(orm: Orm, records: Visit[]): Promise<Visit[]> {
  const visitIds = records.map(({ id }) => id);
  const rows = await orm
    .select()
    .from(unfinishedAnalyses)
    .where(inArray(unfinishedAnalyses.visitId, visitIds));
  // The API accepts unfinished analyses from other clients; nothing here would ever finish them.
  return records.map(omitUnfinishedAnalyses).map((visit) => {
    const analyses = rows.filter((row) => row.visitId === visit.id).map((row) => row.record);
    return { ...visit, analyses: [...visit.analyses, ...analyses] };
  });
}

export async function replaceUnfinishedAnalyses(
  { orm, change }: Transaction,
  visit: Visit,
): Promise<void> {
  await orm.delete(unfinishedAnalyses).where(eq(unfinishedAnalyses.visitId, visit.id));
  for (const record of visit.analyses.filter(isUnfinished)) {
    const { id, recordingId, status, overrideGrade } = record;
    if (overrideGrade !== null) {
      throw new Error(`analysis ${id} must be finished to have overrideGrade, but is ${status}`);
    }
    await orm.insert(unfinishedAnalyses).values({ id, recordingId, visitId: visit.id, record });
  }
  change.visitIds.add(visit.id);
  change.patientIds.add(visit.patientId);
}

/** No request survives the process, so an analysis that is pending at startup has failed. */
export async function failPendingAnalyses(orm: Orm): Promise<void> {
  for (const { id, record } of await orm.select().from(unfinishedAnalyses)) {
    if (record.status !== 'pending') continue;
    await orm
      .update(unfinishedAnalyses)
      .set({ record: { ...record, status: 'failed', errorMessage: INTERRUPTED_MESSAGE } })
      .where(eq(unfinishedAnalyses.id, id));
  }
}

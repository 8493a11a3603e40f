import { isFinishedAnalysis } from '@thrum/core/assessment';
import type { Analysis, Visit } from '@thrum/core/records';
import { eq, inArray } from 'drizzle-orm';
import type { Orm, Transaction } from '../Connection';
import { unassignedRecordings, unfinishedAnalyses } from '../schema';

const INTERRUPTED_MESSAGE = 'Thrum was closed before the analysis finished.';

/** Returns the part of a visit that syncs and that a review covers. */
export function omitUnfinishedAnalyses(visit: Visit): Visit {
  return { ...visit, analyses: visit.analyses.filter(isFinishedAnalysis) };
}

/**
 * Returns visit with analysis in place of its recording's pending or failed one. Returns visit
 * itself when it lacks that recording, or already holds the analysis as finished.
 */
export function addAnalysis(visit: Visit, analysis: Analysis): Visit {
  const { id, recordingId } = analysis;
  const otherAnalyses = visit.analyses.filter(
    (otherAnalysis) =>
      otherAnalysis.recordingId !== recordingId || isFinishedAnalysis(otherAnalysis),
  );
  const hasRecording = visit.recordings.some((recording) => recording.id === recordingId);
  if (!hasRecording || otherAnalyses.some((otherAnalysis) => otherAnalysis.id === id)) return visit;
  return { ...visit, analyses: [...otherAnalyses, analysis] };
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
  for (const record of visit.analyses.filter((analysis) => !isFinishedAnalysis(analysis))) {
    const { id, recordingId, status, overrideGrade } = record;
    if (overrideGrade !== null) {
      throw new Error(`analysis ${id} must be finished to have overrideGrade, but is ${status}`);
    }
    await orm.insert(unfinishedAnalyses).values({ id, recordingId, visitId: visit.id, record });
  }
  change.visitIds.add(visit.id);
  // A pending analysis changes no list, and a refetch would delay its result.
  if (visit.analyses.some(({ status }) => status === 'failed')) {
    change.patientIds.add(visit.patientId);
  }
}

function markInterrupted(analysis: Analysis): Analysis {
  return { ...analysis, status: 'failed', errorMessage: INTERRUPTED_MESSAGE };
}

/** No request survives the process, so an analysis that is pending at startup has failed. */
export async function failPendingAnalyses(orm: Orm): Promise<void> {
  for (const { id, record } of await orm.select().from(unfinishedAnalyses)) {
    if (record.status !== 'pending') continue;
    await orm
      .update(unfinishedAnalyses)
      .set({ record: markInterrupted(record) })
      .where(eq(unfinishedAnalyses.id, id));
  }
  for (const { id, record } of await orm.select().from(unassignedRecordings)) {
    if (record.analysis?.status !== 'pending') continue;
    await orm
      .update(unassignedRecordings)
      .set({ record: { ...record, analysis: markInterrupted(record.analysis) } })
      .where(eq(unassignedRecordings.id, id));
  }
}

import { getVisitAssessment, isFinishedAnalysis } from '@thrum/core/assessment';
import { createPendingAnalysis, updateAnalysis, type AnalysisOutcome } from '@thrum/core/clinical';
import {
  analysisInputsSchema,
  type Analysis,
  type AnalysisInputs,
  type Recording,
} from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import type { Connection, Orm, Transaction } from '../Connection';
import { RecordNotFoundError } from '../errors';
import type { AnalysisRepository, AnalysisRequest } from '../Repositories';
import { audioFiles, unfinishedAnalyses } from '../schema';
import { replaceUnfinishedAnalyses } from '../tables/unfinishedAnalyses';
import {
  listUnassignedRecordings,
  readUnassignedRecording,
  writeUnassignedRecording,
} from './unassignedRecordingRepository';
import { getTimestampAfter, updateVisit } from './visitEdits';
import { requireVisit, requireVisitRecords } from './visitQueries';

async function findVisitId(orm: Orm, recordingId: string): Promise<string | null> {
  const rows = await orm.select().from(audioFiles).where(eq(audioFiles.recordingId, recordingId));
  return rows.at(0)?.visitId ?? null;
}

/** The inputs hold no thrill, so that the stored grade is the audible one. */
function createInputs(
  { site, noiseCancel }: Recording,
  dogFacts: Partial<AnalysisInputs> = {},
): AnalysisInputs {
  return analysisInputsSchema.parse({ site, noiseCancel, ...dogFacts });
}

/** A request of 1.0.0 could include a thrill, which hides the audible grade. */
function isMeasurement(analysis: Analysis): boolean {
  return isFinishedAnalysis(analysis) && (analysis.inputs?.precordialThrill ?? 'none') === 'none';
}

/** Returns null when analyses, those of one recording, include a measurement. */
function getPendingAnalysis(
  { createId, getNow }: Transaction,
  { id: recordingId }: Recording,
  analyses: Analysis[],
  inputs: AnalysisInputs,
): Analysis | null {
  if (analyses.some(isMeasurement)) return null;
  return (
    analyses.find(({ status }) => status === 'pending') ??
    createPendingAnalysis({
      id: createId(),
      recordingId,
      inputs,
      createdAt: getTimestampAfter(analyses, getNow().toISOString()),
    })
  );
}

async function queueInVisit(
  transaction: Transaction,
  visitId: string,
  recordingId: string,
): Promise<AnalysisRequest | null> {
  const { patient, visit, visits } = await requireVisitRecords(transaction.orm, visitId);
  const [recording] = visit.recordings.filter(({ id }) => id === recordingId);
  const ownAnalyses = visit.analyses.filter((analysis) => analysis.recordingId === recordingId);
  const otherAnalyses = visit.analyses.filter((analysis) => analysis.recordingId !== recordingId);

  const { ageYears, weightKg, heartFailure } = getVisitAssessment(patient, visit, visits).dogFacts;
  const inputs = createInputs(recording, { ageYears, weightKg, heartFailure });
  const analysis = getPendingAnalysis(transaction, recording, ownAnalyses, inputs);
  const analyses = analysis === null ? otherAnalyses : [...otherAnalyses, analysis];
  await replaceUnfinishedAnalyses(transaction, { ...visit, analyses });
  return analysis && { recording, analysis };
}

async function queueUnassigned(
  transaction: Transaction,
  recordingId: string,
): Promise<AnalysisRequest | null> {
  const unassigned = await readUnassignedRecording(transaction.orm, recordingId);
  if (unassigned === null) throw new RecordNotFoundError('recording', recordingId);
  const { recording } = unassigned;
  const analyses = unassigned.analysis === null ? [] : [unassigned.analysis];

  const analysis = getPendingAnalysis(transaction, recording, analyses, createInputs(recording));
  if (analysis === null) return null;
  await writeUnassignedRecording(transaction, { ...unassigned, analysis });
  return { recording, analysis };
}

/** The recording is looked up again, because it may have been assigned or deleted meanwhile. */
async function saveOutcome(
  transaction: Transaction,
  { recording, analysis }: AnalysisRequest,
  outcome: AnalysisOutcome,
): Promise<void> {
  const visitId = await findVisitId(transaction.orm, recording.id);
  if (visitId !== null) {
    await updateVisit(transaction, visitId, (visit) => updateAnalysis(visit, analysis.id, outcome));
    return;
  }
  const unassigned = await readUnassignedRecording(transaction.orm, recording.id);
  if (unassigned === null) return;
  await writeUnassignedRecording(transaction, {
    ...unassigned,
    analysis: { ...analysis, ...outcome },
  });
}

async function listFailedRecordingIds(orm: Orm): Promise<string[]> {
  const rows = await orm.select().from(unfinishedAnalyses);
  const recordingIds: string[] = [];
  for (const { visitId, recordingId, record } of rows) {
    if (record.status !== 'failed') continue;
    // Another phone may have analyzed the recording since.
    const { analyses } = await requireVisit(orm, visitId);
    const ownAnalyses = analyses.filter((analysis) => analysis.recordingId === recordingId);
    if (!ownAnalyses.some(isMeasurement)) recordingIds.push(recordingId);
  }
  for (const { recording, analysis } of await listUnassignedRecordings(orm)) {
    if (analysis?.status === 'failed') recordingIds.push(recording.id);
  }
  return recordingIds;
}

export function createAnalysisRepository(connection: Connection): AnalysisRepository {
  return {
    queueAnalysis: (recordingId) =>
      connection.runTransaction(async (transaction) => {
        const visitId = await findVisitId(transaction.orm, recordingId);
        return visitId === null
          ? queueUnassigned(transaction, recordingId)
          : queueInVisit(transaction, visitId, recordingId);
      }),

    saveOutcome: connection.bindTransaction(saveOutcome),
    listFailedRecordingIds: connection.bindQuery(listFailedRecordingIds),
  };
}

import { getVisitAssessment, isFinishedAnalysis } from '@thrum/core/assessment';
import {
  analysisInputsSchema,
  type Analysis,
  type AnalysisInputs,
  type Recording,
  type Visit,
} from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import type { Connection, Orm, Transaction } from '../Connection';
import { RecordNotFoundError } from '../errors';
import type { AnalysisRepository, AnalysisRequest } from '../Repositories';
import { audioFiles, unfinishedAnalyses } from '../schema';
import { addAnalysis } from '../tables/unfinishedAnalyses';
import {
  listUnassignedRecordings,
  readUnassignedRecording,
  writeUnassignedRecording,
} from './unassignedRecordingRepository';
import { updateVisit } from './visitEdits';
import { requireVisit, requireVisitRecords } from './visitQueries';

async function findVisitId(orm: Orm, recordingId: string): Promise<string | null> {
  const rows = await orm.select().from(audioFiles).where(eq(audioFiles.recordingId, recordingId));
  return rows.at(0)?.visitId ?? null;
}

/** A request of 1.0.0 could include a thrill, which hides the audible grade. */
function isMeasurement(analysis: Analysis | null): boolean {
  const thrill = analysis?.inputs?.precordialThrill ?? 'none';
  return analysis !== null && isFinishedAnalysis(analysis) && thrill === 'none';
}

function hasMeasurement({ analyses }: Visit, recordingId: string): boolean {
  return analyses.some(
    (analysis) => analysis.recordingId === recordingId && isMeasurement(analysis),
  );
}

/** The inputs hold no thrill, so that the stored grade is the audible one. */
function createRequest(
  recording: Recording,
  dogFacts: Partial<AnalysisInputs> = {},
): AnalysisRequest {
  const { site, noiseCancel } = recording;
  return { recording, inputs: analysisInputsSchema.parse({ site, noiseCancel, ...dogFacts }) };
}

async function readRequest(orm: Orm, recordingId: string): Promise<AnalysisRequest | null> {
  const visitId = await findVisitId(orm, recordingId);
  if (visitId === null) {
    const record = await readUnassignedRecording(orm, recordingId);
    if (record === null) throw new RecordNotFoundError('recording', recordingId);
    return isMeasurement(record.analysis) ? null : createRequest(record.recording);
  }

  const { patient, visit, visits } = await requireVisitRecords(orm, visitId);
  if (hasMeasurement(visit, recordingId)) return null;
  const [recording] = visit.recordings.filter(({ id }) => id === recordingId);
  const { ageYears, weightKg, heartFailure } = getVisitAssessment(patient, visit, visits).dogFacts;
  return createRequest(recording, { ageYears, weightKg, heartFailure });
}

/** The recording is looked up each time, because it may have been assigned or deleted meanwhile. */
async function saveAnalysis(transaction: Transaction, analysis: Analysis): Promise<void> {
  const visitId = await findVisitId(transaction.orm, analysis.recordingId);
  if (visitId !== null) {
    await updateVisit(transaction, visitId, (visit) => addAnalysis(visit, analysis));
    return;
  }
  const record = await readUnassignedRecording(transaction.orm, analysis.recordingId);
  if (record !== null) await writeUnassignedRecording(transaction, { ...record, analysis });
}

async function listFailedRecordingIds(orm: Orm): Promise<string[]> {
  const recordingIds: string[] = [];
  for (const { visitId, recordingId, record } of await orm.select().from(unfinishedAnalyses)) {
    if (record.status !== 'failed') continue;
    // Another phone may have analyzed the recording since.
    if (!hasMeasurement(await requireVisit(orm, visitId), recordingId))
      recordingIds.push(recordingId);
  }
  for (const { recording, analysis } of await listUnassignedRecordings(orm)) {
    if (analysis?.status === 'failed') recordingIds.push(recording.id);
  }
  return recordingIds;
}

export function createAnalysisRepository(connection: Connection): AnalysisRepository {
  return {
    getRequest: connection.bindQuery(readRequest),
    saveAnalysis: connection.bindTransaction(saveAnalysis),
    listFailedRecordingIds: connection.bindQuery(listFailedRecordingIds),
  };
}

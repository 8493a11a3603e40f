import {
  addPendingAnalysis,
  getAnalysisInputs,
  getPendingAnalysis,
  updateAnalysis,
  type AnalysisOutcome,
} from '@thrum/core/clinical';
import type { AnalysisInputs, Recording, Visit } from '@thrum/core/records';
import type { Account } from '../auth/account';
import { RecordNotFoundError } from '../database/errors';
import type { Services } from '../Services';
import { describeAnalysisError } from './describeAnalysisError';
import { requestAnalysis } from './requestAnalysis';

export interface RecordingKey {
  visitId: string;
  recordingId: string;
}

export interface QueuedRecording {
  /** The visit as queueAnalysis stored it. A second read would wait behind every list's refetch. */
  visit: Visit;
  recordingId: string;
}

interface AnalysisContext extends Pick<Account, 'repositories' | 'files' | 'http'> {
  audioStore: Pick<Account['audioStore'], 'getRecordingAudio'>;
  services: Pick<Services, 'createId' | 'network'>;
}

/** Stores a pending analysis with the recording's current inputs. It is idempotent. */
export async function queueAnalysis(
  { repositories: { patients, visits }, services }: AnalysisContext,
  { visitId, recordingId }: RecordingKey,
): Promise<QueuedRecording> {
  const storedVisit = await visits.getVisit(visitId);
  const patient = storedVisit && (await patients.getPatient(storedVisit.patientId));
  if (patient === null) throw new RecordNotFoundError('visit', visitId);

  const updatedVisit = await visits.updateVisit(visitId, (visit) => {
    const recording = visit.recordings.find(({ id }) => id === recordingId);
    if (recording === undefined) throw new RecordNotFoundError('recording', recordingId);
    return addPendingAnalysis(visit, {
      id: services.createId(),
      recordingId,
      inputs: getAnalysisInputs(patient, visit, recording),
      createdAt: new Date().toISOString(),
    });
  });
  return { visit: updatedVisit, recordingId };
}

async function fetchOutcome(
  { http, files, audioStore, services }: AnalysisContext,
  recording: Recording,
  inputs: AnalysisInputs,
): Promise<AnalysisOutcome> {
  try {
    if (!(await files.hasFile(recording.filePath)))
      await audioStore.getRecordingAudio(recording.id);
    return await requestAnalysis(http, files, recording, inputs);
  } catch (error) {
    const isConnected = await services.network.isConnected();
    return { status: 'failed', errorMessage: describeAnalysisError(error, isConnected) };
  }
}

/**
 * Sends the recording's pending analysis, if it has one, and stores it as done, unreadable or
 * failed. It rejects only when the database does.
 */
export async function completeAnalysis(
  context: AnalysisContext,
  { visit, recordingId }: QueuedRecording,
): Promise<void> {
  const recording = visit.recordings.find(({ id }) => id === recordingId);
  const analysis = getPendingAnalysis(visit, recordingId);
  if (!recording || !analysis?.inputs) return;

  const outcome = await fetchOutcome(context, recording, analysis.inputs);
  await context.repositories.visits.updateVisit(visit.id, (storedVisit) =>
    updateAnalysis(storedVisit, analysis.id, outcome),
  );
}

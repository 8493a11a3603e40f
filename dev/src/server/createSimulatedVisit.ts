import { analysisResponseSchema } from '@thrum/core/api';
import { applySignature, getVisitAssessment } from '@thrum/core/assessment';
import { encodeWav, extractWaveformPeaks } from '@thrum/core/audio';
import {
  analysisInputsSchema,
  createPendingAnalysis,
  getRecordingFilePath,
  visitSchema,
  type Analysis,
  type AnalysisInputs,
  type Patient,
  type Recording,
  type Site,
  type Visit,
} from '@thrum/core/records';
import type { ApiClient } from '@thrum/server/testing';
import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'node:crypto';
import { synthesizeHeartbeat, type HeartbeatPreset } from '../heartbeat';
import { FAKE_INPUT } from '../stethoscope/FakeStethoscope';

interface RecordingPlan extends Partial<Pick<Recording, 'durationSec' | 'precordialThrill'>> {
  site: Site;
  preset: HeartbeatPreset;
  isAnalyzed?: boolean;
}

export interface VisitPlan extends Partial<
  Pick<
    Visit,
    'id' | 'date' | 'weightKg' | 'isWeightMeasured' | 'findings' | 'heartFailure' | 'clinicianNotes'
  >
> {
  recordings: RecordingPlan[];
  /** Also seeds the synthesizer, so equal plans give equal audio. */
  heartRateBpm?: number;
}

export interface SimulatedVisit {
  visit: Visit;
  wavBytesByRecordingId: Map<string, Uint8Array>;
}

async function analyzeRecording(
  client: ApiClient,
  recording: Recording,
  wavBytes: Uint8Array,
  inputs: AnalysisInputs,
): Promise<Analysis> {
  const fields = Object.entries(inputs).flatMap(([name, value]) =>
    value === null ? [] : [[name, String(value)]],
  );
  const response = await client.requestAnalysis(wavBytes, Object.fromEntries(fields));
  if (!response.ok) {
    throw new Error(`POST /analysis returned ${response.status}: ${await response.text()}`);
  }
  const { id: recordingId, createdAt } = recording;
  return {
    ...createPendingAnalysis({ id: randomUUID(), recordingId, createdAt, inputs }),
    ...analysisResponseSchema.parse(await response.json()),
  };
}

/** Synthesizes the audio of a visit and has the server's analyzer grade it. It stores nothing. */
export async function createSimulatedVisit(
  client: ApiClient,
  patient: Patient,
  { recordings: plans, heartRateBpm = 110, ...fields }: VisitPlan,
): Promise<SimulatedVisit> {
  const wavBytesByRecordingId = new Map<string, Uint8Array>();
  const visit = visitSchema.parse({
    id: randomUUID(),
    patientId: patient.id,
    date: addMinutes(new Date(), -plans.length).toISOString(),
    weightKg: patient.weightKg,
    isWeightMeasured: true,
    status: 'draft',
    clinicianNotes: '',
    heartFailure: 'none',
    reviewedBy: null,
    reviewedAt: null,
    recordings: [],
    analyses: [],
    ...fields,
  });

  const { ageYears, weightKg, heartFailure } = getVisitAssessment(patient, visit, []).dogFacts;
  const dogInputs = { ageYears, weightKg, heartFailure };

  for (const [index, plan] of plans.entries()) {
    const { site, preset, durationSec = 15, precordialThrill = 'none', isAnalyzed = true } = plan;
    const audio = synthesizeHeartbeat({
      preset,
      durationSec,
      heartRateBpm,
      seed: heartRateBpm + index,
    });
    const wavBytes = encodeWav(audio);
    const id = `${visit.id}-${index}`;
    const recording: Recording = {
      id,
      visitId: visit.id,
      site,
      filePath: getRecordingFilePath(id),
      durationSec,
      sampleRate: audio.sampleRateHz,
      gain: 12,
      noiseCancel: true,
      filterMode: 'heart',
      ...extractWaveformPeaks(audio.samples),
      precordialThrill,
      isSetAside: false,
      inputName: FAKE_INPUT.name,
      createdAt: addMinutes(visit.date, index).toISOString(),
    };
    visit.recordings.push(recording);
    wavBytesByRecordingId.set(id, wavBytes);
    if (isAnalyzed) {
      const inputs = analysisInputsSchema.parse({
        site,
        noiseCancel: true,
        precordialThrill,
        ...dogInputs,
      });
      visit.analyses.push(await analyzeRecording(client, recording, wavBytes, inputs));
    }
  }
  return { visit: applySignature(visit, null), wavBytesByRecordingId };
}

/** Stores whatever the server lacks of a visit and its audio. Its patient must be stored already. */
export async function uploadVisit(
  client: ApiClient,
  { visit, wavBytesByRecordingId }: SimulatedVisit,
): Promise<void> {
  const result = await client.pushRecord('visits', visit);
  if (result.outcome === 'rejected') {
    throw new Error(`visit was rejected: ${JSON.stringify(result)}`);
  }
  await Promise.all(
    [...wavBytesByRecordingId].map(([id, wavBytes]) => client.uploadAudio(id, wavBytes)),
  );
}

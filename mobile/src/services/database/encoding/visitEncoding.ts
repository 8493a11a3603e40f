import {
  getRecordingFilePath,
  visitSchema,
  type Analysis,
  type Recording,
  type Visit,
} from '@thrum/core/records';
import { packBeats, packPeaks, unpackBeats, unpackPeaks } from './packNumbers';

// Stored rows depend on the order of these keys: append to a list, and change nothing else.

const RECORDING_KEYS = [
  'id',
  'visitId',
  'site',
  'filePath',
  'durationSec',
  'sampleRate',
  'gain',
  'noiseCancel',
  'filterMode',
  'waveformPeaks',
  'waveformStartSec',
  'precordialThrill',
  'inputName',
  'createdAt',
  'isSetAside',
];

const ANALYSIS_KEYS = [
  'id',
  'recordingId',
  'status',
  'inputs',
  'createdAt',
  'errorMessage',
  'murmurPresent',
  'levineGrade',
  'confidence',
  'etiology',
  'acvimStage',
  'heartRateBpm',
  'modelVersion',
  'murmurProbability',
  'murmurTiming',
  'beats',
  'etiologyReason',
  'stageReason',
  'unreadableReason',
  'overrideGrade',
  'overrideStage',
  'overrideEtiology',
  'overriddenBy',
  'overriddenAt',
  'retakeConfirmedBy',
  'isOverrideExplicit',
  'rhythm',
  'lowConfidenceReason',
];

const INPUT_KEYS = [
  'site',
  'noiseCancel',
  'ageYears',
  'weightKg',
  'precordialThrill',
  'heartFailure',
];

type Fields = Record<string, unknown>;

/** The fields that have no position, then the values of a leading run of keys. */
type PackedFields = [otherFields: Fields, ...values: unknown[]];

interface PackedVisit {
  id: string;
  recordings: PackedFields[];
  analyses: PackedFields[];
}

/** The run ends at the first key that fields lacks, so that an absent key stays absent. */
function packFields(fields: Fields, keys: string[]): PackedFields {
  const absentIndex = keys.findIndex((key) => fields[key] === undefined);
  const packedKeys = absentIndex === -1 ? keys : keys.slice(0, absentIndex);
  const otherEntries = Object.entries(fields).filter(([key]) => !packedKeys.includes(key));
  return [Object.fromEntries(otherEntries), ...packedKeys.map((key) => fields[key])];
}

function unpackFields(packedFields: PackedFields, keys: string[]): Fields {
  const [fields] = packedFields;
  for (let index = 1; index < packedFields.length; index++) {
    fields[keys[index - 1]] = packedFields[index];
  }
  return fields;
}

/** visitId and filePath become null when they follow from the ids. */
function packRecording(recording: Recording, parentId: string): PackedFields {
  const { id, visitId, filePath, waveformPeaks } = recording;
  const fields = {
    ...recording,
    visitId: visitId === parentId ? null : visitId,
    filePath: filePath === getRecordingFilePath(id) ? null : filePath,
    waveformPeaks: packPeaks(waveformPeaks),
  };
  return packFields(fields, RECORDING_KEYS);
}

function unpackRecording(packedFields: PackedFields, parentId: string): Fields {
  const fields = unpackFields(packedFields, RECORDING_KEYS);
  fields.visitId ??= parentId;
  fields.filePath ??= getRecordingFilePath(String(fields.id));
  return fields;
}

function packAnalysis(analysis: Analysis): PackedFields {
  const inputs = analysis.inputs && packFields(analysis.inputs, INPUT_KEYS);
  return packFields({ ...analysis, inputs, beats: packBeats(analysis.beats) }, ANALYSIS_KEYS);
}

function unpackAnalysis(packedFields: PackedFields): Fields {
  const fields = unpackFields(packedFields, ANALYSIS_KEYS);
  if (fields.inputs) fields.inputs = unpackFields(fields.inputs as PackedFields, INPUT_KEYS);
  return fields;
}

/** Returns JSON in which recordings and analyses are arrays, and peaks and beats are text. */
export function encodeVisit(visit: Visit): string {
  return JSON.stringify({
    ...visit,
    recordings: visit.recordings.map((recording) => packRecording(recording, visit.id)),
    analyses: visit.analyses.map(packAnalysis),
  });
}

function omitPackedText(fields: Fields, key: string): Fields {
  return typeof fields[key] === 'string' ? { ...fields, [key]: [] } : fields;
}

/** Validates the visit, except packed peaks and beats, which would take most of the time. */
export function decodeVisit(json: string): Visit {
  const packedVisit = JSON.parse(json) as PackedVisit;
  const recordings = packedVisit.recordings.map((fields) =>
    unpackRecording(fields, packedVisit.id),
  );
  const analyses = packedVisit.analyses.map(unpackAnalysis);
  const visit = visitSchema.parse({
    ...packedVisit,
    recordings: recordings.map((fields) => omitPackedText(fields, 'waveformPeaks')),
    analyses: analyses.map((fields) => omitPackedText(fields, 'beats')),
  });

  recordings.forEach(({ waveformPeaks }, index) => {
    if (typeof waveformPeaks !== 'string') return;
    visit.recordings[index].waveformPeaks = unpackPeaks(waveformPeaks);
  });
  analyses.forEach(({ beats }, index) => {
    if (typeof beats === 'string') visit.analyses[index].beats = unpackBeats(beats);
  });
  return visit;
}

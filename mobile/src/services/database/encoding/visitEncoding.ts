import { visitSchema, type Analysis, type Recording, type Visit } from '@thrum/core/records';
import type { Fields } from '@thrum/core/sync';
import { packBeats, packPeaks, unpackBeats, unpackPeaks } from './packNumbers';
import { packWords, unpackWords } from './packWords';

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

const EDIT_KEYS = ['revision', 'authorId', 'authorName', 'editedAt', 'keys'];

/** The fields that have no position, then the values of a leading run of keys. */
type PackedFields = [otherFields: Fields, ...values: unknown[]];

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

function packRecording(recording: Recording): PackedFields {
  const waveformPeaks = packPeaks(recording.waveformPeaks);
  return packFields({ ...recording, waveformPeaks }, RECORDING_KEYS);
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

/**
 * Recordings, analyses and edits become arrays, peaks and beats become text, and repeated words
 * become references. A visit of 1.0.0 has no edits.
 */
export function encodeVisit({
  edits = [],
  ...visit
}: Omit<Visit, 'edits'> & Partial<Visit>): string {
  const packedVisit = {
    ...visit,
    recordings: visit.recordings.map(packRecording),
    analyses: visit.analyses.map(packAnalysis),
    edits: edits.map((edit) => packFields(edit, EDIT_KEYS)),
  };
  return packWords(JSON.stringify(packedVisit));
}

function omitPackedText(fields: Fields, key: string): Fields {
  return typeof fields[key] === 'string' ? { ...fields, [key]: [] } : fields;
}

/** Validates the visit, except packed peaks and beats, which would take most of the time. */
export function decodeVisit(text: string): Visit {
  const json = unpackWords(text);
  const packedVisit = JSON.parse(json) as Record<
    'recordings' | 'analyses' | 'edits',
    PackedFields[]
  >;
  const recordings = packedVisit.recordings.map((fields) => unpackFields(fields, RECORDING_KEYS));
  const analyses = packedVisit.analyses.map(unpackAnalysis);
  const visit = visitSchema.parse({
    ...packedVisit,
    recordings: recordings.map((fields) => omitPackedText(fields, 'waveformPeaks')),
    analyses: analyses.map((fields) => omitPackedText(fields, 'beats')),
    edits: packedVisit.edits.map((fields) => unpackFields(fields, EDIT_KEYS)),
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

import {
  MAX_INPUT_NAME_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PATIENT_NAME_LENGTH,
} from '@thrum/core/records';
import { createAnalysisInputsFixture } from '@thrum/core/testing';
import type { SampleSite } from './sampleRecording';
import type { SampleCase } from './sampleReport';

const UNREVIEWED = { status: 'analyzed', reviewedBy: null, reviewedAt: null } as const;
const PUPPY = { name: 'Pip', breed: 'Border Collie', birthDate: '2026-10-20', neutered: false };

const PARAGRAPH =
  'The murmur was louder than at the last visit, and the rhythm was regular throughout. At home ' +
  'there has been no cough, no fainting and no change in appetite, although walks have become a ' +
  'little slower on hills. We talked about counting breaths during sleep and keeping a diary of ' +
  'the numbers until the scan.\n\n';

/** Returns a case with every label and section, and pattern repeated to each field's limit. */
export function createLongestTextCase(pattern: string): SampleCase {
  const createText = (length: number): string => ''.padEnd(length, pattern).toWellFormed();
  const createSite = (grade: number): SampleSite => ({
    grade,
    recording: {
      inputName: createText(MAX_INPUT_NAME_LENGTH - grade),
      precordialThrill: 'audible_off_chest',
    },
    analysis: {
      confidence: 0.51,
      overrideGrade: 6,
      overrideStage: 'indeterminate',
      overrideEtiology: 'tricuspid_regurgitation',
      modelVersion: createText(MAX_LABEL_LENGTH),
    },
  });
  const label = createText(MAX_LABEL_LENGTH);
  return {
    sites: {
      mitral: createSite(4),
      tricuspid: createSite(3),
      pulmonic: createSite(2),
      aortic: createSite(1),
    },
    patient: { name: createText(MAX_PATIENT_NAME_LENGTH), breed: label, ownerLabel: label },
    visit: { clinicianNotes: createText(MAX_NOTES_LENGTH), heartFailure: 'current_or_past' },
    reviewer: { displayName: label, clinicName: label },
    options: {
      summary: createText(MAX_NOTES_LENGTH),
      sections: ['graph', 'loudness', 'nextSteps', 'trend', 'notes'],
    },
  };
}

export const SAMPLE_CASES = {
  reviewed: {
    sites: {
      mitral: { grade: 3 },
      tricuspid: { grade: 1, analysis: { overrideGrade: 2, confidence: 0.64 } },
      pulmonic: { grade: 0 },
      aortic: { grade: 0 },
    },
    visit: { clinicianNotes: 'Bright, no cough, exercising normally. Louder than in July.' },
  },
  'no-murmur': {
    sites: { mitral: { grade: 0 }, aortic: { grade: 0 } },
    patient: { name: 'Bella', breed: 'Labrador Retriever', sex: 'f', ownerLabel: 'Nguyen' },
    visit: { weightKg: 28.4 },
    isFirstVisit: true,
  },
  adjusted: {
    sites: {
      mitral: { grade: 3, analysis: { overrideGrade: 4, overrideStage: 'C', confidence: 0.55 } },
      tricuspid: { grade: 2 },
      pulmonic: { grade: null },
      aortic: { grade: null, analysis: { overrideGrade: 0 } },
    },
  },
  draft: { sites: { mitral: { grade: 2 } }, visit: UNREVIEWED },
  puppy: {
    sites: { pulmonic: { grade: 1 } },
    patient: PUPPY,
    visit: { weightKg: 4.2 },
    isFirstVisit: true,
  },
  congenital: {
    sites: {
      mitral: { grade: 2 },
      pulmonic: { grade: 4, analysis: { murmurTiming: 'continuous' } },
    },
    patient: PUPPY,
    visit: { weightKg: 4.2 },
    isFirstVisit: true,
  },
  ungraded: { sites: { mitral: { grade: null } }, visit: { ...UNREVIEWED, status: 'draft' } },
  'out-of-date': {
    sites: { mitral: { grade: 2, analysis: { inputs: createAnalysisInputsFixture() } } },
    visit: { ...UNREVIEWED, heartFailure: 'current_or_past' },
  },
  'heart-failure': {
    sites: {
      tricuspid: { grade: 4 },
      pulmonic: { grade: 2, analysis: { murmurTiming: 'continuous', confidence: 0.5 } },
    },
    visit: { heartFailure: 'refractory' },
  },
  incomplete: {
    sites: { mitral: { grade: null }, aortic: { grade: 0 } },
    visit: UNREVIEWED,
  },
  'audio-missing': { sites: { mitral: { grade: 4 }, aortic: { grade: 0 } }, isAudioMissing: true },
  'longest-text': createLongestTextCase(PARAGRAPH),
} satisfies Record<string, SampleCase>;

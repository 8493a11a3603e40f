import {
  MAX_INPUT_NAME_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PATIENT_NAME_LENGTH,
  NO_EXAM_FINDINGS,
  SITES,
  type ReportText,
} from '@thrum/core/records';
import {
  createDiagnosisFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createRecheckFixture,
  createTestEntryFixture,
} from '@thrum/core/testing';
import type { SampleSite } from './sampleRecording';
import type { SampleCase } from './sampleReport';

const MANY_MEDICINES_COUNT = 30;
const PUPPY = { name: 'Pip', breed: 'Border Collie', birthDate: '2026-10-20', neutered: false };

const PARAGRAPH =
  'The murmur was louder than at the last visit, and the rhythm was regular throughout. At home ' +
  'there has been no cough, no fainting and no change in appetite, although walks have become a ' +
  'little slower on hills. We talked about counting breaths during sleep and keeping a diary of ' +
  'the numbers until the scan.\n\n';

const TREATED_RECORD = [
  createTestEntryFixture(),
  createDiagnosisFixture({ testEntryId: 'test-1' }),
  createMedicationFixture(),
  createMedicationFixture({ id: 'medication-2', name: 'Benazepril', dose: '5 mg once daily' }),
  createRecheckFixture(),
];

const FOUR_SITES = {
  mitral: { grade: 3 },
  pulmonic: { grade: 0 },
  aortic: { grade: 0 },
  tricuspid: { grade: 2 },
};

export function createReportText(id: string, text: string, authorName = 'Dr Anna Lee'): ReportText {
  const writtenAt = '2027-01-08T09:35:00.000Z';
  return { id, text, authorId: 'user-1', authorName, authorRole: 'vet', writtenAt };
}

/** Returns a case with every label and section, and pattern repeated to each field's limit. */
export function createLongestTextCase(pattern: string): SampleCase {
  const createText = (length: number): string => ''.padEnd(length, pattern).toWellFormed();
  const label = createText(MAX_LABEL_LENGTH);
  const line = createText(200);
  const notes = createText(MAX_NOTES_LENGTH);
  const createSite = (grade: number): SampleSite => ({
    grade,
    recording: { inputName: createText(MAX_INPUT_NAME_LENGTH - grade) },
    analysis: {
      confidence: 0.51,
      heartRateBpm: 230,
      rhythm: 'irregular',
      overrideGrade: grade === 4 ? 6 : null,
      overrideStage: 'D',
      overrideEtiology: 'tricuspid_regurgitation',
      isOverrideExplicit: true,
      modelVersion: label,
    },
  });
  const medications = Array.from({ length: MANY_MEDICINES_COUNT }, (_, index) =>
    createMedicationFixture({
      id: `medication-${index}`,
      name: label,
      dose: line,
      confirmedByName: label,
    }),
  );
  return {
    sites: Object.fromEntries(SITES.map((site, index) => [site, createSite(4 - index)])),
    patient: {
      name: createText(MAX_PATIENT_NAME_LENGTH),
      practiceId: createText(40),
      breed: label,
      ownerLabel: label,
      cardiacRecord: [
        ...medications,
        createTestEntryFixture({ note: notes }),
        createDiagnosisFixture({ diagnosis: 'other', stage: null, note: line, authorName: label }),
        createHeartFailureFixture(),
        createRecheckFixture({ dueDate: '2027-09-30', plan: line }),
      ],
    },
    visit: {
      clinicianNotes: notes,
      findings: {
        thrills: SITES.map((site) => ({ site, strength: 'audible_off_chest' })),
        rhythm: 'sinus_arrhythmia',
        hasGallop: true,
        hasPulseDeficit: true,
        hasCough: true,
        hasFainting: true,
        sleepingBreathsPerMinute: 150,
      },
      reportTexts: ['owner-summary', 'owner-next-steps', 'colleague-summary'].map((id) =>
        createReportText(id, notes, label),
      ),
    },
    settings: { phone: createText(40), address: line, email: createText(254) },
    reviewer: { displayName: label, clinicName: label },
    sections: ['graph', 'loudness', 'nextSteps', 'breaths', 'trend', 'notes'],
  };
}

export const SAMPLE_CASES = {
  'treated-b2': {
    sites: FOUR_SITES,
    patient: { name: 'Charlie', ownerLabel: 'Whitaker', cardiacRecord: TREATED_RECORD },
    visit: {
      weightKg: 9.4,
      findings: {
        ...NO_EXAM_FINDINGS,
        thrills: [],
        rhythm: 'regular',
        hasGallop: false,
        hasCough: false,
        hasFainting: false,
        sleepingBreathsPerMinute: 24,
      },
      reportTexts: [
        createReportText(
          'colleague-summary',
          'Well at home, with an unchanged murmur. Would you repeat the echo before July?',
        ),
      ],
    },
  },
  'heart-failure': {
    sites: { mitral: { grade: 4 }, tricuspid: { grade: 3 } },
    patient: {
      name: 'Coco',
      sex: 'f',
      cardiacRecord: [
        ...TREATED_RECORD,
        createHeartFailureFixture({ date: '2026-12-02' }),
        createMedicationFixture({
          id: 'medication-3',
          name: 'Furosemide',
          dose: '20 mg twice daily',
        }),
        createRecheckFixture({
          id: 'recheck-2',
          date: '2027-01-08',
          dueDate: '2027-04-08',
          plan: 'Kidney blood test',
        }),
      ],
    },
    visit: { findings: { ...NO_EXAM_FINDINGS, hasCough: true, sleepingBreathsPerMinute: 34 } },
  },
  'large-dog': {
    sites: { mitral: { grade: 3, analysis: { heartRateBpm: 173, rhythm: 'irregular' } } },
    patient: { name: 'Duke', breed: 'Doberman Pinscher', weightKg: 40 },
    visit: { weightKg: 40 },
    settings: { weightUnit: 'lb', paperSize: 'letter', dateOrder: 'mdy' },
    isFirstVisit: true,
  },
  puppy: {
    sites: { pulmonic: { grade: 1 }, mitral: { grade: 0 } },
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
  'first-murmur': {
    sites: FOUR_SITES,
    visit: { clinicianNotes: 'Bright, no cough, exercising normally.' },
    isFirstVisit: true,
  },
  'no-murmur': {
    sites: { mitral: { grade: 0 }, aortic: { grade: 0 } },
    patient: { name: 'Bella', breed: 'Labrador Retriever', sex: 'f', ownerLabel: 'Nguyen' },
    visit: { weightKg: 28.4 },
    isFirstVisit: true,
  },
  adjusted: {
    sites: {
      mitral: {
        grade: 3,
        analysis: { overrideGrade: 4, isOverrideExplicit: true, confidence: 0.55 },
      },
      tricuspid: { grade: 2 },
      pulmonic: { grade: null },
      aortic: { grade: null, analysis: { overrideGrade: 0 } },
    },
    sections: ['graph', 'loudness', 'nextSteps', 'trend'],
  },
  ungraded: { sites: { mitral: { grade: null } }, isDraft: true },
  incomplete: { sites: { mitral: { grade: 0 }, aortic: { grade: null } }, isDraft: true },
  'audio-missing': { sites: { mitral: { grade: 2 }, aortic: { grade: 0 } }, isAudioMissing: true },
  'longest-text': createLongestTextCase(PARAGRAPH),
} satisfies Record<string, SampleCase>;

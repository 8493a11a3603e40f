import { NO_EXAM_FINDINGS } from '../records';
import {
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createPatientFixture,
} from '../testing';
import { getFlagHeadline } from './flags';
import { getRecordingAssessment } from './getRecordingAssessment';
import { getVisitAssessment } from './getVisitAssessment';

const MITRAL_0 = ['mitral', 0];
const YOUNG_PUPPY = { birthDate: '2026-11-20' };

function assessVisit(takes, patientFields = {}, findings = {}) {
  const patient = createPatientFixture(patientFields);
  const visit = createExamFixture(takes, {
    weightKg: patient.weightKg,
    findings: { ...NO_EXAM_FINDINGS, ...findings },
  });
  return getVisitAssessment(patient, visit, []);
}

function listCodes(...parameters) {
  return assessVisit(...parameters).flags.map(({ code }) => code);
}

describe('flags', () => {
  it('leaves a healthy adult with a mitral grade 0 clear', () => {
    expect(assessVisit([MITRAL_0]).isClear).toBe(true);
  });

  it.each([
    [180, {}, []],
    [181, {}, ['fast_rate']],
    [161, { weightKg: 21 }, ['fast_rate']],
    [220, YOUNG_PUPPY, []],
    [221, YOUNG_PUPPY, ['fast_rate']],
    [60, {}, []],
    [59, {}, ['slow_rate']],
  ])('at %i bpm in %j are %j', (heartRateBpm, patientFields, expectedCodes) => {
    expect(listCodes([MITRAL_0, ['aortic', 0, { heartRateBpm }]], patientFields)).toEqual(
      expectedCodes,
    );
  });

  it('reports the rate that raised the flag', () => {
    expect(assessVisit([MITRAL_0, ['aortic', 0, { heartRateBpm: 200 }]]).heartRateBpm).toBe(200);
  });

  it.each([
    ['irregular', 'regular', ['irregular_rhythm']],
    ['regular', 'irregular', ['irregular_rhythm']],
    ['sinus_arrhythmia', null, []],
  ])('with rhythm measured %s and entered %s are %j', (measuredRhythm, rhythm, expectedCodes) => {
    expect(listCodes([['mitral', 0, { rhythm: measuredRhythm }]], {}, { rhythm })).toEqual(
      expectedCodes,
    );
  });

  it.each([
    [{ hasGallop: true }, ['gallop']],
    [{ hasPulseDeficit: true }, ['pulse_deficit']],
    [{ hasCough: true }, ['cough']],
    [{ hasFainting: true }, ['fainting']],
    [{ sleepingBreathsPerMinute: 31 }, ['sleeping_breaths']],
    [{ thrills: [{ site: 'mitral', strength: 'palpable' }] }, ['thrill']],
    [{ sleepingBreathsPerMinute: 30, hasCough: false, thrills: [] }, []],
  ])('for the findings %j are %j', (findings, expectedCodes) => {
    expect(listCodes([MITRAL_0], {}, findings)).toEqual(expectedCodes);
  });

  it.each([
    ['heart failure', createHeartFailureFixture(), ['heart_failure']],
    ['a heart disease', createDiagnosisFixture(), ['heart_disease']],
    [
      'no heart disease',
      createDiagnosisFixture({ diagnosis: 'no_heart_disease', stage: null }),
      [],
    ],
    ['a current medication', createMedicationFixture(), ['medication']],
    ['a stopped medication', createMedicationFixture({ stopDate: '2026-12-01' }), []],
  ])('for a record of %s', (_name, entry, expectedCodes) => {
    expect(listCodes([MITRAL_0], { cardiacRecord: [entry] })).toEqual(expectedCodes);
  });

  it.each([
    ['a failed site', [MITRAL_0, ['aortic', 'failed']], {}, 'unanalyzed_site'],
    ['an unanalyzed site', [MITRAL_0, ['aortic', 'not_analyzed']], {}, 'unanalyzed_site'],
    ['an unreadable site', [MITRAL_0, ['aortic', 'unreadable']], {}, 'ungraded_site'],
    [
      'a site of low confidence',
      [MITRAL_0, ['aortic', 0, { confidence: 0.59 }]],
      {},
      'low_confidence',
    ],
    [
      'a louder retake',
      [
        ['mitral', 2, { overrideGrade: 0 }],
        ['mitral', 3],
      ],
      {},
      'louder_retake',
    ],
    ['no mitral site', [['aortic', 0]], {}, 'mitral_not_assessed'],
    ['a puppy with no base site', [MITRAL_0], YOUNG_PUPPY, 'base_not_assessed'],
  ])('make a visit with %s incomplete', (_name, takes, patientFields, code) => {
    expect(assessVisit(takes, patientFields)).toMatchObject({
      grade: 0,
      flags: [{ code }],
      isIncomplete: true,
      isClear: false,
    });
  });

  it('reports a thrill that was entered on an unreadable retake', () => {
    const visit = createExamFixture([MITRAL_0, ['mitral', 'unreadable']]);
    visit.recordings[1].precordialThrill = 'palpable';

    expect(getVisitAssessment(createPatientFixture(), visit, []).flags).toMatchObject([
      { label: 'Thrill at mitral' },
    ]);
  });

  it('lists heart failure first for a large dog at 173 bpm', () => {
    const patientFields = { weightKg: 38, cardiacRecord: [createHeartFailureFixture()] };

    expect(listCodes([['mitral', 0, { heartRateBpm: 173 }]], patientFields)).toEqual([
      'heart_failure',
      'fast_rate',
    ]);
  });

  it('notes that a large dog’s cardiomyopathy often makes no murmur', () => {
    expect(assessVisit([MITRAL_0], { weightKg: 38 }).notes).toMatchObject([
      { code: 'silent_cardiomyopathy' },
    ]);
  });

  it('joins a fast rate and an irregular rhythm in one headline', () => {
    const { flags } = assessVisit([['mitral', 0, { heartRateBpm: 226, rhythm: 'irregular' }]]);

    expect(getFlagHeadline(flags)).toBe('Fast, irregular rhythm');
  });

  it('applies to a recording that has no dog', () => {
    const { recordings, analyses } = createExamFixture([
      ['mitral', 0, { heartRateBpm: 226, confidence: 0.5 }],
    ]);

    expect(getRecordingAssessment(recordings[0], analyses).flags).toMatchObject([
      { code: 'fast_rate' },
      { code: 'low_confidence' },
    ]);
  });
});

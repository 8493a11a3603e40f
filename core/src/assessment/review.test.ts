import { NO_EXAM_FINDINGS } from '../records';
import {
  createAnalysisInputsFixture,
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createPatientFixture,
  createUserFixture,
} from '../testing';
import { getVisitAssessment } from './getVisitAssessment';
import { applyVisitEdit, assessSitesAsSigned, getContentDigest } from './review';
import { decideResult, removeRecording, signVisit } from './visitEdits';

const SIGNED_AT = '2027-01-08T11:00:00.000Z';
const patient = createPatientFixture();

function signAsVet(visit, signedPatient = patient) {
  return signVisit(signedPatient, visit, [], { signer: createUserFixture(), signedAt: SIGNED_AT });
}

function assessVisit(visit, patientFields = {}) {
  return getVisitAssessment({ ...patient, ...patientFields }, visit, []);
}

function createReportText(authorRole) {
  return {
    id: 'owner-summary',
    text: 'Doing well.',
    authorId: 'user-2',
    authorName: 'Sam',
    authorRole,
    writtenAt: SIGNED_AT,
  };
}

function addRetake(visit, take) {
  const { recordings, analyses } = createExamFixture([['mitral', 3], take]);
  return {
    ...visit,
    recordings: [...visit.recordings, recordings[1]],
    analyses: [...visit.analyses, ...analyses.slice(1)],
  };
}

const signedVisit = signAsVet(createExamFixture([['mitral', 3]]));

describe('signVisit', () => {
  it('stores the signer’s name and the signed values', () => {
    expect(signedVisit).toMatchObject({
      status: 'reviewed',
      reviewedBy: 'user-1',
      signature: {
        signerName: 'Dr Anna Lee',
        grade: 3,
        etiology: 'mitral_regurgitation',
        stage: 'B2',
      },
    });
  });

  it('refuses a visit with no grade', () => {
    expect(() => signAsVet(createExamFixture([['mitral', 'unreadable']]))).toThrow(
      'must have a grade',
    );
  });
});

describe('getContentDigest', () => {
  it('gives the value that stored signatures hold', () => {
    expect(getContentDigest(signedVisit)).toBe('11baf2d134a9615f84b64f80');
  });
});

describe('applyVisitEdit', () => {
  const decision = {
    site: 'mitral',
    takeId: 'visit-1-0',
    vetId: 'user-1',
    decidedAt: SIGNED_AT,
    newId: 'by-ear',
  };

  it.each([
    ['the weight', { ...signedVisit, weightKg: 9.1 }],
    ['the date', { ...signedVisit, date: '2027-01-07T09:30:00.000Z' }],
    ['the dog', { ...signedVisit, patientId: 'patient-2' }],
    ['the notes', { ...signedVisit, clinicianNotes: 'Coughs at night' }],
    ['a finding', { ...signedVisit, findings: { ...NO_EXAM_FINDINGS, hasCough: false } }],
    ['the grade', decideResult(signedVisit, { ...decision, changes: { grade: 4 } })],
    ['the stage', decideResult(signedVisit, { ...decision, changes: { stage: 'C' } })],
    ['a graded retake', addRetake(signedVisit, ['mitral', 3])],
    ['a new site', addRetake(signedVisit, ['aortic', 'not_analyzed'])],
    ['a summary by staff', { ...signedVisit, reportTexts: [createReportText('staff')] }],
  ])('needs review after a change of %s', (_name, editedVisit) => {
    expect(applyVisitEdit(signedVisit, editedVisit)).toMatchObject({
      status: 'analyzed',
      reviewedBy: null,
    });
  });

  it.each([
    [
      'playback settings',
      {
        ...signedVisit,
        recordings: [
          { ...signedVisit.recordings[0], gain: 30, filterMode: 'wide', noiseCancel: false },
        ],
      },
    ],
    ['an unanalyzed retake', addRetake(signedVisit, ['mitral', 'not_analyzed'])],
    ['a summary by a vet', { ...signedVisit, reportTexts: [createReportText('vet')] }],
  ])('stays reviewed after a change of %s', (_name, editedVisit) => {
    expect(applyVisitEdit(signedVisit, editedVisit).status).toBe('reviewed');
  });

  it('is reviewed again once a graded retake is discarded', () => {
    const retakenVisit = applyVisitEdit(signedVisit, addRetake(signedVisit, ['mitral', 1]));

    expect(applyVisitEdit(retakenVisit, removeRecording(retakenVisit, 'visit-1-1'))).toEqual(
      signedVisit,
    );
  });
});

describe('a signed visit', () => {
  it('stays reviewed when the birth date moves by a week', () => {
    expect(assessVisit(signedVisit, { birthDate: '2017-03-21' })).toMatchObject({
      status: 'reviewed',
      grade: 3,
      stage: { value: 'B2' },
    });
  });

  it('needs review with a new stage when the age changes from 9 to 1', () => {
    expect(assessVisit(signedVisit, { birthDate: '2025-12-01' })).toMatchObject({
      status: 'analyzed',
      review: null,
      stage: { value: 'indeterminate' },
    });
  });

  it('needs review when heart failure before it is entered', () => {
    expect(
      assessVisit(signedVisit, { cardiacRecord: [createHeartFailureFixture()] }),
    ).toMatchObject({
      status: 'analyzed',
      stage: { value: 'C' },
    });
  });

  it('keeps its stage when a diagnosis is added later', () => {
    const cardiacRecord = [createDiagnosisFixture({ stage: 'B1', date: '2027-01-08' })];

    expect(assessVisit(signedVisit, { cardiacRecord })).toMatchObject({
      status: 'reviewed',
      stage: { label: 'Probable B2' },
    });
  });

  it('needs review when the diagnosis that it relied on is removed', () => {
    const visit = signAsVet(createExamFixture([['mitral', 3]]), {
      ...patient,
      cardiacRecord: [createDiagnosisFixture()],
    });

    expect(assessVisit(visit).status).toBe('analyzed');
  });

  it('keeps a stage that today’s rules would not give', () => {
    const visit = { ...signedVisit, signature: { ...signedVisit.signature, stage: 'B1' } };

    expect(assessVisit(visit)).toMatchObject({
      status: 'reviewed',
      stage: { value: 'B1', reason: 'signed' },
    });
  });
});

describe('a visit that 1.0.0 reviewed', () => {
  const inputs = createAnalysisInputsFixture({ weightKg: 40 });
  const visit = createExamFixture([['mitral', 3, { inputs }]], {
    weightKg: 40,
    status: 'reviewed',
    reviewedBy: 'user-1',
    reviewedAt: SIGNED_AT,
  });

  it('shows the stage that was signed', () => {
    expect(assessVisit(visit)).toMatchObject({
      status: 'reviewed',
      stage: { label: 'Probable B2' },
    });
  });

  it('still carries the caution that today’s rules give', () => {
    expect(assessVisit(visit).stage.explanation).toContain('cardiomyopathy is possible');
  });

  it('stays reviewed although an earlier visit had heart failure', () => {
    const earlierVisit = createExamFixture([], {
      id: 'earlier',
      date: '2026-07-01T12:00:00.000Z',
      heartFailure: 'current_or_past',
    });

    expect(getVisitAssessment(patient, { ...visit, weightKg: 9 }, [earlierVisit])).toMatchObject({
      status: 'reviewed',
      flags: [{ code: 'heart_failure' }],
    });
  });

  it('stays reviewed at stage C although an earlier visit had refractory heart failure', () => {
    const earlierVisit = createExamFixture([], {
      id: 'earlier',
      date: '2026-07-01T12:00:00.000Z',
      heartFailure: 'refractory',
    });
    const analyses = [{ ...visit.analyses[0], acvimStage: 'C' }];
    const stageCVisit = { ...visit, weightKg: 9, heartFailure: 'current_or_past', analyses };

    expect(getVisitAssessment(patient, stageCVisit, [earlierVisit])).toMatchObject({
      status: 'reviewed',
      stage: { value: 'C' },
    });
  });

  it('needs review when the age changes from 9 to 1', () => {
    expect(assessVisit(visit, { birthDate: '2025-12-01' }).status).toBe('analyzed');
  });

  it('keeps the signed grade of a site with a thrill on an unreadable retake', () => {
    const retakenVisit = addRetake(visit, ['mitral', 'unreadable']);
    const [take, retake] = retakenVisit.recordings;
    const recordings = [take, { ...retake, precordialThrill: 'palpable' }];

    expect(assessSitesAsSigned({ ...retakenVisit, recordings })[0].result.grade).toBe(3);
  });

  it('keeps the signed stage through an edit that is not content', () => {
    const editedVisit = applyVisitEdit(visit, {
      ...visit,
      recordings: [{ ...visit.recordings[0], gain: 30 }],
    });

    expect(assessVisit(editedVisit)).toMatchObject({ status: 'reviewed', stage: { value: 'B2' } });
  });
});

describe('a signed visit with a carried-over weight', () => {
  function signWithWeight(weightKg, earlierVisits = []) {
    const visit = createExamFixture([['mitral', 3]], { weightKg, isWeightMeasured: false });
    const signedPatient = { ...patient, weightKg, weighedAt: '2027-01-01T12:00:00.000Z' };
    return signVisit(signedPatient, visit, earlierVisits, {
      signer: createUserFixture(),
      signedAt: SIGNED_AT,
    });
  }

  it.each([
    ['2027-01-09T12:00:00.000Z', 'analyzed'],
    ['2028-01-09T12:00:00.000Z', 'reviewed'],
  ])('of 19 kg, with 21 kg typed in the profile at %s, is %s', (weighedAt, expectedStatus) => {
    expect(assessVisit(signWithWeight(19), { weightKg: 21, weighedAt }).status).toBe(
      expectedStatus,
    );
  });

  it('does not fall back to a puppy weight when the profile weight is typed again', () => {
    const puppyVisit = createExamFixture([], {
      id: 'puppy',
      date: '2017-06-01T12:00:00.000Z',
      weightKg: 6,
      isWeightMeasured: true,
    });
    const editedPatient = { ...patient, weightKg: 31, weighedAt: '2027-01-20T12:00:00.000Z' };

    expect(
      getVisitAssessment(editedPatient, signWithWeight(30, [puppyVisit]), [puppyVisit]),
    ).toMatchObject({ status: 'reviewed', stage: { reason: 'large_dog' } });
  });
});

import { getPatientAssessment, getVisitAssessment } from '@thrum/core/assessment';
import { NO_EXAM_FINDINGS } from '@thrum/core/records';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createReportFixture,
  createUserFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { insertSyncedRecords, openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { RecordingLimitError, VisitChangedError } from '../errors';
import { pendingChanges } from '../schema';

const NEW_RECORDING = {
  patientId: 'patient-1',
  fields: createRecordingFixture(),
  wavBytes: Uint8Array.of(1, 2),
};
const REVIEW = { status: 'reviewed', reviewedBy: 'user-1', reviewedAt: '2027-01-08T10:00:00.000Z' };
const SIGNER = createUserFixture();
const DAY_OF_FIXTURES = '2027-01-08T09:45:00.000Z';
const DAY_BEFORE_FIXTURES = '2027-01-07T09:30:00.000Z';

async function createRepository(visits = [createVisitFixture()], options = {}) {
  const database = await openTestDatabase({ getNow: () => new Date(DAY_OF_FIXTURES), ...options });
  await insertSyncedRecords(database, { patients: [createPatientFixture()], visits });
  return {
    database,
    repository: database.repositories.visits,
    patients: database.repositories.patients,
  };
}

function getAssessment(visit) {
  return getVisitAssessment(createPatientFixture(), visit, []);
}

function addAnalysis(analysis) {
  return (visit) => ({ ...visit, analyses: [...visit.analyses, analysis] });
}

describe('saveRecording', () => {
  it('creates a draft visit with the weight of the patient', async () => {
    const { database, repository } = await createRepository([]);

    const recording = await repository.saveRecording(NEW_RECORDING);

    expect(await repository.listVisits('patient-1')).toMatchObject([
      { status: 'draft', weightKg: 9, isWeightMeasured: false, recordings: [recording] },
    ]);
    expect(await database.files.readBytes(recording.filePath)).toEqual(NEW_RECORDING.wavBytes);
  });

  it('carries over the last measured weight', async () => {
    const { repository } = await createRepository([
      createVisitFixture({ weightKg: 11, isWeightMeasured: true }),
    ]);

    const { visitId } = await repository.saveRecording(NEW_RECORDING);

    expect((await repository.getVisit(visitId)).weightKg).toBe(11);
  });

  it('starts a new visit when visitId is of an earlier day', async () => {
    const oldVisit = createVisitFixture({ ...REVIEW, date: DAY_BEFORE_FIXTURES });
    const { repository } = await createRepository([oldVisit]);

    const recording = await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    expect(await repository.listVisits('patient-1')).toMatchObject([
      { date: DAY_OF_FIXTURES, recordings: [recording] },
      oldVisit,
    ]);
  });

  it('keeps an exam that runs past midnight in one visit', async () => {
    const date = new Date(2027, 0, 7, 23, 58).toISOString();
    const { repository } = await createRepository([createVisitFixture({ date })], {
      getNow: () => new Date(2027, 0, 8, 0, 2),
    });

    const recording = await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    expect(recording.visitId).toBe('visit-1');
  });

  it('dates a new visit at recordedAt', async () => {
    const { repository } = await createRepository([]);

    await repository.saveRecording({ ...NEW_RECORDING, recordedAt: DAY_BEFORE_FIXTURES });

    expect(await repository.listVisits('patient-1')).toMatchObject([{ date: DAY_BEFORE_FIXTURES }]);
  });

  it('refuses a 201st recording with RecordingLimitError and leaves no file', async () => {
    const recordings = Array.from({ length: 200 }, (_value, index) =>
      createRecordingFixture({ id: `recording-${index}` }),
    );
    const { database, repository } = await createRepository([createVisitFixture({ recordings })]);

    const savePromise = repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    await expect(savePromise).rejects.toThrow(RecordingLimitError);
    expect(await database.files.listFiles('audio')).toEqual([]);
  });

  it('returns a reviewed visit to analyzed when a site is added', async () => {
    const { repository } = await createRepository([createVisitFixture(REVIEW)]);

    const fields = createRecordingFixture({ site: 'aortic' });
    await repository.saveRecording({ ...NEW_RECORDING, fields, visitId: 'visit-1' });

    expect(await repository.getVisit('visit-1')).toMatchObject({
      status: 'analyzed',
      reviewedBy: null,
    });
  });

  it('starts a new visit when visitId was deleted during the capture', async () => {
    const { repository } = await createRepository();
    await repository.deleteVisit('visit-1');

    const recording = await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    expect(recording.visitId).not.toBe('visit-1');
  });

  it('orders a retake last on a phone whose clock is a day behind', async () => {
    const { repository } = await createRepository(undefined, {
      getNow: () => new Date(DAY_BEFORE_FIXTURES),
    });
    const retake = await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });
    const analysis = createAnalysisFixture({
      id: 'analysis-2',
      recordingId: retake.id,
      levineGrade: 1,
    });

    const visit = await repository.updateVisit('visit-1', addAnalysis(analysis));

    expect(getAssessment(visit).grade).toBe(1);
  });
});

describe('updateVisit', () => {
  it('orders an added analysis last although its createdAt is a day behind', async () => {
    const { repository } = await createRepository();
    const analysis = createAnalysisFixture({
      id: 'analysis-0',
      levineGrade: 1,
      createdAt: DAY_BEFORE_FIXTURES,
    });

    const visit = await repository.updateVisit('visit-1', addAnalysis(analysis));

    expect(getAssessment(visit).grade).toBe(1);
  });

  it('returns an edited reviewed visit to analyzed', async () => {
    const { repository } = await createRepository([createVisitFixture(REVIEW)]);

    const editedVisit = await repository.updateVisit('visit-1', (visit) => ({
      ...visit,
      clinicianNotes: 'Cough',
    }));

    expect(editedVisit).toMatchObject({ status: 'analyzed', reviewedBy: null, reviewedAt: null });
  });

  it.each(['pending', 'failed'])('keeps a %s analysis out of review and sync', async (status) => {
    const { database, repository } = await createRepository([createVisitFixture(REVIEW)]);

    const visit = await repository.updateVisit(
      'visit-1',
      addAnalysis(createUngradedAnalysisFixture({ id: 'analysis-2', status })),
    );

    expect(visit).toMatchObject({ ...REVIEW, analyses: [{ status: 'done' }, { status }] });
    expect(await database.connection.runQuery((orm) => orm.select().from(pendingChanges))).toEqual(
      [],
    );
  });

  it('replaces a pending analysis with its outcome', async () => {
    const analyses = [createUngradedAnalysisFixture({ status: 'pending' })];
    const { repository } = await createRepository([
      createVisitFixture({ status: 'draft', analyses }),
    ]);

    const editedVisit = await repository.updateVisit('visit-1', (visit) => ({
      ...visit,
      analyses: [createAnalysisFixture()],
    }));

    expect(editedVisit).toEqual(createVisitFixture());
  });

  it('keeps a review when only the playback gain changes', async () => {
    const { repository } = await createRepository([createVisitFixture(REVIEW)]);

    const editedVisit = await repository.updateVisit('visit-1', (visit) => ({
      ...visit,
      recordings: [createRecordingFixture({ gain: 30 })],
    }));

    expect(editedVisit).toMatchObject(REVIEW);
  });

  it('does not copy the weight to the patient', async () => {
    const { repository, patients } = await createRepository();

    await repository.updateVisit('visit-1', (visit) => ({ ...visit, weightKg: 12 }));

    expect(await patients.getPatient('patient-1')).toEqual(createPatientFixture());
  });
});

describe('createVisit', () => {
  it('stores a visit that has findings and no recording', async () => {
    const { repository } = await createRepository([]);
    const findings = { ...NO_EXAM_FINDINGS, hasCough: true };

    await repository.createVisit('patient-1', (visit) => ({ ...visit, findings }));

    expect(await repository.listVisits('patient-1')).toMatchObject([
      { date: DAY_OF_FIXTURES, status: 'draft', findings, recordings: [] },
    ]);
  });
});

describe('reviewVisit', () => {
  const recheck = { dueDate: '2027-07-08', plan: 'Repeat echo', isAwaitingImaging: false };

  it('stores the signer and the signed values', async () => {
    const { repository } = await createRepository();

    await repository.reviewVisit(createVisitFixture(), { signer: SIGNER });

    expect(await repository.getVisit('visit-1')).toMatchObject({
      status: 'reviewed',
      reviewedBy: 'user-1',
      signature: { signerName: 'Dr Anna Lee', grade: 3, stage: 'B2' },
    });
  });

  it('adds the recheck to the cardiac record', async () => {
    const { repository, patients } = await createRepository();

    await repository.reviewVisit(createVisitFixture(), { signer: SIGNER, recheck });

    expect((await patients.getPatient('patient-1')).cardiacRecord).toMatchObject([
      { kind: 'recheck', authorId: 'user-1', ...recheck },
    ]);
  });

  it('stores no signature when the recheck is invalid', async () => {
    const { repository } = await createRepository();
    const review = { signer: SIGNER, recheck: { ...recheck, dueDate: 'soon' } };

    await expect(repository.reviewVisit(createVisitFixture(), review)).rejects.toThrow('dueDate');
    expect(await repository.getVisit('visit-1')).toEqual(createVisitFixture());
  });

  it('refuses when the stored content differs from the displayed content', async () => {
    const { repository } = await createRepository([
      createVisitFixture({ clinicianNotes: 'Collapsed' }),
    ]);

    await expect(repository.reviewVisit(createVisitFixture(), { signer: SIGNER })).rejects.toThrow(
      VisitChangedError,
    );
  });

  it('refuses when a change to the dog has changed the displayed stage', async () => {
    const { repository, patients } = await createRepository();
    const displayedAssessment = getAssessment(createVisitFixture());
    await patients.updatePatient('patient-1', { birthDate: '2025-12-01' });

    await expect(
      repository.reviewVisit(createVisitFixture(), { signer: SIGNER, displayedAssessment }),
    ).rejects.toThrow(VisitChangedError);
  });
});

describe('moveVisit', () => {
  async function createTwoPatients(visit) {
    const context = await createRepository([visit]);
    await insertSyncedRecords(context.database, {
      patients: [createPatientFixture({ id: 'patient-2', weightKg: 30 })],
    });
    return context;
  }

  it('moves the heart failure with the visit, and removes the review', async () => {
    const visit = createVisitFixture({ ...REVIEW, heartFailure: 'refractory' });
    const { repository, patients } = await createTwoPatients(visit);

    await repository.moveVisit('visit-1', 'patient-2');

    expect(await repository.listVisits('patient-2')).toMatchObject([
      { status: 'analyzed', heartFailure: 'refractory' },
    ]);
    expect(await patients.getPatient('patient-1')).toEqual(createPatientFixture());
  });

  it('removes the recheck that the review set from the first dog', async () => {
    const { repository, patients } = await createTwoPatients(createVisitFixture());
    const recheck = { dueDate: '2027-07-08', plan: '', isAwaitingImaging: true };
    await repository.reviewVisit(createVisitFixture(), { signer: SIGNER, recheck });

    await repository.moveVisit('visit-1', 'patient-2');

    expect((await patients.getPatient('patient-1')).cardiacRecord).toEqual([]);
  });

  it.each([
    [false, 30],
    [true, 9],
  ])('gives a visit with isWeightMeasured %s the weight %d', async (isWeightMeasured, weightKg) => {
    const { repository } = await createTwoPatients(createVisitFixture({ isWeightMeasured }));

    expect(await repository.moveVisit('visit-1', 'patient-2')).toMatchObject({ weightKg });
  });

  it('reports a change of both patients', async () => {
    const { database, repository } = await createTwoPatients(createVisitFixture());
    const changes = [];
    database.subscribe((change) => changes.push(change));

    await repository.moveVisit('visit-1', 'patient-2');

    expect(changes).toMatchObject([{ patientIds: new Set(['patient-1', 'patient-2']) }]);
  });
});

describe('deleteVisit', () => {
  it('keeps the heart failure that was entered on the visit', async () => {
    const { repository, patients } = await createRepository([
      createVisitFixture({ heartFailure: 'current_or_past' }),
    ]);

    await repository.deleteVisit('visit-1');

    const { history } = getPatientAssessment(
      await patients.getPatient('patient-1'),
      [],
      '2027-02-01',
    );
    expect(history.heartFailure.status).toBe('current_or_past');
  });
});

describe('deleteRecording', () => {
  it('keeps the visit, as a draft without analyses', async () => {
    const { repository } = await createRepository();

    await repository.deleteRecording('visit-1', 'recording-1');

    expect(await repository.listVisits('patient-1')).toMatchObject([
      { status: 'draft', recordings: [], analyses: [] },
    ]);
  });

  it('deletes the audio and its shared copy', async () => {
    const { database, repository } = await createRepository();
    await database.files.writeBytes('audio/recording-1.wav', Uint8Array.of(1));
    await database.files.writeBytes('temporary/shared/Rex-mitral.wav', Uint8Array.of(1));

    await repository.deleteRecording('visit-1', 'recording-1');

    expect(await database.files.listFiles('audio')).toEqual([]);
    expect(await database.files.listFiles('temporary')).toEqual([]);
  });
});

describe('discardRecording', () => {
  it('removes a visit that held nothing else', async () => {
    const { repository } = await createRepository([]);
    const { id, visitId } = await repository.saveRecording(NEW_RECORDING);

    await repository.discardRecording(visitId, id);

    expect(await repository.listVisits('patient-1')).toEqual([]);
  });

  it.each([
    ['notes', { clinicianNotes: 'Cough' }],
    ['a finding', { findings: { ...NO_EXAM_FINDINGS, hasGallop: false } }],
    ['a thrill', { recordings: [createRecordingFixture({ precordialThrill: 'palpable' })] }],
    ['heart failure', { heartFailure: 'refractory' }],
    ['a measured weight', { isWeightMeasured: true }],
    ['a decision', { analyses: [createAnalysisFixture({ overrideGrade: 0 })] }],
    ['a review', REVIEW],
  ])('keeps a visit that has %s', async (_name, fields) => {
    const { repository } = await createRepository([createVisitFixture(fields)]);

    await repository.discardRecording('visit-1', 'recording-1');

    expect(await repository.listVisits('patient-1')).toMatchObject([{ recordings: [] }]);
  });

  it('keeps a visit that has a report', async () => {
    const { database, repository } = await createRepository();
    await database.repositories.reports.saveReport(createReportFixture());

    await repository.discardRecording('visit-1', 'recording-1');

    expect(await database.repositories.reports.listReports('visit-1')).toHaveLength(1);
  });

  it('keeps the review when a retake is discarded', async () => {
    const { repository } = await createRepository([createVisitFixture(REVIEW)]);
    const retake = await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    expect(await repository.discardRecording('visit-1', retake.id)).toMatchObject(REVIEW);
  });
});

import { getVisitResult } from '@thrum/core/clinical';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { insertSyncedRecords, openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { VisitChangedError } from '../errors';
import { pendingChanges } from '../schema';

const NEW_RECORDING = {
  patientId: 'patient-1',
  fields: createRecordingFixture(),
  wavBytes: Uint8Array.of(1, 2),
};
const REVIEW = { status: 'reviewed', reviewedBy: 'user-1', reviewedAt: '2027-01-08T10:00:00.000Z' };
const DAY_BEFORE_FIXTURES = '2027-01-07T09:30:00.000Z';

async function createRepository(visits = [createVisitFixture()], options = {}) {
  const database = await openTestDatabase(options);
  await insertSyncedRecords(database, { patients: [createPatientFixture()], visits });
  return { database, repository: database.repositories.visits };
}

function addAnalysis(analysis) {
  return (visit) => ({ ...visit, analyses: [...visit.analyses, analysis] });
}

describe('saveRecording', () => {
  it('creates a draft visit with the weight of the patient', async () => {
    const { database, repository } = await createRepository([]);

    const recording = await repository.saveRecording(NEW_RECORDING);

    expect(await repository.listVisits('patient-1')).toMatchObject([
      { status: 'draft', weightKg: 9, recordings: [recording] },
    ]);
    expect(await database.files.readBytes(recording.filePath)).toEqual(NEW_RECORDING.wavBytes);
  });

  it('fills in heartFailure after a reviewed stage C', async () => {
    const analyses = [createAnalysisFixture({ acvimStage: 'C' })];
    const { repository } = await createRepository([createVisitFixture({ ...REVIEW, analyses })]);

    const { visitId } = await repository.saveRecording(NEW_RECORDING);

    expect((await repository.getVisit(visitId)).heartFailure).toBe('current_or_past');
  });

  it('returns a reviewed visit to analyzed', async () => {
    const { repository } = await createRepository([createVisitFixture(REVIEW)]);

    await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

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

    expect(getVisitResult(visit).grade).toBe(1);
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

    expect(getVisitResult(visit).grade).toBe(1);
  });

  it('returns an edited reviewed visit to analyzed', async () => {
    const { repository } = await createRepository([createVisitFixture(REVIEW)]);

    const edited = await repository.updateVisit('visit-1', (visit) => ({
      ...visit,
      clinicianNotes: 'Cough',
    }));

    expect(edited).toMatchObject({ status: 'analyzed', reviewedBy: null, reviewedAt: null });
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

    const edited = await repository.updateVisit('visit-1', (visit) => ({
      ...visit,
      analyses: [createAnalysisFixture()],
    }));

    expect(edited).toEqual(createVisitFixture());
  });

  it.each([
    ['newest', 12],
    ['oldest', 9],
  ])(
    'leaves the patient, after a weight edit on the %s visit, at %d kg',
    async (visitId, expectedWeightKg) => {
      const { database, repository } = await createRepository([
        createVisitFixture({ id: 'newest' }),
        createVisitFixture({ id: 'oldest', date: DAY_BEFORE_FIXTURES }),
      ]);

      await repository.updateVisit(visitId, (visit) => ({ ...visit, weightKg: 12 }));

      const patient = await database.repositories.patients.getPatient('patient-1');
      expect(patient.weightKg).toBe(expectedWeightKg);
    },
  );
});

describe('reviewVisit', () => {
  it('stores the reviewer', async () => {
    const { repository } = await createRepository();

    await repository.reviewVisit(createVisitFixture(), 'user-1');

    expect(await repository.getVisit('visit-1')).toMatchObject({
      status: 'reviewed',
      reviewedBy: 'user-1',
    });
  });

  it('refuses when the stored content differs from the displayed content', async () => {
    const { repository } = await createRepository([
      createVisitFixture({ clinicianNotes: 'Collapsed' }),
    ]);

    await expect(repository.reviewVisit(createVisitFixture(), 'user-1')).rejects.toThrow(
      VisitChangedError,
    );
  });
});

describe('deleteRecording', () => {
  it('removes a visit that held nothing else, and the audio', async () => {
    const { database, repository } = await createRepository([]);
    const { id, visitId } = await repository.saveRecording(NEW_RECORDING);

    await repository.deleteRecording(visitId, id);

    expect(await repository.listVisits('patient-1')).toEqual([]);
    expect(await database.files.listFiles('audio')).toEqual([]);
  });

  it('keeps a visit that has notes, as a draft without analyses', async () => {
    const { repository } = await createRepository([
      createVisitFixture({ clinicianNotes: 'Cough' }),
    ]);

    const visit = await repository.deleteRecording('visit-1', 'recording-1');

    expect(visit).toMatchObject({ status: 'draft', recordings: [], analyses: [] });
  });
});

describe('listFailedAnalyses', () => {
  const failedVisit = createVisitFixture({
    status: 'draft',
    analyses: [createUngradedAnalysisFixture({ status: 'failed' })],
  });

  it('returns a failed analysis', async () => {
    const { repository } = await createRepository([failedVisit]);

    expect(await repository.listFailedAnalyses()).toEqual([
      { visitId: 'visit-1', recordingId: 'recording-1', analysisId: 'analysis-1' },
    ]);
  });

  it('omits one that a newer analysis follows', async () => {
    const { repository } = await createRepository([failedVisit]);

    await repository.updateVisit(
      'visit-1',
      addAnalysis(createAnalysisFixture({ id: 'analysis-2' })),
    );

    expect(await repository.listFailedAnalyses()).toEqual([]);
  });
});

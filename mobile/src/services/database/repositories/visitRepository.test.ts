import { getPatientAssessment, getVisitAssessment } from '@thrum/core/assessment';
import { NO_EXAM_FINDINGS } from '@thrum/core/records';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createUserFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import {
  DAY_OF_FIXTURES,
  insertSyncedRecords,
  openVisitRepository,
} from '../../../../../dev/src/testing/testDatabase';
import { VisitChangedError } from '../errors';
import { pendingChanges } from '../schema';

const REVIEW = { status: 'reviewed', reviewedBy: 'user-1', reviewedAt: '2027-01-08T10:00:00.000Z' };
const SIGNER = createUserFixture();
const DAY_BEFORE_FIXTURES = '2027-01-07T09:30:00.000Z';

function getAssessment(visit) {
  return getVisitAssessment(createPatientFixture(), visit, []);
}

function addAnalysis(analysis) {
  return (visit) => ({ ...visit, analyses: [...visit.analyses, analysis] });
}

describe('updateVisit', () => {
  it('orders an added analysis last although its createdAt is a day behind', async () => {
    const { repository } = await openVisitRepository();
    const analysis = createAnalysisFixture({
      id: 'analysis-0',
      levineGrade: 1,
      createdAt: DAY_BEFORE_FIXTURES,
    });

    const visit = await repository.updateVisit('visit-1', addAnalysis(analysis));

    expect(getAssessment(visit).grade).toBe(1);
  });

  it('returns an edited reviewed visit to analyzed', async () => {
    const { repository } = await openVisitRepository([createVisitFixture(REVIEW)]);

    const editedVisit = await repository.updateVisit('visit-1', (visit) => ({
      ...visit,
      clinicianNotes: 'Cough',
    }));

    expect(editedVisit).toMatchObject({ status: 'analyzed', reviewedBy: null, reviewedAt: null });
  });

  it.each(['pending', 'failed'])('keeps a %s analysis out of review and sync', async (status) => {
    const { database, repository } = await openVisitRepository([createVisitFixture(REVIEW)]);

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
    const { repository } = await openVisitRepository([
      createVisitFixture({ status: 'draft', analyses }),
    ]);

    const editedVisit = await repository.updateVisit('visit-1', (visit) => ({
      ...visit,
      analyses: [createAnalysisFixture()],
    }));

    expect(editedVisit).toEqual(createVisitFixture());
  });

  it('keeps a review when only the playback gain changes', async () => {
    const { repository } = await openVisitRepository([createVisitFixture(REVIEW)]);

    const editedVisit = await repository.updateVisit('visit-1', (visit) => ({
      ...visit,
      recordings: [createRecordingFixture({ gain: 30 })],
    }));

    expect(editedVisit).toMatchObject(REVIEW);
  });

  it('does not copy the weight to the patient', async () => {
    const { repository, patients } = await openVisitRepository();

    await repository.updateVisit('visit-1', (visit) => ({ ...visit, weightKg: 12 }));

    expect(await patients.getPatient('patient-1')).toEqual(createPatientFixture());
  });
});

describe('createVisit', () => {
  it('stores a visit that has findings and no recording', async () => {
    const { repository } = await openVisitRepository([]);
    const findings = { ...NO_EXAM_FINDINGS, hasCough: true };

    await repository.createVisit('patient-1', (visit) => ({ ...visit, findings }));

    expect(await repository.listVisits('patient-1')).toMatchObject([
      { date: DAY_OF_FIXTURES, status: 'draft', findings, recordings: [] },
    ]);
  });

  it('stores the offset of the phone’s time zone', async () => {
    vi.stubEnv('TZ', 'Pacific/Honolulu');
    onTestFinished(() => void vi.unstubAllEnvs());
    const { repository } = await openVisitRepository([]);

    const visit = await repository.createVisit('patient-1', (emptyVisit) => emptyVisit);

    expect(visit.utcOffsetMinutes).toBe(-600);
  });
});

describe('reviewVisit', () => {
  const recheck = { dueDate: '2027-07-08', plan: 'Repeat echo', isAwaitingImaging: false };

  it('stores the signer and the signed values', async () => {
    const { repository } = await openVisitRepository();

    await repository.reviewVisit(createVisitFixture(), { signer: SIGNER });

    expect(await repository.getVisit('visit-1')).toMatchObject({
      status: 'reviewed',
      reviewedBy: 'user-1',
      signature: { signerName: 'Dr Anna Lee', grade: 3, stage: 'B2' },
    });
  });

  it('adds the recheck to the cardiac record', async () => {
    const { repository, patients } = await openVisitRepository();

    await repository.reviewVisit(createVisitFixture(), { signer: SIGNER, recheck });

    expect((await patients.getPatient('patient-1')).cardiacRecord).toMatchObject([
      { kind: 'recheck', authorId: 'user-1', ...recheck },
    ]);
  });

  it('stores no signature when the recheck is invalid', async () => {
    const { repository } = await openVisitRepository();
    const review = { signer: SIGNER, recheck: { ...recheck, dueDate: 'soon' } };

    await expect(repository.reviewVisit(createVisitFixture(), review)).rejects.toThrow('dueDate');
    expect(await repository.getVisit('visit-1')).toEqual(createVisitFixture());
  });

  it('refuses when the stored content differs from the displayed content', async () => {
    const { repository } = await openVisitRepository([
      createVisitFixture({ clinicianNotes: 'Collapsed' }),
    ]);

    await expect(repository.reviewVisit(createVisitFixture(), { signer: SIGNER })).rejects.toThrow(
      VisitChangedError,
    );
  });

  it('refuses when a change to the dog has changed the displayed stage', async () => {
    const { repository, patients } = await openVisitRepository();
    const displayedAssessment = getAssessment(createVisitFixture());
    await patients.updatePatient('patient-1', { birthDate: '2025-12-01' });

    await expect(
      repository.reviewVisit(createVisitFixture(), { signer: SIGNER, displayedAssessment }),
    ).rejects.toThrow(VisitChangedError);
  });
});

describe('moveVisit', () => {
  async function createTwoPatients(visit) {
    const context = await openVisitRepository([visit]);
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
    const { repository, patients } = await openVisitRepository([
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

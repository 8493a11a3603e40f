import { getVisitAssessment } from '@thrum/core/assessment';
import { NO_EXAM_FINDINGS } from '@thrum/core/records';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createReportFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { DAY_OF_FIXTURES, openVisitRepository } from '../../../../../dev/src/testing/testDatabase';
import { RecordingLimitError } from '../errors';

const NEW_RECORDING = {
  patientId: 'patient-1',
  fields: createRecordingFixture(),
  wavBytes: Uint8Array.of(1, 2),
};
const REVIEW = { status: 'reviewed', reviewedBy: 'user-1', reviewedAt: '2027-01-08T10:00:00.000Z' };
const DAY_BEFORE_FIXTURES = '2027-01-07T09:30:00.000Z';

function getAssessment(visit) {
  return getVisitAssessment(createPatientFixture(), visit, []);
}

function addAnalysis(analysis) {
  return (visit) => ({ ...visit, analyses: [...visit.analyses, analysis] });
}

describe('saveRecording', () => {
  it('creates a draft visit with the weight of the patient', async () => {
    const { database, repository } = await openVisitRepository([]);

    const recording = await repository.saveRecording(NEW_RECORDING);

    expect(await repository.listVisits('patient-1')).toMatchObject([
      { status: 'draft', weightKg: 9, isWeightMeasured: false, recordings: [recording] },
    ]);
    expect(await database.files.readBytes(recording.filePath)).toEqual(NEW_RECORDING.wavBytes);
  });

  it('carries over the last measured weight', async () => {
    const { repository } = await openVisitRepository([
      createVisitFixture({ weightKg: 11, isWeightMeasured: true }),
    ]);

    const { visitId } = await repository.saveRecording(NEW_RECORDING);

    expect((await repository.getVisit(visitId)).weightKg).toBe(11);
  });

  it('starts a new visit when visitId is of an earlier day', async () => {
    const oldVisit = createVisitFixture({ ...REVIEW, date: DAY_BEFORE_FIXTURES });
    const { repository } = await openVisitRepository([oldVisit]);

    const recording = await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    expect(await repository.listVisits('patient-1')).toMatchObject([
      { date: DAY_OF_FIXTURES, recordings: [recording] },
      oldVisit,
    ]);
  });

  it('keeps an exam that runs past midnight in one visit', async () => {
    const date = new Date(2027, 0, 7, 23, 58).toISOString();
    const { repository } = await openVisitRepository([createVisitFixture({ date })], {
      getNow: () => new Date(2027, 0, 8, 0, 2),
    });

    const recording = await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    expect(recording.visitId).toBe('visit-1');
  });

  it('dates a new visit at recordedAt', async () => {
    const { repository } = await openVisitRepository([]);

    await repository.saveRecording({ ...NEW_RECORDING, recordedAt: DAY_BEFORE_FIXTURES });

    expect(await repository.listVisits('patient-1')).toMatchObject([{ date: DAY_BEFORE_FIXTURES }]);
  });

  it('refuses a 201st recording with RecordingLimitError and leaves no file', async () => {
    const recordings = Array.from({ length: 200 }, (_value, index) =>
      createRecordingFixture({ id: `recording-${index}` }),
    );
    const { database, repository } = await openVisitRepository([
      createVisitFixture({ recordings }),
    ]);

    const savePromise = repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    await expect(savePromise).rejects.toThrow(RecordingLimitError);
    expect(await database.files.listFiles('audio')).toEqual([]);
  });

  it('returns a reviewed visit to analyzed when a site is added', async () => {
    const { repository } = await openVisitRepository([createVisitFixture(REVIEW)]);

    const fields = createRecordingFixture({ site: 'aortic' });
    await repository.saveRecording({ ...NEW_RECORDING, fields, visitId: 'visit-1' });

    expect(await repository.getVisit('visit-1')).toMatchObject({
      status: 'analyzed',
      reviewedBy: null,
    });
  });

  it('starts a new visit when visitId was deleted during the capture', async () => {
    const { repository } = await openVisitRepository();
    await repository.deleteVisit('visit-1');

    const recording = await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    expect(recording.visitId).not.toBe('visit-1');
  });

  it('orders a retake last on a phone whose clock is a day behind', async () => {
    const { repository } = await openVisitRepository(undefined, {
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

describe('deleteRecording', () => {
  it('keeps the visit, as a draft without analyses', async () => {
    const { repository } = await openVisitRepository();

    await repository.deleteRecording('visit-1', 'recording-1');

    expect(await repository.listVisits('patient-1')).toMatchObject([
      { status: 'draft', recordings: [], analyses: [] },
    ]);
  });

  it('deletes the audio and its shared copy', async () => {
    const { database, repository } = await openVisitRepository();
    await database.files.writeBytes('audio/recording-1.wav', Uint8Array.of(1));
    await database.files.writeBytes('temporary/shared/Rex-mitral.wav', Uint8Array.of(1));

    await repository.deleteRecording('visit-1', 'recording-1');

    expect(await database.files.listFiles('audio')).toEqual([]);
    expect(await database.files.listFiles('temporary')).toEqual([]);
  });
});

describe('discardRecording', () => {
  it('removes a visit that held nothing else', async () => {
    const { repository } = await openVisitRepository([]);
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
    const { repository } = await openVisitRepository([createVisitFixture(fields)]);

    await repository.discardRecording('visit-1', 'recording-1');

    expect(await repository.listVisits('patient-1')).toMatchObject([{ recordings: [] }]);
  });

  it('keeps a visit that has a report', async () => {
    const { database, repository } = await openVisitRepository();
    await database.repositories.reports.saveReport(createReportFixture());

    await repository.discardRecording('visit-1', 'recording-1');

    expect(await database.repositories.reports.listReports('visit-1')).toHaveLength(1);
  });

  it('keeps the review when a retake is discarded', async () => {
    const { repository } = await openVisitRepository([createVisitFixture(REVIEW)]);
    const retake = await repository.saveRecording({ ...NEW_RECORDING, visitId: 'visit-1' });

    expect(await repository.discardRecording('visit-1', retake.id)).toMatchObject(REVIEW);
  });
});

import {
  createAnalysisFixture,
  createUngradedAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { LibsqlDatabases } from '../../../../../dev/src/standIns/LibsqlDatabases';
import { insertSyncedRecords, openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { RecordNotFoundError } from '../errors';
import { audioFiles, pendingChanges } from '../schema';

const RECORDED_AT = '2027-01-08T09:40:00.000Z';

let driver, database, repository, recording;

beforeEach(async () => {
  driver = await new LibsqlDatabases().openDatabase('user-1');
  database = await openTestDatabase({ driver });
  await insertSyncedRecords(database, { patients: [createPatientFixture()] });
  repository = database.repositories.unassignedRecordings;
  recording = await repository.saveRecording({
    fields: createRecordingFixture(),
    wavBytes: Uint8Array.of(1, 2),
    recordedAt: RECORDED_AT,
  });
});

async function restartApp(options) {
  await database.close();
  return (await openTestDatabase({ driver, files: database.files, ...options })).repositories;
}

function assignRecording(fields) {
  return repository.assignRecording({
    recordingId: recording.id,
    patientId: 'patient-1',
    ...fields,
  });
}

describe('an unassigned recording', () => {
  it('is not queued for the server', async () => {
    expect(await database.connection.runQuery((orm) => orm.$count(pendingChanges))).toBe(0);
  });

  it('survives a restart with its audio', async () => {
    const { unassignedRecordings } = await restartApp();

    expect(await unassignedRecordings.listRecordings()).toEqual([
      { recording, analysis: null, isRecovered: false },
    ]);
    expect(await database.files.hasFile(recording.filePath)).toBe(true);
  });

  it('has a failed analysis after a restart during the request', async () => {
    await database.repositories.analyses.saveAnalysis(
      createUngradedAnalysisFixture({ recordingId: recording.id, status: 'pending' }),
    );

    const { analyses } = await restartApp();

    expect(await analyses.listFailedRecordingIds()).toEqual([recording.id]);
  });

  it('is discarded with its audio', async () => {
    await repository.discardRecording(recording.id);

    expect(await repository.listRecordings()).toEqual([]);
    expect(await database.files.listFiles('audio')).toEqual([]);
  });
});

describe('assignRecording', () => {
  it('creates a visit at the time of the recording, with its analysis', async () => {
    const { analyses, visits } = database.repositories;
    const analysis = createAnalysisFixture({ recordingId: recording.id });
    await analyses.saveAnalysis(analysis);

    await assignRecording();

    expect(await visits.listVisits('patient-1')).toMatchObject([
      {
        date: RECORDED_AT,
        status: 'analyzed',
        recordings: [{ id: recording.id }],
        analyses: [analysis],
      },
    ]);
    expect(await repository.listRecordings()).toEqual([]);
  });

  it('adds the recording to a visit of the same day, at the given site', async () => {
    await insertSyncedRecords(database, { visits: [createVisitFixture()] });

    expect(await assignRecording({ visitId: 'visit-1', site: 'aortic' })).toMatchObject({
      visitId: 'visit-1',
      site: 'aortic',
    });
  });

  it('sets the recording aside when the visit’s own take is chosen', async () => {
    const visit = createVisitFixture();
    await insertSyncedRecords(database, { visits: [visit] });
    const takeChoice = { takeId: visit.recordings[0].id, vetId: null };

    await assignRecording({ visitId: visit.id, takeChoice });

    expect(await database.repositories.visits.listVisits('patient-1')).toMatchObject([
      { recordings: [{ isSetAside: false }, { id: recording.id, isSetAside: true }] },
    ]);
  });

  it('saves nothing when the chosen take was deleted meanwhile', async () => {
    const takeChoice = { takeId: 'deleted', vetId: null };

    await expect(assignRecording({ takeChoice })).rejects.toThrow('takeId deleted');

    expect(await repository.listRecordings()).toHaveLength(1);
    expect(await database.repositories.visits.listVisits('patient-1')).toEqual([]);
  });

  it('queues the audio for upload', async () => {
    await assignRecording();

    expect(
      await database.connection.runQuery((orm) => orm.select().from(audioFiles)),
    ).toMatchObject([{ recordingId: recording.id, isUnsent: true }]);
  });

  it('keeps the recording when the dog was deleted meanwhile', async () => {
    await expect(assignRecording({ patientId: 'deleted' })).rejects.toThrow(RecordNotFoundError);

    expect(await repository.listRecordings()).toHaveLength(1);
    expect(await database.files.hasFile(recording.filePath)).toBe(true);
  });
});

import {
  createPatientFixture,
  createRecordingFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { KeyValueFileStore } from '../../../../../dev/src/standIns/KeyValueFileStore';
import { insertSyncedRecords, openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { markAudioUnsent } from '../tables/dependentFiles';
import { MAX_AUDIO_BYTE_COUNT } from './audioEviction';

/** Two files reach the limit. */
class LargeFileStore extends KeyValueFileStore {
  async getDirectoryByteCount(directoryPath) {
    return ((await this.listFiles(directoryPath)).length * MAX_AUDIO_BYTE_COUNT) / 2;
  }
}

/** Stores one synced visit with its audio for each id, in that order. */
async function createDatabase(ids) {
  const database = await openTestDatabase({ files: new LargeFileStore() });
  await insertSyncedRecords(database, { patients: [createPatientFixture()] });
  for (const id of ids) {
    const recordings = [createRecordingFixture({ id, visitId: id })];
    await insertSyncedRecords(database, {
      visits: [createVisitFixture({ id, recordings, analyses: [] })],
    });
    await database.files.writeBytes(`audio/${id}.wav`, Uint8Array.of(1));
  }
  return database;
}

async function listPathsAfterEviction(database) {
  await database.reconcileAudioFiles();
  return database.files.listFiles('audio');
}

describe('evictAudio', () => {
  it('keeps all audio up to the limit', async () => {
    const database = await createDatabase(['z', 'y']);

    expect(await listPathsAfterEviction(database)).toHaveLength(2);
  });

  it('deletes the oldest uploaded audio past the limit, and keeps its recording', async () => {
    const database = await createDatabase(['z', 'y', 'x', 'w']);

    expect(await listPathsAfterEviction(database)).toEqual(['audio/x.wav', 'audio/w.wav']);
    expect((await database.repositories.visits.getVisit('z')).recordings).toHaveLength(1);
  });

  it('never deletes unsent audio', async () => {
    const ids = ['z', 'y', 'x', 'w'];
    const database = await createDatabase(ids);
    const recordings = ids.map((id) => ({ id }));
    await database.connection.runQuery((orm) => markAudioUnsent(orm, recordings));

    expect(await listPathsAfterEviction(database)).toHaveLength(4);
  });

  it('keeps the audio of a visit that has an unsent change', async () => {
    const database = await createDatabase(['z', 'y', 'x']);
    await database.repositories.visits.updateVisit('z', (visit) => ({ ...visit, weightKg: 10 }));

    expect(await listPathsAfterEviction(database)).toEqual(['audio/z.wav', 'audio/x.wav']);
  });

  it('never deletes an unassigned recording', async () => {
    const database = await createDatabase([]);
    const audio = { fields: createRecordingFixture(), wavBytes: Uint8Array.of(1) };
    for (let count = 0; count < 3; count++) {
      await database.repositories.unassignedRecordings.saveRecording(audio);
    }

    expect(await listPathsAfterEviction(database)).toHaveLength(3);
  });
});

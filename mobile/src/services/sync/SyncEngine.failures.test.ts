import { once } from 'node:events';
import { createServer } from 'node:http';
import { encodeWav } from '@thrum/core/audio';
import { createPatientFixture, createRecordingFixture, WAV_FIXTURE } from '@thrum/core/testing';
import { AxiosError } from 'axios';
import {
  saveTestRecording,
  setUpClinicPhones,
  setVisitNotes,
  synchronizeInOrder,
} from '../../../../dev/src/testing/clinicPhones';
import { throwNetworkError } from '../../../../dev/src/testing/TestPhone';
import { UnsentChangesError } from './errors';

let server, vet, nurse, patientId, visitId;

setUpClinicPhones((clinic) => {
  ({ server, vet, nurse, patientId, visitId } = clinic);
});

async function readNotes(phone) {
  return (await phone.visits.getVisit(visitId)).clinicianNotes;
}

describe('after a lost response and a restart', () => {
  async function dropResponse(phone) {
    phone.onResponse = ({ config }) => config.method === 'put' && throwNetworkError();
    await phone.sync.syncRecords();
    phone.onResponse = vi.fn();
    await phone.restartApp();
  }

  it('does not restore a note that a colleague corrected', async () => {
    await setVisitNotes(nurse, visitId, 'Cuogh');
    await dropResponse(nurse);
    await vet.sync.syncRecords();
    await setVisitNotes(vet, visitId, 'Cough');

    await synchronizeInOrder(vet, nurse);

    expect(await readNotes(nurse)).toBe('Cough');
  });

  it('does not duplicate a note that its author extended', async () => {
    await setVisitNotes(nurse, visitId, 'Cough');
    await dropResponse(nurse);
    await setVisitNotes(nurse, visitId, 'Cough at night');

    await synchronizeInOrder(nurse, vet);

    expect(await readNotes(vet)).toBe('Cough at night');
  });

  it('does not restore a recording that its author deleted', async () => {
    const { id } = await saveTestRecording(nurse, patientId, visitId);
    await dropResponse(nurse);
    await nurse.visits.discardRecording(visitId, id);

    await synchronizeInOrder(nurse, vet);

    expect((await vet.visits.getVisit(visitId)).recordings).toHaveLength(1);
  });
});

describe.each([
  ['dies during the request', (request) => request.socket.destroy(), 'server_unavailable'],
  [
    'has lost its database',
    (_request, response) => response.writeHead(503).end(),
    'server_unavailable',
  ],
  ['answers with a web page', (_request, response) => response.end('<html>'), 'unexpected'],
])('a server that %s', (_description, handleRequest, failure) => {
  beforeEach(async () => {
    const failingServer = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(failingServer, 'listening');
    nurse.http.defaults.baseURL = `http://127.0.0.1:${failingServer.address().port}`;
    await setVisitNotes(nurse, visitId, 'Cough');
    await nurse.sync.syncRecords();
    failingServer.close();
  });

  it('is reported', () => {
    expect(nurse.sync.getStatus()).toMatchObject({ failure, unsentCount: 1 });
  });

  it('gets the edit once it has recovered', async () => {
    nurse.http.defaults.baseURL = server.url;

    await synchronizeInOrder(nurse, vet);

    expect(await readNotes(vet)).toBe('Cough');
  });
});

describe('a missing network', () => {
  it('makes sendPendingChanges throw', async () => {
    nurse.network.setAirplaneMode(true);
    await setVisitNotes(nurse, visitId, 'Cough');

    await expect(nurse.sync.sendPendingChanges()).rejects.toThrow(UnsentChangesError);
  });
});

describe('a full disk', () => {
  function setMaxPageCount(phone, pageCount) {
    return phone.database.connection.runQuery((orm) =>
      orm.run(`PRAGMA max_page_count = ${pageCount}`),
    );
  }

  const notes = 'x'.repeat(50_000);

  beforeEach(async () => {
    await setVisitNotes(nurse, visitId, notes);
    await setMaxPageCount(vet, 1);
    await synchronizeInOrder(nurse, vet);
  });

  it('is reported', () => {
    expect(vet.sync.getStatus().failure).toBe('storage_full');
  });

  it('lets the pull resume once space is free', async () => {
    await setMaxPageCount(vet, 10_000);

    await vet.sync.syncRecords();

    expect(await readNotes(vet)).toBe(notes);
  });
});

describe('a rejected visit', () => {
  beforeEach(async () => {
    await nurse.visits.reviewVisit(await nurse.visits.getVisit(visitId), { signer: nurse.user });
    await nurse.sync.syncRecords();
  });

  it('is reported with its patient', () => {
    expect(nurse.sync.getStatus().rejectedChanges).toMatchObject([
      { type: 'visit', id: visitId, code: 'vet_only', patientName: 'Rex', isNew: false },
    ]);
  });

  it('does not block other changes', async () => {
    await saveTestRecording(nurse, patientId);

    await synchronizeInOrder(nurse, vet);

    expect(await vet.visits.listVisits(patientId)).toHaveLength(2);
  });

  it('is accepted on retry once the cause is gone', async () => {
    await server.database.runQuery(`update memberships set role = 'vet' where user_id = $1`, [
      nurse.user.id,
    ]);

    await nurse.sync.retryRejectedChanges();

    expect(nurse.sync.getStatus()).toMatchObject({ rejectedChanges: [], unsentCount: 0 });
  });

  it('is replaced by the newest server version when discarded', async () => {
    await setVisitNotes(vet, visitId, 'Cough');
    await synchronizeInOrder(vet, nurse);
    const expectedVisit = await vet.visits.getVisit(visitId);

    await nurse.sync.discardRejectedChange(nurse.sync.getStatus().rejectedChanges[0]);

    await nurse.sync.syncRecords();
    expect(await nurse.visits.getVisit(visitId)).toEqual(expectedVisit);
  });
});

describe('rejected audio', () => {
  beforeEach(async () => {
    const { filePath } = await saveTestRecording(nurse, patientId, visitId);
    await nurse.files.writeBytes(filePath, Uint8Array.of(1, 2, 3));
    await nurse.sync.syncRecords();
  });

  it('is reported without failing the run', () => {
    expect(nurse.sync.getStatus()).toMatchObject({
      failure: null,
      rejectedChanges: [{ type: 'audio' }],
    });
  });

  it('deletes its recording when discarded', async () => {
    await nurse.sync.discardRejectedChange(nurse.sync.getStatus().rejectedChanges[0]);

    expect((await nurse.visits.getVisit(visitId)).recordings).toHaveLength(1);
  });
});

describe('a slow link', () => {
  const BYTES_PER_MS = 100_000 / 8 / 1000;
  let longRecording, shortRecording;

  /** Fails each request that shouldTimeOut selects, without the wait. */
  function injectTimeouts(shouldTimeOut) {
    nurse.http.interceptors.request.use((config) => {
      if (!shouldTimeOut(config)) return config;
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
    });
  }

  beforeEach(async () => {
    const wavBytes = encodeWav({ samples: new Float32Array(120 * 4000), sampleRateHz: 4000 });
    const fields = createRecordingFixture({ durationSec: 120 });
    longRecording = await nurse.visits.saveRecording({ patientId, fields, wavBytes });
    shortRecording = await saveTestRecording(nurse, patientId);
  });

  it('of 100 kbit/s carries a 120 s import and the audio after it', async () => {
    injectTimeouts(({ data, timeout }) => data?.byteLength / BYTES_PER_MS > timeout);

    await nurse.sync.syncRecords();

    expect(nurse.sync.getStatus()).toMatchObject({ failure: null, unsentCount: 0 });
  });

  it('carries later audio when one file always times out', async () => {
    injectTimeouts(({ url }) => url.includes(longRecording.id));

    await synchronizeInOrder(nurse, nurse, vet);

    expect(await vet.audioStore.getRecordingAudio(shortRecording.id)).toEqual(WAV_FIXTURE);
  });
});

describe('a new patient whose push is too large', () => {
  let newPatient;
  let otherPatient;

  beforeEach(async () => {
    newPatient = await nurse.patients.createPatient(createPatientFixture());
    otherPatient = await nurse.patients.createPatient(createPatientFixture({ name: 'Bella' }));
    await saveTestRecording(nurse, newPatient.id);
    const error = new AxiosError('Payload Too Large', undefined, undefined, undefined, {
      status: 413,
    });
    const interceptorId = nurse.http.interceptors.request.use((config) =>
      config.method === 'put' && config.data.includes(newPatient.id)
        ? Promise.reject(error)
        : config,
    );
    await nurse.sync.syncRecords();
    nurse.http.interceptors.request.eject(interceptorId);
  });

  it('does not affect another patient of its batch', async () => {
    await vet.sync.syncRecords();

    expect(await vet.patients.getPatient(otherPatient.id)).toMatchObject({ name: 'Bella' });
  });

  it('is rejected while its visit waits', () => {
    expect(nurse.sync.getStatus()).toMatchObject({
      unsentCount: 2,
      rejectedChanges: [{ type: 'patient', code: 'record_too_large', isNew: true }],
    });
  });

  it('is deleted with its visit when discarded', async () => {
    await nurse.sync.discardRejectedChange(nurse.sync.getStatus().rejectedChanges[0]);

    expect(await nurse.patients.getPatient(newPatient.id)).toBeNull();
    expect(nurse.sync.getStatus().unsentCount).toBe(0);
  });
});

import { WAV_FIXTURE } from '@thrum/core/testing';
import MockAdapter from 'axios-mock-adapter';
import { setUpClinicPhones } from '../../../../dev/src/testing/clinicPhones';

let vet, visitId, recordingId;

setUpClinicPhones((clinic) => {
  ({ vet, visitId, recordingId } = clinic);
});

function getAudio() {
  return vet.audioStore.getRecordingAudio(recordingId);
}

describe('getRecordingAudio', () => {
  it('downloads once for concurrent and later calls', async () => {
    vet.onResponse = vi.fn();

    await Promise.all([getAudio(), getAudio()]);

    expect(await getAudio()).toEqual(WAV_FIXTURE);
    expect(vet.onResponse).toHaveBeenCalledOnce();
  });

  it('reports offline without a network', async () => {
    vet.network.setAirplaneMode(true);

    await expect(getAudio()).rejects.toMatchObject({ reason: 'offline' });
  });

  it.each([
    ['not_uploaded', (request) => request.reply(404)],
    ['server_error', (request) => request.reply(500)],
    ['signed_out', (request) => request.reply(401)],
    ['server_unreachable', (request) => request.timeout()],
    ['invalid_response', (request) => request.reply(200, new TextEncoder().encode('<html>'))],
  ])('reports %s as its own cause', async (reason, stubResponse) => {
    stubResponse(new MockAdapter(vet.http).onGet());

    await expect(getAudio()).rejects.toMatchObject({ reason });
  });

  it('stores no file for a visit that was deleted during the download', async () => {
    vet.onResponse = () => vet.visits.deleteVisit(visitId);

    await expect(getAudio()).rejects.toThrow('does not exist');
    expect(await vet.files.listFiles('audio')).toEqual([]);
  });
});

import { createAnalysisInputsFixture, createRecordingFixture } from '@thrum/core/testing';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { ExpoFileStore } from '../files/ExpoFileStore';
import { requestAnalysis } from './requestAnalysis';

// axios reads the global FormData when it loads.
globalThis.FormData = NativeFormData;
const { createHttpClient } = jest.requireActual('../http/httpClient');

async function captureRequest() {
  const http = createHttpClient('https://thrum.test', 'token');
  const adapter = jest.fn().mockResolvedValue({ data: { status: 'unreadable' } });
  http.defaults.adapter = adapter;
  await requestAnalysis(
    http,
    new ExpoFileStore('user-1'),
    createRecordingFixture(),
    createAnalysisInputsFixture(),
  );
  return adapter.mock.lastCall[0];
}

describe('requestAnalysis with the FormData of React Native', () => {
  it('sends a multipart content type', async () => {
    const { headers } = await captureRequest();

    expect(headers['Content-Type']).toBe('multipart/form-data');
  });

  it('describes the audio part by uri, name and type', async () => {
    const { data } = await captureRequest();

    expect(data.getParts().at(-1)).toMatchObject({
      fieldName: 'audio',
      uri: expect.stringMatching(/^file:.*recording-1\.wav$/),
      name: 'recording-1.wav',
      type: 'audio/wav',
    });
  });
});

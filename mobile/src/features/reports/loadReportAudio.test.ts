import { encodeWav, filterRecording, getRms } from '@thrum/core/audio';
import { getReportContent } from '@thrum/core/report';
import { synthesizeHeartbeat } from '../../../../dev/src/heartbeat';
import { createSampleData } from '../../../../dev/src/reports/sampleReport';
import { loadReportAudio } from './loadReportAudio';

const { source } = createSampleData({
  sites: { mitral: { grade: 2 }, aortic: { grade: 3 } },
});
const content = getReportContent(source);
const heartbeat = synthesizeHeartbeat({ preset: 'soft', durationSec: 15, heartRateBpm: 111 });
const wavBytes = encodeWav(heartbeat);

afterEach(() => vi.useRealTimers());

describe('loadReportAudio', () => {
  it('loads only the loudest site for an owner', async () => {
    const audioStore = { getRecordingAudio: async () => wavBytes };

    expect(Object.keys(await loadReportAudio(audioStore, content, 'owner'))).toEqual([
      'recording-aortic',
    ]);
  });

  it('returns 4 s that match the same part of the whole filtered recording', async () => {
    const audioStore = { getRecordingAudio: async () => wavBytes };

    const audio = await loadReportAudio(audioStore, content, 'colleague');

    const { samples, sampleRateHz, startSec } = audio['recording-mitral'];
    const filteredSamples = filterRecording(heartbeat.samples, source.visit.recordings[0]);
    const expectedSamples = filteredSamples.subarray(Math.round(startSec * sampleRateHz));
    const errors = samples.map((sample, index) => sample - expectedSamples[index]);
    expect(samples).toHaveLength(4 * sampleRateHz);
    expect(getRms(errors)).toBeLessThan(0.1 * getRms(samples));
  });

  it('skips the first second, in which the noise canceller adapts', async () => {
    const audioStore = {
      getRecordingAudio: async () =>
        encodeWav({ ...heartbeat, samples: heartbeat.samples.map(() => 0) }),
    };

    const audio = await loadReportAudio(audioStore, content, 'colleague');

    expect(audio['recording-mitral'].startSec).toBeGreaterThan(1);
  });

  it('resolves without the audio whose download stalls', async () => {
    vi.useFakeTimers();
    const audioStore = {
      getRecordingAudio: async (id) =>
        id === 'recording-mitral' ? wavBytes : new Promise(() => {}),
    };

    const audioPromise = loadReportAudio(audioStore, content, 'colleague');
    await vi.advanceTimersByTimeAsync(4000);

    expect(Object.keys(await audioPromise)).toEqual(['recording-mitral']);
  });
});

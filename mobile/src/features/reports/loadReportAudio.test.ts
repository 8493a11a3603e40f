import { encodeWav } from '@thrum/core/audio';
import { getReportContent } from '@thrum/core/report';
import { createSampleData } from '../../../../dev/src/reports/sampleReport';
import { loadReportAudio } from './loadReportAudio';

const { source, audio } = createSampleData({
  sites: { mitral: { grade: 2 }, aortic: { grade: 3 } },
});
const content = getReportContent(source);
const wavBytes = encodeWav(audio['recording-mitral']);

afterEach(() => vi.useRealTimers());

describe('loadReportAudio', () => {
  it('loads only the loudest site for an owner', async () => {
    const sync = { getRecordingAudio: async () => wavBytes };

    expect(Object.keys(await loadReportAudio(sync, content, 'owner'))).toEqual([
      'recording-aortic',
    ]);
  });

  it('resolves without the audio whose download stalls', async () => {
    vi.useFakeTimers();
    const sync = {
      getRecordingAudio: async (id) =>
        id === 'recording-mitral' ? wavBytes : new Promise(() => {}),
    };

    const audioPromise = loadReportAudio(sync, content, 'colleague');
    await vi.advanceTimersByTimeAsync(4000);

    expect(Object.keys(await audioPromise)).toEqual(['recording-mitral']);
  });
});

import { getPeak } from '@thrum/core/audio';
import { FAKE_INPUT, FakeStethoscope } from '../../../../dev/src/stethoscope/FakeStethoscope';
import { Recorder } from './Recorder';

const SETTINGS = { gain: 1, filterMode: 'wide', noiseCancel: false };

async function startRecorder(settings = SETTINGS) {
  const stethoscope = new FakeStethoscope({ isRealTime: false });
  const startStream = vi.spyOn(stethoscope, 'startStream');
  await stethoscope.connectInput(FAKE_INPUT.id);
  const recorder = new Recorder(stethoscope, settings);
  recorder.startMonitoring();
  return { stethoscope, recorder, startStream };
}

async function captureFiveSeconds(settings) {
  const { stethoscope, recorder } = await startRecorder(settings);
  const capture = recorder.captureAudio(5);
  stethoscope.emitAudio(6);
  return {
    samples: (await capture).samples,
    tracePeak: getPeak(recorder.traceBuffer.readSamples(0)),
  };
}

describe('Recorder', () => {
  it.each([8_000, 16_000, 44_100, 48_000])(
    'stores exactly 5 s with the original timing from %i Hz input',
    async (sampleRateHz) => {
      const { recorder, startStream } = await startRecorder();
      const toneBuffer = new Float32Array(sampleRateHz / 10).map(
        (_, index) => 0.5 * Math.cos((2 * Math.PI * 50 * index) / sampleRateHz),
      );

      const capture = recorder.captureAudio(5);
      for (let index = 0; index < 55; index++) {
        startStream.mock.lastCall[0].onBuffer({ samples: toneBuffer, sampleRateHz });
      }

      const { samples } = await capture;
      const cycleCount = samples.filter(
        (sample, index) => sample < 0 && samples[index + 1] >= 0,
      ).length;
      expect(samples).toHaveLength(20_000);
      expect(cycleCount).toBe(250);
    },
  );

  it('applies the settings to the trace and not to the stored audio', async () => {
    const defaultCapture = await captureFiveSeconds(SETTINGS);
    const amplifiedCapture = await captureFiveSeconds({
      gain: 10,
      filterMode: 'heart',
      noiseCancel: true,
    });

    expect(amplifiedCapture.samples).toEqual(defaultCapture.samples);
    expect(amplifiedCapture.tracePeak).toBeGreaterThan(5 * defaultCapture.tracePeak);
  });

  it('excludes audio from before the capture', async () => {
    const { stethoscope, recorder } = await startRecorder();
    stethoscope.emitAudio(2);

    const capture = recorder.captureAudio(15);
    stethoscope.emitAudio(3);
    recorder.stopCapture();

    expect((await capture).samples).toHaveLength(12_000);
  });

  it.each(['disconnected', 'routeChanged', 'interrupted', 'stalled'])(
    'keeps 7 s when the stream ends as %s at 7 s',
    async (reason) => {
      const { stethoscope, recorder } = await startRecorder();
      const capture = recorder.captureAudio(15);
      stethoscope.emitAudio(7);

      stethoscope.endStream(reason);

      const { samples, interruption } = await capture;
      expect([samples.length, interruption]).toEqual([28_000, reason]);
    },
  );

  it('drops the last 2 s of a capture that lost samples', async () => {
    const { stethoscope, recorder } = await startRecorder();
    const capture = recorder.captureAudio(15);
    stethoscope.emitAudio(7);

    stethoscope.endStream('samplesLost');

    const { samples, interruption } = await capture;
    expect([samples.length, interruption]).toEqual([20_000, 'samplesLost']);
  });

  it('opens a new stream after lost samples', async () => {
    const { stethoscope, recorder } = await startRecorder();

    stethoscope.endStream('samplesLost');
    stethoscope.emitAudio(1);

    expect(recorder.getState()).toMatchObject({ quality: 'good', streamEndReason: null });
  });

  it.each([
    ['normal', 110],
    ['noise', null],
  ])('reports the heart rate of the %s preset as %s', async (preset, expectedBpm) => {
    const { stethoscope, recorder } = await startRecorder();
    stethoscope.setPreset(preset);

    stethoscope.emitAudio(9);

    expect(recorder.getState().heartRateBpm).toBe(expectedBpm);
  });

  it('changes its state once a second, not once a buffer', async () => {
    const { stethoscope, recorder } = await startRecorder();
    stethoscope.setPreset('noise');
    stethoscope.emitAudio(2);
    const states = new Set();
    recorder.subscribe(() => states.add(recorder.getState()));

    void recorder.captureAudio(15);
    stethoscope.emitAudio(3);

    expect([...states].map(({ elapsedSec }) => elapsedSec)).toEqual([0, 1, 2, 3]);
  });

  it('opens no stream after stopMonitoring', async () => {
    const { recorder, startStream } = await startRecorder();

    recorder.stopMonitoring();
    recorder.reopenStream();

    expect(startStream).toHaveBeenCalledTimes(1);
  });
});

import { createNoise, createTone, measureErrorDb } from '../testing/signals';
import { filterRecording } from './filterRecording';
import { applyGain } from './gain';
import { LiveProcessor } from './LiveProcessor';
import { createResampler } from './resampling/resampleAudio';
import { concatenateSamples } from './samples';

const SETTINGS = { gain: 12, filterMode: 'heart', noiseCancel: true };
const OTHER_SETTINGS = { gain: 40, filterMode: 'wide', noiseCancel: false };
const alternateSettings = (bufferIndex) => (bufferIndex % 2 === 0 ? SETTINGS : OTHER_SETTINGS);

function processBuffers(samples, getSettings = () => SETTINGS) {
  const processor = new LiveProcessor(16_000);
  const outputs = Array.from({ length: samples.length / 1600 }, (_, index) =>
    processor.processBuffer(samples.subarray(index * 1600, (index + 1) * 1600), getSettings(index)),
  );
  return {
    stored: concatenateSamples(outputs.map((output) => output.storedSamples)),
    displayed: concatenateSamples(outputs.map((output) => output.displaySamples)),
    quality: outputs.at(-1).quality,
  };
}

describe('LiveProcessor', () => {
  const noise = createNoise(32_000, 0.1);

  it('stores unprocessed audio, whatever the settings', () => {
    expect(processBuffers(noise, alternateSettings).stored).toEqual(
      createResampler(16_000, 4000).processChunk(noise),
    );
  });

  it('returns displaySamples equal to the filtered and amplified storedSamples', () => {
    const { stored, displayed } = processBuffers(noise);

    const playbackSamples = applyGain(filterRecording(stored, SETTINGS), SETTINGS.gain);
    expect(measureErrorDb(playbackSamples, displayed)).toBe(-Infinity);
  });

  it('drops no display samples when the settings change', () => {
    const expectedLength = processBuffers(noise, () => OTHER_SETTINGS).displayed.length;

    expect(processBuffers(noise, alternateSettings).displayed).toHaveLength(expectedLength);
  });

  it.each([
    [0, 'none'],
    [0.0005, 'none'],
    [0.005, 'weak'],
    [0.06, 'good'],
    [0.9, 'good'],
    [1, 'clipping'],
  ])('classifies an amplitude of %d as %s', (amplitude, expectedQuality) => {
    const tone = createTone(100, { amplitude, sampleRateHz: 16_000 });

    expect(processBuffers(tone).quality).toBe(expectedQuality);
  });

  it.each([
    [1.3, 'good'],
    [2, 'none'],
  ])('classifies %d s of silence after a beat as %s', (silenceSec, expectedQuality) => {
    const beat = createTone(100, { durationSec: 0.1, sampleRateHz: 16_000 });
    const samples = concatenateSamples([beat, new Float32Array(silenceSec * 16_000)]);

    expect(processBuffers(samples).quality).toBe(expectedQuality);
  });

  it('classifies a DC offset as none', () => {
    expect(processBuffers(new Float32Array(1600).fill(0.2)).quality).toBe('none');
  });
});

import { concatenateSamples, getPeak, getRms } from '@thrum/core/audio';
import { HeartbeatSynthesizer } from './HeartbeatSynthesizer';
import { listHeartbeatBeats, synthesizeHeartbeat } from './synthesizeHeartbeat';

function measureSystolicRms(preset) {
  const options = { preset, durationSec: 5 };
  const { samples } = synthesizeHeartbeat(options);
  const systoles = listHeartbeatBeats(options).map((beat) =>
    samples.subarray(beat.s1EndSec * 4000, beat.s2StartSec * 4000),
  );
  return getRms(concatenateSamples(systoles));
}

describe('synthesizeHeartbeat', () => {
  it('equals the stream with the same seed', () => {
    const synthesizer = new HeartbeatSynthesizer(110, 5);

    const chunks = [1, 399, 3600].map((length) => synthesizer.generateSamples(length, 'loud'));

    const { samples } = synthesizeHeartbeat({ preset: 'loud', durationSec: 1, seed: 5 });
    expect(concatenateSamples(chunks)).toEqual(samples);
  });

  it.each([60, 120, 200])('averages %i bpm with sinus arrhythmia', (heartRateBpm) => {
    const beats = listHeartbeatBeats({ preset: 'normal', durationSec: 60, heartRateBpm });

    const intervalsSec = beats
      .slice(1)
      .map((beat, index) => beat.s1StartSec - beats[index].s1StartSec);
    expect(Math.abs(beats.length - heartRateBpm)).toBeLessThanOrEqual(2);
    expect(Math.max(...intervalsSec) / Math.min(...intervalsSec)).toBeGreaterThan(1.2);
  });

  it.each([
    ['soft', 'normal'],
    ['moderate', 'soft'],
    ['loud', 'moderate'],
  ])('makes systole louder for %s than for %s', (louderPreset, softerPreset) => {
    expect(measureSystolicRms(louderPreset)).toBeGreaterThan(
      1.5 * measureSystolicRms(softerPreset),
    );
  });

  it('is digital silence for the silence preset', () => {
    expect(getPeak(synthesizeHeartbeat({ preset: 'silence', durationSec: 1 }).samples)).toBe(0);
  });
});

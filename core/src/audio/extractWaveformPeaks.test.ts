import { listHeartbeatBeats, synthesizeHeartbeat } from '../../../dev/src/heartbeat';
import { MAX_WAVEFORM_PEAK_COUNT, WAVEFORM_PEAK_SEC } from '../records';
import { extractWaveformPeaks } from './extractWaveformPeaks';

const HEARTBEAT = { preset: 'normal', durationSec: 15 };

describe('extractWaveformPeaks', () => {
  it('returns a normalized envelope of the maximum length', () => {
    const { waveformPeaks } = extractWaveformPeaks(synthesizeHeartbeat(HEARTBEAT).samples);

    expect(waveformPeaks).toHaveLength(MAX_WAVEFORM_PEAK_COUNT);
    expect(Math.max(...waveformPeaks)).toBe(1);
  });

  it('aligns the envelope with the beats through waveformStartSec', () => {
    const { waveformPeaks, waveformStartSec } = extractWaveformPeaks(
      synthesizeHeartbeat(HEARTBEAT).samples,
    );

    const peakSec = waveformStartSec + (waveformPeaks.indexOf(1) + 0.5) * WAVEFORM_PEAK_SEC;
    const beats = listHeartbeatBeats(HEARTBEAT);
    expect(beats.some((beat) => peakSec > beat.s1StartSec && peakSec < beat.s1EndSec)).toBe(true);
  });

  it.each([3, 7, 10, 13])('avoids an artifact at %i s', (artifactSec) => {
    const { samples } = synthesizeHeartbeat(HEARTBEAT);
    samples.fill(0.9, artifactSec * 4000, artifactSec * 4000 + 40);

    const offsetSec = artifactSec - extractWaveformPeaks(samples).waveformStartSec;

    expect(offsetSec < 0 || offsetSec > MAX_WAVEFORM_PEAK_COUNT * WAVEFORM_PEAK_SEC).toBe(true);
  });

  it.each([0, 10, 60_000])('is flat and starts within %i samples of silence', (sampleCount) => {
    const { waveformPeaks, waveformStartSec } = extractWaveformPeaks(new Float32Array(sampleCount));

    expect(waveformPeaks.filter((peak) => peak !== 0)).toEqual([]);
    expect(waveformStartSec).toBeGreaterThanOrEqual(0);
  });
});

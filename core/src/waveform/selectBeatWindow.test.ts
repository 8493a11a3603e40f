import { listHeartbeatBeats, synthesizeHeartbeat } from '../../../dev/src/heartbeat';
import { selectBeatWindow } from './selectBeatWindow';

const HEARTBEAT = { preset: 'moderate', durationSec: 15 };
const AUDIO = synthesizeHeartbeat(HEARTBEAT);
const BEATS = listHeartbeatBeats(HEARTBEAT);

describe('selectBeatWindow', () => {
  it('holds beatCount whole beats', () => {
    const { startSec, endSec } = selectBeatWindow(AUDIO, BEATS, { beatCount: 3 });

    expect(
      BEATS.filter((beat) => beat.s1StartSec > startSec && beat.s2EndSec < endSec),
    ).toHaveLength(3);
  });

  it.each([{ beatCount: 3 }, { durationSec: 4 }])('excludes an artifact for %o', (length) => {
    const artifactSec = selectBeatWindow(AUDIO, BEATS, length).startSec + 0.7;
    const samples = AUDIO.samples.slice().fill(0.9, artifactSec * 4000, artifactSec * 4000 + 40);

    const { startSec, endSec } = selectBeatWindow({ ...AUDIO, samples }, BEATS, length);

    expect(artifactSec < startSec || artifactSec > endSec).toBe(true);
  });

  it('does not span a gap in the detected beats', () => {
    const beats = [BEATS[1], BEATS[2], BEATS[10], BEATS[20], BEATS[21], BEATS[22]];

    const { startSec } = selectBeatWindow(AUDIO, beats, { beatCount: 3 });

    expect(startSec).toBeGreaterThan(BEATS[19].s1StartSec);
  });

  it.each([0, 2, BEATS.length])(
    'returns durationSec within the audio given %i beats',
    (beatCount) => {
      const { startSec, endSec } = selectBeatWindow(AUDIO, BEATS.slice(0, beatCount), {
        durationSec: 4,
      });

      expect(endSec - startSec).toBeCloseTo(4);
      expect(startSec).toBeGreaterThanOrEqual(0);
      expect(endSec).toBeLessThanOrEqual(15);
    },
  );

  it('keeps durationSec for audio that is shorter', () => {
    const audio = { samples: new Float32Array(), sampleRateHz: 4000 };

    expect(selectBeatWindow(audio, BEATS, { durationSec: 4 })).toEqual({ startSec: 0, endSec: 4 });
  });
});

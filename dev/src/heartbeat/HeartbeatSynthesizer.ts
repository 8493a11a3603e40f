import { getValveSample, STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';
import { createSeededRandom } from '@thrum/core/testing';
import { createBandNoise } from './bandNoise';
import { PRESET_LEVELS, type HeartbeatPreset, type SoundLevels } from './presets';
import { createRhythm, type SyntheticBeat } from './rhythm';

export const DEFAULT_HEART_RATE_BPM = 110;
export const DEFAULT_SEED = 1;

/** The murmur fades in under the end of S1 and out under the start of S2. */
const MURMUR_FADE_SEC = 0.025;

/** A stream of canine heart sounds with a holosystolic murmur, at STORED_SAMPLE_RATE_HZ. */
export class HeartbeatSynthesizer {
  private readonly getNextBeat: () => SyntheticBeat;
  private readonly noise: Record<'valve' | 'murmur' | 'rumble' | 'hiss', () => number>;
  private beat: SyntheticBeat;
  private sampleIndex = 0;

  constructor(heartRateBpm = DEFAULT_HEART_RATE_BPM, seed = DEFAULT_SEED) {
    const getRandom = createSeededRandom(~seed);
    this.noise = {
      valve: createBandNoise(getRandom, 50, 170),
      murmur: createBandNoise(getRandom, 110, 260),
      rumble: createBandNoise(getRandom, 15, 70),
      hiss: createBandNoise(getRandom, 20, 600),
    };
    this.getNextBeat = createRhythm(heartRateBpm, seed);
    this.beat = this.getNextBeat();
  }

  /** Returns the next sampleCount samples. The rhythm continues when preset changes. */
  generateSamples(sampleCount: number, preset: HeartbeatPreset): Float32Array {
    const levels = PRESET_LEVELS[preset];
    return new Float32Array(sampleCount).map(() => this.generateSample(levels));
  }

  private generateSample(levels: SoundLevels): number {
    const timeSec = this.sampleIndex++ / STORED_SAMPLE_RATE_HZ;
    if (timeSec >= this.beat.nextBeatSec) this.beat = this.getNextBeat();
    const { s1EndSec, s2StartSec, amplitude } = this.beat;
    const heartSound =
      getValveSample(timeSec, this.beat, levels, this.noise.valve) +
      levels.murmur * this.generateMurmur(timeSec, s1EndSec, s2StartSec);
    const background = 0.8 * this.noise.rumble() + 0.6 * this.noise.hiss();
    return amplitude * heartSound + levels.background * background;
  }

  private generateMurmur(timeSec: number, startSec: number, endSec: number): number {
    if (timeSec <= startSec - MURMUR_FADE_SEC || timeSec >= endSec + MURMUR_FADE_SEC) return 0;
    const fadeSec = Math.max(0, startSec - timeSec, timeSec - endSec);
    return (1 - fadeSec / MURMUR_FADE_SEC) * this.noise.murmur();
  }
}

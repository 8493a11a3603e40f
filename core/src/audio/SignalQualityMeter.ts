export type SignalQuality = 'none' | 'weak' | 'clipping' | 'good';

/** Longer than the beat interval at 40 bpm, so that diastole does not read as a weak signal. */
const WINDOW_SEC = 1.6;
/** -60 dBFS. */
const MIN_AUDIBLE_AMPLITUDE = 0.001;
/** -40 dBFS; below it, even the maximum gain leaves the trace under half its height. */
const MIN_GOOD_AMPLITUDE = 0.01;
const CLIPPING_AMPLITUDE = 0.98;

interface BufferLevel {
  endSec: number;
  /** Half the peak-to-peak range, which ignores a DC offset. */
  amplitude: number;
  isClipped: boolean;
}

/** Classifies the level of the most recent unprocessed input. */
export class SignalQualityMeter {
  private readonly sampleRateHz: number;
  private levels: BufferLevel[] = [];
  private elapsedSec = 0;

  constructor(sampleRateHz: number) {
    this.sampleRateHz = sampleRateHz;
  }

  addSamples(samples: Float32Array): SignalQuality {
    const { length } = samples;
    let minimum = Infinity;
    let maximum = -Infinity;
    for (let index = 0; index < length; index++) {
      const sample = samples[index];
      if (sample < minimum) minimum = sample;
      if (sample > maximum) maximum = sample;
    }
    this.elapsedSec += length / this.sampleRateHz;
    this.levels = this.levels.filter(({ endSec }) => endSec > this.elapsedSec - WINDOW_SEC);
    this.levels.push({
      endSec: this.elapsedSec,
      amplitude: (maximum - minimum) / 2,
      isClipped: Math.max(maximum, -minimum) >= CLIPPING_AMPLITUDE,
    });
    return this.classifyLevels();
  }

  private classifyLevels(): SignalQuality {
    if (this.levels.some(({ isClipped }) => isClipped)) return 'clipping';
    const amplitude = Math.max(...this.levels.map((level) => level.amplitude));
    if (amplitude >= MIN_GOOD_AMPLITUDE) return 'good';
    return amplitude >= MIN_AUDIBLE_AMPLITUDE ? 'weak' : 'none';
  }
}

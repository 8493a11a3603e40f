import { mean, probit } from 'simple-statistics';

type RandomSource = () => number;
/** Returns the duration of the interval at beatIndex, relative to the others. */
type IntervalPattern = (beatIndex: number) => number;

interface RhythmModel {
  rateRangeBpm: [number, number];
  createPattern(getRandom: RandomSource, rateBpm: number): IntervalPattern;
}

/** The atrioventricular node conducts no faster. */
const MIN_INTERVAL_SEC = 0.19;

export function sampleUniform(getRandom: RandomSource, minimum: number, maximum: number): number {
  return minimum + (maximum - minimum) * getRandom();
}

function sampleLogNormal(getRandom: RandomSource, deviation: number): number {
  return Math.exp(deviation * probit(sampleUniform(getRandom, 0.005, 0.995)));
}

/** The log ratio of the longest interval to the mean. It fades from 90 bpm and is small at 160. */
function sampleSinusDepth(getRandom: RandomSource, rateBpm: number): number {
  return sampleUniform(getRandom, 0.3, 1) * Math.min(0.55, 0.55 - (rateBpm - 90) * 0.0065);
}

/** shapeWave maps the breath's sine wave to the change of the interval; both are in [-1, 1]. */
function createBreathingPattern(shapeWave: (sine: number) => number): RhythmModel['createPattern'] {
  return (getRandom, rateBpm) => {
    const depth = sampleSinusDepth(getRandom, rateBpm);
    const beatsPerBreath = sampleUniform(getRandom, 3, 8);
    let phase = getRandom();
    return () => {
      phase += sampleLogNormal(getRandom, 0.15) / beatsPerBreath;
      const change = depth * shapeWave(Math.sin(2 * Math.PI * phase));
      return Math.exp(change) * sampleLogNormal(getRandom, 0.03);
    };
  };
}

const CANINE_RHYTHMS = {
  regular: {
    rateRangeBpm: [60, 240],
    createPattern: (getRandom) => () => sampleLogNormal(getRandom, 0.015),
  },
  'gradual sinus arrhythmia': {
    rateRangeBpm: [55, 160],
    createPattern: createBreathingPattern((sine) => sine),
  },
  'abrupt sinus arrhythmia': {
    rateRangeBpm: [55, 130],
    createPattern: createBreathingPattern((sine) => 0.7 * Math.tanh(4 * (sine - 0.3))),
  },
  'paired sinus arrhythmia': {
    rateRangeBpm: [55, 110],
    createPattern(getRandom) {
      const ratio = sampleUniform(getRandom, 1.4, 2);
      return (beatIndex) => (beatIndex % 2 === 0 ? 1 : ratio) * sampleLogNormal(getRandom, 0.05);
    },
  },
  'fibrillation-like': {
    rateRangeBpm: [140, 260],
    createPattern(getRandom) {
      const deviation = sampleUniform(getRandom, 0.14, 0.28);
      return () => sampleLogNormal(getRandom, deviation);
    },
  },
} satisfies Record<string, RhythmModel>;
export type CanineRhythm = keyof typeof CANINE_RHYTHMS;
export const CANINE_RHYTHM_NAMES = Object.keys(CANINE_RHYTHMS) as CanineRhythm[];

/** Returns S1-to-S1 intervals that last about durationSec, at a random rate of rhythm's range. */
export function generateIntervalsSec(
  getRandom: RandomSource,
  rhythm: CanineRhythm,
  durationSec: number,
): number[] {
  const { rateRangeBpm, createPattern }: RhythmModel = CANINE_RHYTHMS[rhythm];
  const rateBpm = sampleUniform(getRandom, ...rateRangeBpm);
  const getInterval = createPattern(getRandom, rateBpm);
  const beatCount = Math.round((durationSec * rateBpm) / 60);
  const intervals = Array.from({ length: beatCount }, (_, beatIndex) => getInterval(beatIndex));
  const scale = 60 / rateBpm / mean(intervals);
  return intervals.map((interval) => Math.max(scale * interval, MIN_INTERVAL_SEC));
}

import { Tensor, type InferenceSession } from 'onnxruntime-node';

export const NETWORK_SAMPLE_RATE_HZ = 2000;
export const FRAME_DURATION_MS = 16;

/** Column order of stateProbabilities. */
export const State = { s1: 0, systole: 1, s2: 2, diastole: 3, noHeartbeat: 4 } as const;
export const STATE_COUNT = 5;
const MURMUR_LOGIT_COUNT = 5;

/** 6 s, which leaves 5 s of complete beats. */
const STRETCH_FRAME_COUNT = 375;
const MAX_STRETCH_HOP_FRAME_COUNT = 150;

export interface Networks {
  spectrogram: InferenceSession;
  /** Their outputs are averaged. */
  members: InferenceSession[];
}

/** Uncalibrated log-odds. */
export interface MurmurLogits {
  atLeastGrade1: number;
  atLeastGrade2: number;
  atLeastGrade3: number;
  continuous: number;
  diastolic: number;
}

/** What the classifiers find in the average beat of one span of the recording. */
export interface SpanOutput {
  startSec: number;
  endSec: number;
  logits: MurmurLogits;
  /** A weighted sum of the average beat's levels over diastole, mainly systole's. */
  measuredLoudnessDb: number;
  /** An estimate of the same that allows for noise, the device and the heart's rate. */
  estimatedLoudnessDb: number;
  /** The verifier's log-odds that the average beat is a heartbeat, not another periodic sound. */
  heartbeatLogit: number;
}

export interface NetworkOutput {
  /** One row of STATE_COUNT probabilities per frame. */
  stateProbabilities: Float32Array;
  /** Power above 60 Hz in each frame, on an arbitrary linear scale. */
  framePowers: Float32Array;
  hasBreathNoise: boolean;
  hasLimitedBandwidth: boolean;
  /** The segmenter's own log-odds of a murmur. Unlike logits, it needs no correct phases. */
  segmenterMurmurLogit: number;
  whole: SpanOutput;
  /** Overlapping spans of equal length that cover the recording. */
  stretches: SpanOutput[];
}

export function toSeconds(frame: number): number {
  return (frame * FRAME_DURATION_MS) / 1000;
}

/** Returns the frame indices of each stretch. */
function listStretchFrames(frameCount: number): number[][] {
  const length = Math.min(STRETCH_FRAME_COUNT, frameCount);
  const hopCount = Math.ceil((frameCount - length) / MAX_STRETCH_HOP_FRAME_COUNT);
  return Array.from({ length: hopCount + 1 }, (_, index) => {
    const startFrame = Math.round((index * (frameCount - length)) / Math.max(hopCount, 1));
    return Array.from({ length }, (_, offset) => startFrame + offset);
  });
}

function averageOutput(outputs: InferenceSession.ReturnType[], name: string): Float32Array {
  const averages = new Float32Array(outputs[0][name].size);
  for (const output of outputs) {
    const values = output[name].data as Float32Array;
    for (let index = 0; index < values.length; index++) {
      averages[index] += values[index] / outputs.length;
    }
  }
  return averages;
}

/** frameSpans holds the first and the last frame of each row of outputs. */
function readSpans(outputs: InferenceSession.ReturnType[], frameSpans: number[][]): SpanOutput[] {
  const murmurLogits = averageOutput(outputs, 'murmurLogits');
  const measuredLoudnessDb = averageOutput(outputs, 'measuredLoudnessDb');
  const estimatedLoudnessDb = averageOutput(outputs, 'estimatedLoudnessDb');
  const heartbeatLogits = averageOutput(outputs, 'heartbeatLogits');
  return frameSpans.map(([firstFrame, lastFrame], row) => {
    const [atLeastGrade1, atLeastGrade2, atLeastGrade3, continuous, diastolic] =
      murmurLogits.subarray(row * MURMUR_LOGIT_COUNT);
    return {
      startSec: toSeconds(firstFrame),
      endSec: toSeconds(lastFrame + 1),
      logits: { atLeastGrade1, atLeastGrade2, atLeastGrade3, continuous, diastolic },
      measuredLoudnessDb: measuredLoudnessDb[row],
      estimatedLoudnessDb: estimatedLoudnessDb[row],
      heartbeatLogit: heartbeatLogits[row],
    };
  });
}

/** samples are at NETWORK_SAMPLE_RATE_HZ and any level. */
export async function runNetworks(
  { spectrogram, members }: Networks,
  samples: Float32Array,
): Promise<NetworkOutput> {
  const { logPowers, framePowers } = await spectrogram.run({
    samples: new Tensor(samples, [1, samples.length]),
  });
  const stretchFrames = listStretchFrames(framePowers.size);
  const feeds = {
    logPowers,
    stretchFrames: new Tensor(Int32Array.from(stretchFrames.flat()), [
      stretchFrames.length,
      stretchFrames[0].length,
    ]),
  };
  const outputs = await Promise.all(members.map((member) => member.run(feeds)));
  const [breathingLogit, limitedBandwidthLogit] = averageOutput(outputs, 'conditionLogits');
  const [whole, ...stretches] = readSpans(outputs, [
    [0, framePowers.size - 1],
    ...stretchFrames.map((frames) => [frames[0], frames[frames.length - 1]]),
  ]);
  return {
    stateProbabilities: averageOutput(outputs, 'stateProbabilities'),
    framePowers: framePowers.data as Float32Array,
    hasBreathNoise: breathingLogit > 0,
    hasLimitedBandwidth: limitedBandwidthLogit > 0,
    segmenterMurmurLogit: averageOutput(outputs, 'segmenterMurmurLogit')[0],
    whole,
    stretches,
  };
}

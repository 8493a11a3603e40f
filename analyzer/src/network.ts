import { Tensor, type InferenceSession } from 'onnxruntime-node';

export const NETWORK_SAMPLE_RATE_HZ = 2000;
export const FRAME_DURATION_MS = 16;

/** Column order of stateProbabilities. */
export const State = { s1: 0, systole: 1, s2: 2, diastole: 3, noHeartbeat: 4 } as const;
export const STATE_COUNT = 5;
const MURMUR_LOGIT_COUNT = 5;
/** The segmenter's share of atLeastGrade1. It takes a long S1 for a murmur less often. */
const SEGMENTER_LOGIT_WEIGHT = 0.3;

/**
 * 4.5 s every 1.1 s, so that one stretch lies almost wholly inside any 5 s of murmur. An average beat
 * weights its louder frames down as noise, so a few beats with no murmur would erase it.
 */
const STRETCH_FRAME_COUNT = 281;
const MAX_STRETCH_HOP_FRAME_COUNT = 70;

export interface Networks {
  spectrogram: InferenceSession;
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

/** What the networks find in one span of the recording, mainly in its average beat. */
export interface SpanOutput {
  startSec: number;
  endSec: number;
  logits: MurmurLogits;
  /** The segmenter's own log-odds of a murmur. Unlike the classifiers', they need no correct phases. */
  segmenterMurmurLogit: number;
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
  /** The mean probability that a frame belongs to a heart cycle, in any phase. */
  heartbeatFraction: number;
  /** Power above 60 Hz in each frame, on an arbitrary linear scale. */
  framePowers: Float32Array;
  hasBreathNoise: boolean;
  hasLimitedBandwidth: boolean;
  whole: SpanOutput;
  /** Overlapping spans of equal length that cover the recording. */
  stretches: SpanOutput[];
}

export interface EnsembleOutput {
  average: NetworkOutput;
  members: NetworkOutput[];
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

function getMean(values: Float32Array): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** frameSpans holds the first and the last frame of each row of outputs. */
function readSpans(outputs: InferenceSession.ReturnType[], frameSpans: number[][]): SpanOutput[] {
  const murmurLogits = averageOutput(outputs, 'murmurLogits');
  const measuredLoudnessDb = averageOutput(outputs, 'measuredLoudnessDb');
  const estimatedLoudnessDb = averageOutput(outputs, 'estimatedLoudnessDb');
  const heartbeatLogits = averageOutput(outputs, 'heartbeatLogits');
  const localMurmurLogits = averageOutput(outputs, 'localMurmurLogits');
  return frameSpans.map(([firstFrame, lastFrame], row) => {
    const [classifierLogit, atLeastGrade2, atLeastGrade3, continuous, diastolic] =
      murmurLogits.subarray(row * MURMUR_LOGIT_COUNT);
    const segmenterMurmurLogit = getMean(localMurmurLogits.subarray(firstFrame, lastFrame + 1));
    // The segmenter's context is longer than a stretch, so its logit would blur a brief murmur.
    const segmenterWeight = row === 0 ? SEGMENTER_LOGIT_WEIGHT : 0;
    const atLeastGrade1 =
      classifierLogit + segmenterWeight * (segmenterMurmurLogit - classifierLogit);
    return {
      startSec: toSeconds(firstFrame),
      endSec: toSeconds(lastFrame + 1),
      logits: { atLeastGrade1, atLeastGrade2, atLeastGrade3, continuous, diastolic },
      segmenterMurmurLogit,
      measuredLoudnessDb: measuredLoudnessDb[row],
      estimatedLoudnessDb: estimatedLoudnessDb[row],
      heartbeatLogit: heartbeatLogits[row],
    };
  });
}

/** Returns the average of outputs. The first of frameSpans is the whole recording. */
function readOutput(
  outputs: InferenceSession.ReturnType[],
  frameSpans: number[][],
  framePowers: Float32Array,
): NetworkOutput {
  const stateProbabilities = averageOutput(outputs, 'stateProbabilities');
  const noHeartbeatProbabilities = framePowers.map(
    (_, frame) => stateProbabilities[frame * STATE_COUNT + State.noHeartbeat],
  );
  const [breathingLogit, limitedBandwidthLogit] = averageOutput(outputs, 'conditionLogits');
  const [whole, ...stretches] = readSpans(outputs, frameSpans);
  return {
    stateProbabilities,
    heartbeatFraction: 1 - getMean(noHeartbeatProbabilities),
    framePowers,
    hasBreathNoise: breathingLogit > 0,
    hasLimitedBandwidth: limitedBandwidthLogit > 0,
    whole,
    stretches,
  };
}

/** samples are at NETWORK_SAMPLE_RATE_HZ and any level. */
export async function runNetworks(
  { spectrogram, members }: Networks,
  samples: Float32Array,
): Promise<EnsembleOutput> {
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
  const frameSpans = [
    [0, framePowers.size - 1],
    ...stretchFrames.map((frames) => [frames[0], frames[frames.length - 1]]),
  ];
  const framePowerValues = framePowers.data as Float32Array;
  return {
    average: readOutput(outputs, frameSpans, framePowerValues),
    members: outputs.map((output) => readOutput([output], frameSpans, framePowerValues)),
  };
}

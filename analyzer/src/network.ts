import { Tensor, type InferenceSession } from 'onnxruntime-node';

export const NETWORK_SAMPLE_RATE_HZ = 2000;
export const FRAME_DURATION_MS = 16;

/** Column order of stateProbabilities. */
export const State = { s1: 0, systole: 1, s2: 2, diastole: 3, noHeartbeat: 4 } as const;
export const STATE_COUNT = 5;

/** Uncalibrated log-odds for the whole recording. */
export interface MurmurLogits {
  atLeastGrade1: number;
  atLeastGrade2: number;
  atLeastGrade3: number;
  continuous: number;
}

interface NetworkOutput {
  /** One row of STATE_COUNT probabilities per frame. */
  stateProbabilities: Float32Array;
  /** Power above 60 Hz in each frame, on an arbitrary linear scale. */
  framePowers: Float32Array;
  /** A weighted sum of the average beat's levels over late diastole, mainly systole's. */
  measuredLoudnessDb: number;
  /** An estimate of the same that allows for noise, the device and the heart's rate. */
  estimatedLoudnessDb: number;
  logits: MurmurLogits;
  /** The verifier's log-odds that the average beat is a heartbeat, not another periodic sound. */
  heartbeatLogit: number;
}

function averageTensors(tensors: Tensor[]): Float32Array {
  const averages = new Float32Array(tensors[0].size);
  for (const tensor of tensors) {
    (tensor.data as Float32Array).forEach((value, index) => {
      averages[index] += value / tensors.length;
    });
  }
  return averages;
}

/** Returns the mean output of networks; samples are at NETWORK_SAMPLE_RATE_HZ and any level. */
export async function runNetworks(
  networks: InferenceSession[],
  samples: Float32Array,
): Promise<NetworkOutput> {
  const feeds = { samples: new Tensor(samples, [1, samples.length]) };
  const outputs = await Promise.all(networks.map((network) => network.run(feeds)));
  const averageOutput = (name: string): Float32Array =>
    averageTensors(outputs.map((output) => output[name]));
  const [atLeastGrade1, atLeastGrade2, atLeastGrade3, continuous] = averageOutput('murmurLogits');
  return {
    stateProbabilities: averageOutput('stateProbabilities'),
    framePowers: outputs[0].framePowers.data as Float32Array,
    measuredLoudnessDb: averageOutput('measuredLoudnessDb')[0],
    estimatedLoudnessDb: averageOutput('estimatedLoudnessDb')[0],
    logits: { atLeastGrade1, atLeastGrade2, atLeastGrade3, continuous },
    heartbeatLogit: averageOutput('heartbeatLogit')[0],
  };
}

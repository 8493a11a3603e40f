import { standardDeviation } from 'simple-statistics';
import { State, STATE_COUNT, type NetworkOutput } from './network';
import { decodeRhythm, sumWeightedDurationsSec, type DecodedBeats } from './rhythm';

const NO_HEARTBEAT_WEIGHT = 0.1;
const MIN_WEIGHTED_FRACTION = 0.14;
/** A machine's intervals vary only by the decoder's error, which is one frame. */
const MAX_MECHANICAL_DEVIATION_SEC = 0.016;

function discountNoHeartbeat(stateProbabilities: Float32Array): Float32Array {
  return stateProbabilities.map((probability, index) => {
    const state = index % STATE_COUNT;
    const noHeartbeatProbability = stateProbabilities[index - state + State.noHeartbeat];
    const total = 1 - (1 - NO_HEARTBEAT_WEIGHT) * noHeartbeatProbability;
    return (probability * (state === State.noHeartbeat ? NO_HEARTBEAT_WEIGHT : 1)) / total;
  });
}

/**
 * The segmenter can take a simulator's pure tones, or a murmur that masks S1 and S2, for a machine,
 * and still find their phases. Returns those beats if they are distinct, and otherwise null. Noise
 * bursts at a fixed rate resemble such a murmur, so a murmur also needs a rate that varies.
 */
export function decodeDoubtfulBeats({
  stateProbabilities,
  whole,
}: NetworkOutput): DecodedBeats | null {
  const decodedBeats = decodeRhythm(discountNoHeartbeat(stateProbabilities));
  const { intervals } = decodedBeats;
  if (sumWeightedDurationsSec(intervals) < MIN_WEIGHTED_FRACTION * whole.endSec) {
    return null;
  }
  const deviationSec = standardDeviation(
    intervals.map(({ startSec, endSec }) => endSec - startSec),
  );
  const isMechanicalNoise =
    whole.logits.atLeastGrade1 > 0 && deviationSec <= MAX_MECHANICAL_DEVIATION_SEC;
  return isMechanicalNoise ? null : decodedBeats;
}

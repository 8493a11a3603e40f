import { createEnvelopeMeter, toFrameCount } from './heartRate/envelope';
import { estimateHeartbeat } from './heartRate/estimateHeartbeat';
import { getMean, getRms, rescaleInPlace, STORED_SAMPLE_RATE_HZ } from './samples';

/** Only this much of the middle of a channel is examined. */
export const CHANNEL_EXCERPT_SEC = 12;
const WINDOW_LENGTH = toFrameCount(4);
/** The weight of a beat with no S2, such as an ECG's, beside up to 1 more for a beat with one. */
const SINGLE_SOUND_WEIGHT = 0.2;

interface ChannelRating {
  heartbeatScore: number;
  level: number;
}

/** samples is one channel at STORED_SAMPLE_RATE_HZ. */
export function rateChannel(samples: Float32Array): ChannelRating {
  const excerptLength = Math.min(samples.length, CHANNEL_EXCERPT_SEC * STORED_SAMPLE_RATE_HZ);
  const startIndex = Math.floor((samples.length - excerptLength) / 2);
  const excerpt = samples.slice(startIndex, startIndex + excerptLength);
  rescaleInPlace(excerpt, getMean(excerpt), 1);
  const envelope = createEnvelopeMeter().processChunk(excerpt);
  const level = getRms(excerpt);

  let evidence = 0;
  for (let frame = 0; frame < envelope.length; frame += WINDOW_LENGTH) {
    const estimate = estimateHeartbeat(envelope.subarray(frame, frame + WINDOW_LENGTH));
    if (estimate?.isReliable) evidence += SINGLE_SOUND_WEIGHT + estimate.meanS2Strength;
  }
  // An ECG beats too, but little of its power lies in the band of heart sounds.
  return { heartbeatScore: evidence > 0 ? (evidence * getRms(envelope)) / level : 0, level };
}

/**
 * Returns the index of the channel with the clearest heart sounds, or else of the loudest. One is
 * selected because a mix would cancel an inverted channel and add an ECG or noise channel.
 */
export function selectHeartChannel(ratings: readonly ChannelRating[]): number {
  const hasHeartbeat = ratings.some(({ heartbeatScore }) => heartbeatScore > 0);
  const scores = ratings.map(({ heartbeatScore, level }) =>
    hasHeartbeat ? heartbeatScore : level,
  );
  return scores.indexOf(Math.max(...scores));
}

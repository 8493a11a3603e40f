import { concatenateSamples, getQuantile } from '../samples';
import { createEnvelopeMeter, toFrameCount } from './envelope';
import { estimateHeartbeat, type HeartbeatEstimate } from './estimateHeartbeat';

const UPDATE_INTERVAL = toFrameCount(0.3);
/** The search window is short, so that the noise of placing the chestpiece soon leaves it. */
const MIN_SEARCH_WINDOW = toFrameCount(3);
const MAX_SEARCH_WINDOW = toFrameCount(4);
/** Once a heartbeat is found, the window grows to average over several breaths. */
const MAX_TRACKING_WINDOW = toFrameCount(8);
/** Longer than the interval at 40 bpm, and than a sinus pause. */
const BEAT_TIMEOUT = toFrameCount(2);
/** Lower than what finds a heartbeat, so that a chestpiece that stays in place keeps it. */
const MIN_TRACKING_SIMILARITY = 0.3;
/** A moving chestpiece rubs: it exceeds this multiple of a beat's level for this long within BEAT_TIMEOUT. */
const HANDLING_LEVEL_RATIO = 3;
const MIN_HANDLING_DURATION = toFrameCount(0.3);
/** Ticks, barks and voices are louder in this band than a beat by more than this ratio. */
const HIGH_BAND_HZ = [300, 900];
const MAX_HIGH_BAND_RATIO = 1.5;

/** Finds and follows a heartbeat in a stream at STORED_SAMPLE_RATE_HZ. */
export class HeartRateMonitor {
  private readonly envelopeMeter = createEnvelopeMeter();
  private envelope: Float32Array = new Float32Array();
  private readonly highBandMeter = createEnvelopeMeter(HIGH_BAND_HZ);
  private highBandEnvelope: Float32Array = new Float32Array();
  private framesSinceUpdate = 0;
  private heartbeat: HeartbeatEstimate | null = null;

  /** Returns the rounded heart rate, or null while there is no heartbeat. */
  addSamples(samples: Float32Array): number | null {
    const frames = this.envelopeMeter.processChunk(samples);
    const maxWindow = this.heartbeat ? MAX_TRACKING_WINDOW : MAX_SEARCH_WINDOW;
    this.envelope = concatenateSamples([this.envelope, frames]).subarray(-maxWindow);
    this.highBandEnvelope = concatenateSamples([
      this.highBandEnvelope,
      this.highBandMeter.processChunk(samples),
    ]).subarray(-MIN_SEARCH_WINDOW);
    this.framesSinceUpdate += frames.length;
    if (this.framesSinceUpdate >= UPDATE_INTERVAL && this.envelope.length >= MIN_SEARCH_WINDOW) {
      this.framesSinceUpdate = 0;
      this.updateHeartbeat();
    }
    return this.heartbeat && Math.round(this.heartbeat.heartRateBpm);
  }

  private updateHeartbeat(): void {
    const estimate = estimateHeartbeat(this.envelope);
    if (estimate && this.isStillAudible(estimate)) {
      if (estimate.isReliable && this.isLowPitched(estimate)) this.heartbeat = estimate;
    } else if (this.heartbeat) {
      // The next heartbeat must come from new audio, which may be another site's.
      this.heartbeat = null;
      this.envelope = new Float32Array();
    }
  }

  private isLowPitched({ beatLevel }: HeartbeatEstimate): boolean {
    return getQuantile(this.highBandEnvelope, 0.95) <= MAX_HIGH_BAND_RATIO * beatLevel;
  }

  private isStillAudible(estimate: HeartbeatEstimate): boolean {
    const handlingLevel = HANDLING_LEVEL_RATIO * (this.heartbeat ?? estimate).beatLevel;
    const handlingFrames = this.envelope
      .subarray(-BEAT_TIMEOUT)
      .filter((level) => level > handlingLevel);
    return (
      estimate.similarity >= MIN_TRACKING_SIMILARITY &&
      this.envelope.length - estimate.lastTypicalBeatFrame <= BEAT_TIMEOUT &&
      handlingFrames.length < MIN_HANDLING_DURATION
    );
  }
}

import { createFilterChain, type AudioSettings, type FilterSettings } from './filterRecording';
import { applyGain } from './gain';
import { HeartRateMonitor } from './heartRate/HeartRateMonitor';
import { createResampler } from './resampling/resampleAudio';
import { concatenateSamples, STORED_SAMPLE_RATE_HZ } from './samples';
import { SignalQualityMeter, type SignalQuality } from './SignalQualityMeter';
import type { StreamProcessor } from './StreamProcessor';

interface LiveOutput {
  /** Resampled to STORED_SAMPLE_RATE_HZ and otherwise unprocessed. */
  storedSamples: Float32Array;
  /** storedSamples with the settings applied; noise cancellation delays them by up to 52 ms. */
  displaySamples: Float32Array;
  /** The input's level, whatever the sound is. */
  quality: SignalQuality;
  /** Approximate; null until a heartbeat is found, and again once it is lost. */
  heartRateBpm: number | null;
}

/** Processes the buffers of one capture stream. Settings may change between buffers. */
export class LiveProcessor {
  private readonly resampler: StreamProcessor;
  private readonly qualityMeter: SignalQualityMeter;
  private heartRateMonitor = new HeartRateMonitor();
  private filter: (FilterSettings & { chain: StreamProcessor }) | null = null;

  constructor(inputRateHz: number) {
    this.resampler = createResampler(inputRateHz, STORED_SAMPLE_RATE_HZ);
    this.qualityMeter = new SignalQualityMeter(inputRateHz);
  }

  processBuffer(samples: Float32Array, settings: AudioSettings): LiveOutput {
    const storedSamples = this.resampler.processChunk(samples);
    return {
      storedSamples,
      displaySamples: applyGain(this.filterSamples(storedSamples, settings), settings.gain),
      quality: this.qualityMeter.addSamples(samples),
      heartRateBpm: this.heartRateMonitor.addSamples(storedSamples),
    };
  }

  /** Forgets the audio so far, so that heartRateBpm is null until new beats are found. */
  resetHeartbeat(): void {
    this.heartRateMonitor = new HeartRateMonitor();
  }

  private filterSamples(samples: Float32Array, settings: FilterSettings): Float32Array {
    const { filterMode, noiseCancel } = settings;
    if (this.filter?.filterMode === filterMode && this.filter.noiseCancel === noiseCancel) {
      return this.filter.chain.processChunk(samples);
    }
    const remainder = this.filter?.chain.flush() ?? new Float32Array();
    this.filter = { filterMode, noiseCancel, chain: createFilterChain(settings) };
    return concatenateSamples([remainder, this.filter.chain.processChunk(samples)]);
  }
}

import { concatenateSamples } from '../samples';

/**
 * The input that a streaming FIR filter still needs. Both ends of the stream are extended by
 * repeating the edge sample, so a DC offset causes no transient.
 */
export class FirInputBuffer {
  samples: Float32Array = new Float32Array();
  /** Stream index of samples[0]; negative within the leading extension. */
  startIndex: number;
  private readonly extensionLength: number;

  constructor(extensionLength: number) {
    this.extensionLength = extensionLength;
    this.startIndex = -extensionLength;
  }

  appendChunk(chunk: Float32Array): void {
    if (chunk.length === 0) return;
    const retainedSamples = this.samples.length > 0 ? this.samples : this.createExtension(chunk[0]);
    this.samples = concatenateSamples([retainedSamples, chunk]);
  }

  /** Returns the chunk that ends the stream. */
  createTrailingExtension(): Float32Array {
    const { samples } = this;
    return samples.length > 0 ? this.createExtension(samples[samples.length - 1]) : samples;
  }

  discardSamples(sampleCount: number): void {
    this.samples = this.samples.subarray(sampleCount);
    this.startIndex += sampleCount;
  }

  private createExtension(value: number): Float32Array {
    return new Float32Array(this.extensionLength).fill(value);
  }
}

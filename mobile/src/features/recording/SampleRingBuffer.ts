/** Keeps the newest samples of a stream, addressed by their index in the stream. */
export class SampleRingBuffer {
  /** The number of samples written so far. */
  endIndex = 0;
  private readonly storage: Float32Array;

  constructor(capacity: number) {
    this.storage = new Float32Array(capacity);
  }

  writeSamples(samples: Float32Array): void {
    const capacity = this.storage.length;
    const retainedSamples = samples.subarray(-capacity);
    this.endIndex += samples.length;
    const offset = (this.endIndex - retainedSamples.length) % capacity;
    this.storage.set(retainedSamples.subarray(0, capacity - offset), offset);
    this.storage.set(retainedSamples.subarray(capacity - offset));
  }

  /** Returns the newest sampleCount samples, or all of them when fewer were written. */
  readNewestSamples(sampleCount: number): Float32Array {
    return this.readSamples(Math.max(0, this.endIndex - sampleCount));
  }

  /** Returns the samples from startIndex to endIndex, with 0 outside the stored range. */
  readSamples(startIndex: number): Float32Array {
    const capacity = this.storage.length;
    const output = new Float32Array(this.endIndex - startIndex);
    const storedCount = Math.min(output.length, capacity, this.endIndex);
    const offset = (this.endIndex - storedCount) % capacity;
    const head = this.storage.subarray(offset, offset + storedCount);
    const tail = this.storage.subarray(0, storedCount - head.length);
    output.set(head, output.length - storedCount);
    output.set(tail, output.length - tail.length);
    return output;
  }
}

import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { HttpError } from './HttpError';

const MAX_PENDING_BYTES = 2 * MAX_UPLOAD_BYTES;

/** Bounds the number and the total size of the uploads that are held in memory. */
export class AdmissionControl {
  private pendingCount = 0;
  private pendingBytes = 0;

  constructor(private readonly maxPendingCount: number) {}

  /** Runs task, or throws 503 without running it when byteCount more would exceed a bound. */
  async runTask<TResult>(byteCount: number, task: () => Promise<TResult>): Promise<TResult> {
    if (
      this.pendingCount >= this.maxPendingCount ||
      this.pendingBytes + byteCount > MAX_PENDING_BYTES
    ) {
      throw new HttpError(503, 'server_busy', 'The server is busy. Try again in a moment.', {
        'retry-after': 2,
      });
    }
    this.pendingCount += 1;
    this.pendingBytes += byteCount;
    try {
      return await task();
    } finally {
      this.pendingCount -= 1;
      this.pendingBytes -= byteCount;
    }
  }
}

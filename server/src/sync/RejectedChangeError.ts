import type { ViolationCode } from '@thrum/core/sync';

/** Rejects one change of a push. The other changes still apply. */
export class RejectedChangeError extends Error {
  constructor(
    readonly code: ViolationCode | 'invalid_record' | 'unknown_patient' | 'recording_conflict',
    message: string,
  ) {
    super(message);
  }
}

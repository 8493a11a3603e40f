/** Rejects one change of a push. The other changes still apply. */
export class RejectedChangeError extends Error {
  constructor(
    readonly code:
      | 'invalid_record'
      | 'vet_only'
      | 'invalid_signature'
      | 'unknown_patient'
      | 'recording_conflict',
    message: string,
  ) {
    super(message);
  }
}

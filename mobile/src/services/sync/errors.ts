/** A recording's audio is not on this phone and could not be downloaded. */
export class AudioUnavailableError extends Error {
  override readonly name = 'AudioUnavailableError';

  constructor(
    recordingId: string,
    readonly reason: 'offline' | 'not_uploaded',
    cause?: unknown,
  ) {
    super(`audio of recording ${recordingId} is unavailable: ${reason}`, { cause });
  }
}

export class UnsentChangesError extends Error {
  override readonly name = 'UnsentChangesError';

  constructor(unsentCount: number) {
    super(`${unsentCount} changes have not been accepted by the server`);
  }
}

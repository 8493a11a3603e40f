/** The text that users see for each cause of a failed download. */
const AUDIO_UNAVAILABLE_TEXTS = {
  offline: 'This recording isn’t on this phone yet. Go online to download it.',
  server_unreachable: 'Couldn’t reach the server to download this recording. Please try again.',
  server_error: 'The server had a problem sending this recording. Please try again.',
  invalid_response: 'The download wasn’t a recording. This Wi-Fi may need you to sign in first.',
  signed_out: 'You were signed out before this recording was downloaded.',
  not_uploaded: 'The phone that made this recording hasn’t sent its audio yet, or has deleted it.',
};
export type AudioUnavailableReason = keyof typeof AUDIO_UNAVAILABLE_TEXTS;

/** A recording's audio is not on this phone and could not be downloaded. */
export class AudioUnavailableError extends Error {
  override readonly name = 'AudioUnavailableError';
  readonly userMessage: string;

  constructor(
    recordingId: string,
    readonly reason: AudioUnavailableReason,
    cause?: unknown,
  ) {
    super(`audio of recording ${recordingId} is unavailable: ${reason}`, { cause });
    this.userMessage = AUDIO_UNAVAILABLE_TEXTS[reason];
  }
}

export class UnsentChangesError extends Error {
  override readonly name = 'UnsentChangesError';

  constructor(unsentCount: number) {
    super(`${unsentCount} changes have not been accepted by the server`);
  }
}

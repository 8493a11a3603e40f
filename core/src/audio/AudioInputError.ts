type AudioInputErrorCode =
  | 'unsupported_format'
  | 'corrupt_file'
  | 'empty_audio'
  | 'audio_too_short'
  | 'audio_too_long'
  | 'sample_rate_out_of_range'
  | 'file_too_large';

/** Audio that cannot be accepted. message names the cause and is shown to the user. */
export class AudioInputError extends Error {
  override readonly name = 'AudioInputError';
  readonly code: AudioInputErrorCode;

  constructor(code: AudioInputErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

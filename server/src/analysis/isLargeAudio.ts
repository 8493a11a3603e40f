/** Holds 120 s at 4 kHz, which is the largest recording that the app sends. */
const MAX_SMALL_AUDIO_BYTES = 1024 * 1024;

/** Large audio leaves tens of megabytes of buffers, which V8 is slow to collect. */
export function isLargeAudio(wavBytes: Uint8Array): boolean {
  return wavBytes.length > MAX_SMALL_AUDIO_BYTES;
}

import { isStorageFull } from '@/services/database/errors';
import { AudioUnavailableError } from '@/services/sync/errors';
import { describeSaveError } from '@/store/describeSaveError';

/** Returns the text for users after a recording failed to load, play or share. */
export function describeAudioError(error: unknown): string {
  if (error instanceof AudioUnavailableError) {
    return error.reason === 'offline'
      ? 'This recording isn’t on this phone yet. Go online to download it.'
      : 'The phone that made this recording hasn’t uploaded it yet.';
  }
  if (isStorageFull(error)) return describeSaveError({ name: 'StorageFullError' });
  return 'Couldn’t open this recording. Please try again.';
}

import type { Recording } from '@thrum/core/records';
import { inArray } from 'drizzle-orm';
import type { Orm } from '../Connection';
import { audioFiles } from '../schema';

export async function markAudioUnsent(orm: Orm, recordings: Recording[]): Promise<void> {
  const ids = recordings.map(({ id }) => id);
  await orm.update(audioFiles).set({ isUnsent: true }).where(inArray(audioFiles.recordingId, ids));
}

import { decodeWav, extractWaveformPeaks } from '@thrum/core/audio';
import { AUDIO_DIRECTORY, getRecordingFilePath } from '@thrum/core/records';
import { eq, inArray, sql } from 'drizzle-orm';
import { logError } from '../../diagnostics/log';
import type { Connection, Transaction } from '../Connection';
import { DEFAULT_PREFERENCES } from '../preferences';
import type { CapturedAudio } from '../Repositories';
import { saveUnassignedRecording } from '../repositories/unassignedRecordingRepository';
import { audioFiles, recoveredAudio } from '../schema';
import { getRecordingId } from './audioEviction';

/** Protects every audio file from deletion until the records have been downloaded again. */
export async function registerRecoveredAudio({ orm, files }: Transaction): Promise<void> {
  const recordingIds = (await files.listFiles(AUDIO_DIRECTORY)).map(getRecordingId);
  await orm.run(sql`
    INSERT OR IGNORE INTO ${recoveredAudio} (recording_id)
    SELECT value FROM json_each(${JSON.stringify(recordingIds)})`);
}

/** Returns null for a file that is not audio. */
function describeAudio(wavBytes: Uint8Array): CapturedAudio | null {
  try {
    const { samples, sampleRateHz } = decodeWav(wavBytes);
    const { gain, filterMode, noiseCancel } = DEFAULT_PREFERENCES;
    const fields: CapturedAudio['fields'] = {
      site: 'mitral',
      durationSec: samples.length / sampleRateHz,
      sampleRate: sampleRateHz,
      gain,
      filterMode,
      noiseCancel,
      ...extractWaveformPeaks(samples),
      inputName: 'Recovered recording',
    };
    return { fields, wavBytes };
  } catch (error) {
    logError('decode recovered audio', error);
    return null;
  }
}

/** The copy has a new id, because the server may keep recordingId as deleted. */
async function offerRecording(transaction: Transaction, recordingId: string): Promise<void> {
  const { orm, files, obsoletePaths } = transaction;
  const path = getRecordingFilePath(recordingId);
  const audio = (await files.hasFile(path)) ? describeAudio(await files.readBytes(path)) : null;
  if (audio !== null) await saveUnassignedRecording(transaction, audio, { isRecovered: true });
  await orm.delete(recoveredAudio).where(eq(recoveredAudio.recordingId, recordingId));
  obsoletePaths.add(path);
}

/**
 * Requires a complete pull. Audio that a visit lists is queued for upload, since the server may
 * lack it. Any other audio becomes an unassigned recording.
 */
export async function resolveRecoveredAudio(connection: Connection): Promise<void> {
  const unlistedRows = await connection.runTransaction(async ({ orm }) => {
    const recoveredIds = orm.select({ id: recoveredAudio.recordingId }).from(recoveredAudio);
    const listedIds = orm.select({ id: audioFiles.recordingId }).from(audioFiles);
    await orm
      .update(audioFiles)
      .set({ isUnsent: true })
      .where(inArray(audioFiles.recordingId, recoveredIds));
    await orm.delete(recoveredAudio).where(inArray(recoveredAudio.recordingId, listedIds));
    return orm.select().from(recoveredAudio);
  });
  for (const { recordingId } of unlistedRows) {
    await connection.runTransaction((transaction) => offerRecording(transaction, recordingId));
  }
}

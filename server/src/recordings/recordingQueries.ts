import type { Recording } from '@thrum/core/records';
import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { recordings } from '../database/recordTables';
import { HttpError } from '../http/HttpError';
import { matchesAnyId } from '../sync/syncQueries';

function createNotFoundError(recordingId: string): HttpError {
  return new HttpError(404, 'not_found', `recording id ${recordingId} is not in any stored visit`);
}

export async function findVisitIdsByRecordingId(
  transaction: Queryable,
  clinicId: string,
  recordingIds: string[],
): Promise<Map<string, string>> {
  const rows = await transaction
    .select({ id: recordings.id, visitId: recordings.visitId })
    .from(recordings)
    .where(and(eq(recordings.clinicId, clinicId), matchesAnyId(recordings.id, recordingIds)));
  return new Map(rows.map((row) => [row.id, row.visitId]));
}

/** Leaves visitIds with exactly the rows of currentRecordings. Existing rows keep their audio. */
export async function replaceVisitRecordings(
  transaction: Queryable,
  clinicId: string,
  visitIds: string[],
  currentRecordings: Recording[],
): Promise<void> {
  const currentIds = currentRecordings.map((recording) => recording.id);
  await transaction
    .delete(recordings)
    .where(
      and(
        eq(recordings.clinicId, clinicId),
        matchesAnyId(recordings.visitId, visitIds),
        not(matchesAnyId(recordings.id, currentIds)),
      ),
    );

  const currentVisitIds = currentRecordings.map((recording) => recording.visitId);
  await transaction
    .insert(recordings)
    .select(
      sql`select ${clinicId}, id, visit_id, null from unnest(${sql.param(currentIds)}::text[], ${sql.param(currentVisitIds)}::text[]) as pushed(id, visit_id)`,
    )
    .onConflictDoNothing();
}

export async function listMissingAudioIds(
  database: Queryable,
  clinicId: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: recordings.id })
    .from(recordings)
    .where(and(eq(recordings.clinicId, clinicId), isNull(recordings.audio)));
  return rows.map(({ id }) => id);
}

/** Stores audio once. A review covers what the vet heard, so different audio is refused with 409. */
export async function saveAudio(
  database: Queryable,
  clinicId: string,
  recordingId: string,
  audio: Uint8Array,
): Promise<void> {
  const [row] = await database
    .update(recordings)
    .set({ audio: sql`coalesce(${recordings.audio}, ${audio})` })
    .where(and(eq(recordings.clinicId, clinicId), eq(recordings.id, recordingId)))
    .returning({ isSameAudio: sql<boolean>`${recordings.audio} = ${audio}` });
  if (row === undefined) throw createNotFoundError(recordingId);
  if (!row.isSameAudio) {
    throw new HttpError(
      409,
      'audio_conflict',
      `recording id ${recordingId} already has different audio`,
    );
  }
}

export async function getAudio(
  database: Queryable,
  clinicId: string,
  recordingId: string,
): Promise<Buffer> {
  const [row] = await database
    .select()
    .from(recordings)
    .where(and(eq(recordings.clinicId, clinicId), eq(recordings.id, recordingId)));
  if (row === undefined) throw createNotFoundError(recordingId);
  if (row.audio === null) {
    throw new HttpError(404, 'audio_not_uploaded', `recording id ${recordingId} has no audio yet`);
  }
  return row.audio;
}

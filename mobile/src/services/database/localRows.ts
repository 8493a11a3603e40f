import { getTableName, inArray } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ClinicEdits } from '../clinic/clinicEdits';
import { logError } from '../diagnostics/log';
import { readText, writeText } from '../files/FileStore';
import { Connection, type Orm } from './Connection';
import type { LocalDatabase, LocalDatabaseOptions } from './openLocalDatabase';
import {
  appliedDeletions,
  clinic,
  detachedFiles,
  formDrafts,
  orphanedPatients,
  orphanedVisits,
  pendingChanges,
  preferences,
  recoveredAudio,
  refusedDeletions,
  unassignedRecordings,
} from './schema';
import { listVisitlessRecordingIds } from './storedFiles/deleteUnreferencedFiles';

/** Holds the rows of a damaged database until its replacement has stored them. */
const EXPORT_PATH = 'localRows.json';

/** The tables that neither the server nor a file can fill again. */
const LOCAL_TABLES: SQLiteTable[] = [
  pendingChanges,
  refusedDeletions,
  appliedDeletions,
  detachedFiles,
  unassignedRecordings,
  orphanedPatients,
  orphanedVisits,
  formDrafts,
  preferences,
];

interface LocalRows {
  pendingEdits: ClinicEdits | null;
  rowsByTableName: Partial<Record<string, Record<string, unknown>[]>>;
}

function logUnreadableRows(error: unknown): never[] {
  logError('read damaged database', error);
  return [];
}

async function readLocalRows(orm: Orm, clinicId: string): Promise<LocalRows> {
  const clinicRow = (await orm.select().from(clinic).catch(logUnreadableRows)).at(0);
  const rowsByTableName: LocalRows['rowsByTableName'] = {};
  if (clinicRow && clinicRow.id !== clinicId) return { pendingEdits: null, rowsByTableName };
  for (const table of LOCAL_TABLES) {
    rowsByTableName[getTableName(table)] = await orm.select().from(table).catch(logUnreadableRows);
  }
  return { pendingEdits: clinicRow?.pendingEdits ?? null, rowsByTableName };
}

async function insertLocalRows(
  orm: Orm,
  { pendingEdits, rowsByTableName }: LocalRows,
): Promise<void> {
  await orm.update(clinic).set({ pendingEdits });
  for (const table of LOCAL_TABLES) {
    for (const row of rowsByTableName[getTableName(table)] ?? []) {
      await orm.insert(table).values(row).onConflictDoNothing();
    }
  }
  // These rows account for their audio, which is therefore not offered as recovered.
  const recordingIds = await listVisitlessRecordingIds(orm);
  await orm.delete(recoveredAudio).where(inArray(recoveredAudio.recordingId, recordingIds));
}

/**
 * Copies what is still readable of LOCAL_TABLES to a file, and closes options.driver. It keeps the
 * file of an interrupted repair, whose database may already be deleted.
 */
export async function exportLocalRows(options: LocalDatabaseOptions): Promise<void> {
  const { files, clinicId } = options;
  const connection = new Connection(options);
  try {
    if (await files.hasFile(EXPORT_PATH)) return;
    const localRows = await connection.runQuery((orm) => readLocalRows(orm, clinicId));
    await writeText(files, EXPORT_PATH, JSON.stringify(localRows));
  } finally {
    await connection.close();
  }
}

/** Stores and deletes the file of exportLocalRows, if there is one. Closes database on failure. */
export async function importLocalRows({ connection, files }: LocalDatabase): Promise<void> {
  try {
    const json = await readText(files, EXPORT_PATH);
    if (json === null) return;
    await connection.runTransaction(({ orm }) =>
      insertLocalRows(orm, JSON.parse(json) as LocalRows),
    );
    await files.deleteFile(EXPORT_PATH);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

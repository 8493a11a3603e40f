import { inArray } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ClinicEdits } from '../clinic/clinicEdits';
import { logError } from '../diagnostics/log';
import { Connection, DAMAGE_MARKER_PATH, type Orm } from './Connection';
import { DatabaseDamagedError, isDatabaseDamaged } from './errors';
import {
  openLocalDatabase,
  type LocalDatabase,
  type LocalDatabaseOptions,
} from './openLocalDatabase';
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
import type { SqliteDatabases } from '../Services';

interface AccountDatabaseOptions extends Omit<LocalDatabaseOptions, 'driver'> {
  databases: SqliteDatabases;
  storageId: string;
}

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
  rowsByTable: Map<SQLiteTable, Record<string, unknown>[]>;
}

function logUnreadableRows(error: unknown): never[] {
  logError('read damaged database', error);
  return [];
}

/** Returns what is still readable of the rows that the server does not hold. */
async function readLocalRows(options: LocalDatabaseOptions): Promise<LocalRows> {
  const connection = new Connection(options);
  try {
    return await connection.runQuery(async (orm) => {
      const [clinicRow] = await orm.select().from(clinic).catch(logUnreadableRows);
      const rowsByTable: LocalRows['rowsByTable'] = new Map();
      if ((clinicRow?.id ?? options.clinicId) !== options.clinicId) {
        return { pendingEdits: null, rowsByTable };
      }
      for (const table of LOCAL_TABLES) {
        rowsByTable.set(table, await orm.select().from(table).catch(logUnreadableRows));
      }
      return { pendingEdits: clinicRow?.pendingEdits ?? null, rowsByTable };
    });
  } finally {
    await connection.close();
  }
}

async function insertLocalRows(orm: Orm, { pendingEdits, rowsByTable }: LocalRows): Promise<void> {
  await orm.update(clinic).set({ pendingEdits });
  for (const [table, rows] of rowsByTable) {
    for (const row of rows) await orm.insert(table).values(row).onConflictDoNothing();
  }
  // These rows account for their audio, which is therefore not offered as recovered.
  const recordingIds = await listVisitlessRecordingIds(orm);
  await orm.delete(recoveredAudio).where(inArray(recoveredAudio.recordingId, recordingIds));
}

/** Returns the clinic of a database of any version, or null when it is empty or damaged. */
export async function readStoredClinicId(
  databases: SqliteDatabases,
  storageId: string,
): Promise<string | null> {
  const driver = await databases.openDatabase(storageId);
  try {
    const columns = await driver.executeStatement('PRAGMA table_info(clinic)', []);
    if (columns.length === 0) return null;
    const rows = (await driver.executeStatement('SELECT id FROM clinic', [])) as [id: string][];
    return rows.at(0)?.[0] ?? null;
  } catch (error) {
    if (isDatabaseDamaged(error)) return null;
    throw error;
  } finally {
    await driver.close();
  }
}

/** Opens the user's database. A damaged one is replaced by an empty one, which sync fills again. */
export async function openAccountDatabase(options: AccountDatabaseOptions): Promise<LocalDatabase> {
  const { databases, storageId, files } = options;
  async function openDriver(): Promise<LocalDatabaseOptions> {
    return { ...options, driver: await databases.openDatabase(storageId) };
  }

  if (!(await files.hasFile(DAMAGE_MARKER_PATH))) {
    try {
      return await openLocalDatabase(await openDriver());
    } catch (error) {
      if (!(error instanceof DatabaseDamagedError)) throw error;
      logError('open database', error);
    }
  }

  const localRows = await readLocalRows(await openDriver());
  await databases.deleteDatabase(storageId);
  await files.deleteFile(DAMAGE_MARKER_PATH);
  const database = await openLocalDatabase(await openDriver());
  await database.connection.runTransaction(({ orm }) => insertLocalRows(orm, localRows));
  return database;
}

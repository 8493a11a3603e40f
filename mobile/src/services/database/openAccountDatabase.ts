import { eq } from 'drizzle-orm';
import { logError } from '../diagnostics/log';
import { Connection, DAMAGE_MARKER_PATH } from './Connection';
import { DatabaseDamagedError, isDatabaseDamaged } from './errors';
import {
  openLocalDatabase,
  type LocalDatabase,
  type LocalDatabaseOptions,
} from './openLocalDatabase';
import { clinic, pendingChanges, recoveredAudio, unassignedRecordings } from './schema';
import type { SqliteDatabases } from '../Services';

interface AccountDatabaseOptions extends Omit<LocalDatabaseOptions, 'driver'> {
  databases: SqliteDatabases;
  storageId: string;
}

interface UnsentRows {
  changeRows: (typeof pendingChanges.$inferSelect)[];
  unassignedRows: (typeof unassignedRecordings.$inferSelect)[];
}

function logUnreadableRows(error: unknown): never[] {
  logError('read damaged database', error);
  return [];
}

/** Returns what is still readable of the rows that the server does not hold. */
async function readUnsentRows(options: LocalDatabaseOptions): Promise<UnsentRows> {
  const connection = new Connection(options);
  try {
    return await connection.runQuery(async (orm) => {
      const clinicRows = await orm.select({ id: clinic.id }).from(clinic).catch(logUnreadableRows);
      if (clinicRows.at(0)?.id !== options.clinicId) return { changeRows: [], unassignedRows: [] };
      return {
        changeRows: await orm.select().from(pendingChanges).catch(logUnreadableRows),
        unassignedRows: await orm.select().from(unassignedRecordings).catch(logUnreadableRows),
      };
    });
  } finally {
    await connection.close();
  }
}

function insertUnsentRows(
  { connection }: LocalDatabase,
  { changeRows, unassignedRows }: UnsentRows,
): Promise<void> {
  return connection.runTransaction(async ({ orm }) => {
    for (const row of changeRows) await orm.insert(pendingChanges).values(row);
    for (const row of unassignedRows) {
      await orm.insert(unassignedRecordings).values(row);
      await orm.delete(recoveredAudio).where(eq(recoveredAudio.recordingId, row.id));
    }
  });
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

  const unsentRows = await readUnsentRows(await openDriver());
  await databases.deleteDatabase(storageId);
  await files.deleteFile(DAMAGE_MARKER_PATH);
  const database = await openLocalDatabase(await openDriver());
  await insertUnsentRows(database, unsentRows);
  return database;
}

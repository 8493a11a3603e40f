import { logError } from '../diagnostics/log';
import type { SqliteDatabases } from '../Services';
import { DAMAGE_MARKER_PATH } from './Connection';
import { DatabaseDamagedError, isDatabaseDamaged } from './errors';
import { exportLocalRows, importLocalRows } from './localRows';
import {
  openLocalDatabase,
  type LocalDatabase,
  type LocalDatabaseOptions,
} from './openLocalDatabase';

interface AccountDatabaseOptions extends Omit<LocalDatabaseOptions, 'driver'> {
  databases: SqliteDatabases;
  storageId: string;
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

  async function openDatabase(): Promise<LocalDatabase> {
    const database = await openLocalDatabase(await openDriver());
    await importLocalRows(database);
    return database;
  }

  if (!(await files.hasFile(DAMAGE_MARKER_PATH))) {
    try {
      return await openDatabase();
    } catch (error) {
      if (!(error instanceof DatabaseDamagedError)) throw error;
      logError('open database', error);
    }
  }

  await exportLocalRows(await openDriver());
  await databases.deleteDatabase(storageId);
  await files.deleteFile(DAMAGE_MARKER_PATH);
  return openDatabase();
}

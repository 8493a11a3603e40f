import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDatabases } from '../Services';

function getDatabaseName(storageId: string): string {
  return `${storageId}.db`;
}

export const expoSqliteDatabases: SqliteDatabases = {
  async openDatabase(storageId) {
    const database = await openDatabaseAsync(getDatabaseName(storageId));
    return {
      executeScript: (sql) => database.execAsync(sql),
      async executeStatement(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(storageId) {
    // deleteDatabaseAsync throws for a missing file, and opening creates one.
    const database = await openDatabaseAsync(getDatabaseName(storageId));
    await database.closeAsync();
    await deleteDatabaseAsync(getDatabaseName(storageId));
  },
};

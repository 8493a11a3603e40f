import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDatabases } from './SqliteDriver';

function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

export const expoSqliteDatabases: SqliteDatabases = {
  async openDatabase(userId) {
    const database = await openDatabaseAsync(getDatabaseName(userId));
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

  async deleteDatabase(userId) {
    // deleteDatabaseAsync throws for a missing file, and opening creates one.
    const database = await openDatabaseAsync(getDatabaseName(userId));
    await database.closeAsync();
    await deleteDatabaseAsync(getDatabaseName(userId));
  },
};

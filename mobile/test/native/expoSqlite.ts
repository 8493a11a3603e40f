import { LibsqlDatabases } from '../../../dev/src/standIns/LibsqlDatabases';

const databases = new LibsqlDatabases();

export async function openDatabaseAsync(name) {
  const driver = await databases.openDatabase(name);
  return {
    execAsync: driver.executeScript,
    closeAsync: driver.close,
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(parameters) {
        const rows = await driver.executeStatement(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  };
}

export function deleteDatabaseAsync(name) {
  return databases.deleteDatabase(name);
}

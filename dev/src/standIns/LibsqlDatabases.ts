import Database from 'libsql';
import type { SqliteDatabases, SqliteDriver } from '@/services/Services';

function createDriver(database: Database.Database, close: () => void): SqliteDriver {
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async executeStatement(sql, parameters) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(parameters);
      statement.run(parameters);
      return [];
    },
    async close() {
      close();
    },
  };
}

export function openLibsqlFile(filePath: string): SqliteDriver {
  const database = new Database(filePath);
  return createDriver(database, () => database.close());
}

/** In-memory SQLite for Node. A database keeps its contents from close to the next open. */
export class LibsqlDatabases implements SqliteDatabases {
  private readonly databaseByUserId = new Map<string, Database.Database>();

  async openDatabase(userId: string): Promise<SqliteDriver> {
    const database = this.databaseByUserId.get(userId) ?? new Database(':memory:');
    this.databaseByUserId.set(userId, database);
    // libsql enforces foreign keys by default, and the SQLite on a phone does not.
    database.exec('PRAGMA foreign_keys = OFF');
    return createDriver(database, () => {
      if (database.inTransaction) database.exec('ROLLBACK');
    });
  }

  async deleteDatabase(userId: string): Promise<void> {
    this.databaseByUserId.get(userId)?.close();
    this.databaseByUserId.delete(userId);
  }
}

import { randomBytes } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import { ADMIN_DATABASE_URL, ensureDatabase, runQuery } from './adminDatabase';

export interface TestDatabase {
  url: string;
  runQuery(statement: string, parameters?: unknown[]): Promise<QueryResultRow[]>;
  dropDatabase(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `thrum_test_${randomBytes(8).toString('hex')}`;
  const url = await ensureDatabase(name);

  return {
    url,
    runQuery: (statement, parameters) => runQuery(url, statement, parameters),
    dropDatabase: async () => {
      await runQuery(ADMIN_DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}

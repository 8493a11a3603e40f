import { randomBytes } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import { ADMIN_DATABASE_URL, runQuery } from './adminDatabase';

export interface TestDatabase {
  url: string;
  runQuery(statement: string, parameters?: unknown[]): Promise<QueryResultRow[]>;
  dropDatabase(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `thrum_test_${randomBytes(8).toString('hex')}`;
  await runQuery(ADMIN_DATABASE_URL, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;

  return {
    url: url.href,
    runQuery: (statement, parameters) => runQuery(url.href, statement, parameters),
    dropDatabase: async () => {
      await runQuery(ADMIN_DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}

import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TestDatabase {
  url: string;
  runQuery(statement: string, parameters?: unknown[]): Promise<QueryResultRow[]>;
  dropDatabase(): Promise<void>;
}

export async function runQuery(
  databaseUrl: string,
  statement: string,
  parameters?: unknown[],
): Promise<QueryResultRow[]> {
  const client = new Client(databaseUrl);
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `cannot connect to PostgreSQL at ${client.host}:${client.port}; start it or set DATABASE_URL`,
      { cause },
    );
  });
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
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

import { Client, type QueryResultRow } from 'pg';

export const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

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

/** Creates the database unless it exists on the server at DATABASE_URL, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const rows = await runQuery(ADMIN_DATABASE_URL, 'select from pg_database where datname = $1', [
    name,
  ]);
  if (rows.length === 0) {
    await runQuery(
      ADMIN_DATABASE_URL,
      `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

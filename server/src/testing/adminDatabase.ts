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

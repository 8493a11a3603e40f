import { ADMIN_DATABASE_URL, runQuery } from '@thrum/server/testing';

const DATABASE_NAME = 'thrum_dev';

/** Creates thrum_dev on the PostgreSQL server at DATABASE_URL unless it exists, and returns its URL. */
export async function createDevelopmentDatabase(): Promise<string> {
  const rows = await runQuery(ADMIN_DATABASE_URL, 'select 1 from pg_database where datname = $1', [
    DATABASE_NAME,
  ]);
  if (rows.length === 0) {
    await runQuery(
      ADMIN_DATABASE_URL,
      `create database ${DATABASE_NAME} template template0 encoding 'UTF8'`,
    );
  }
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = DATABASE_NAME;
  return url.href;
}

import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Another encoding cannot store every name, and one such record would stall a clinic's sync. */
async function assertUtf8Encoding(client: Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const [{ server_encoding: encoding }] = rows;
  if (encoding !== 'UTF8')
    throw new Error(`the database encoding must be UTF8, received ${encoding}`);
}

/** Applies pending migrations under a session lock, which serializes concurrent instances. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await assertUtf8Encoding(client);
    const database = drizzle(client);
    await database.execute(sql`select pg_advisory_lock(hashtext('thrum migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import { Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 60_000;
/** Releases the clinic lock of an instance that disappeared without closing its connection. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Under the app's request timeout, so that the app gets a 503 and the connection is freed. */
export const LOCK_TIMEOUT_MS = 15_000;

export type Database = NodePgDatabase & { $client: Pool };

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(databaseUrl: string, logger: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // PgBouncer refuses these as startup parameters.
    onConnect: (client) =>
      client.query(
        `set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}; set lock_timeout = ${LOCK_TIMEOUT_MS}`,
      ),
  });
  // An error event with no listener ends the process. The pool listens only to idle clients.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Replaces database.transaction, which never releases its pool client when BEGIN fails. */
export async function runTransaction<TResult>(
  database: Database,
  operation: (transaction: Queryable) => Promise<TResult>,
): Promise<TResult> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, { casing: 'snake_case' }).transaction(operation);
  } finally {
    client.release();
  }
}

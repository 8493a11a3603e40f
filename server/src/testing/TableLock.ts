import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';

const POLL_INTERVAL_MS = 10;

/** Locks a table, so that a test can interrupt a request during a query. */
export class TableLock {
  private constructor(private readonly client: Client) {}

  /** The share mode blocks writes; access exclusive blocks reads too. */
  static async lockTable(
    databaseUrl: string,
    tableName: string,
    mode: 'share' | 'access exclusive' = 'share',
  ): Promise<TableLock> {
    const client = new Client(databaseUrl);
    await client.connect();
    await client.query(`begin; lock table ${client.escapeIdentifier(tableName)} in ${mode} mode`);
    return new TableLock(client);
  }

  static async lockClinicRow(databaseUrl: string, clinicId: string): Promise<TableLock> {
    const client = new Client(databaseUrl);
    await client.connect();
    await client.query(
      `begin; select from clinics where id = ${client.escapeLiteral(clinicId)} for update`,
    );
    return new TableLock(client);
  }

  async waitForBlockedQuery(): Promise<void> {
    const statement = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
    while ((await this.client.query(statement)).rowCount === 0) await setTimeout(POLL_INTERVAL_MS);
  }

  unlockTable(): Promise<void> {
    return this.client.end();
  }
}

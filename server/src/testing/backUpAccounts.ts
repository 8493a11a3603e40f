import type { TestDatabase } from './createTestDatabase';

/** In an order that satisfies the foreign keys. */
const TABLES = [
  'server_keys',
  'known_receipts',
  'users',
  'deleted_users',
  'clinics',
  'memberships',
  'former_members',
  'sessions',
  'invites',
];

/**
 * Copies the account tables, and returns the function that puts the copy back and deletes every
 * record. Like a disk snapshot that is rolled back, that keeps the database's fingerprint.
 */
export async function backUpAccounts(database: TestDatabase): Promise<() => Promise<void>> {
  const joinStatements = (createStatement: (table: string) => string): string =>
    TABLES.map(createStatement).join(';');
  await database.runQuery(`
    drop schema if exists backup cascade;
    create schema backup;
    ${joinStatements((table) => `create unlogged table backup.${table} as table ${table}`)}`);

  return async () => {
    await database.runQuery(`
      ${joinStatements((table) => `delete from ${table}`)};
      ${joinStatements((table) => `insert into ${table} table backup.${table}`)}`);
  };
}

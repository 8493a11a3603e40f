import type { startTestServer } from '@thrum/server/testing';

type TestDatabase = Awaited<ReturnType<typeof startTestServer>>['database'];

const SYNC_COLUMNS = 'clinic_id, id, revision, accepted_changes, record';

/** In an order that satisfies the foreign keys. A generated column cannot be inserted. */
const COLUMNS_BY_TABLE = {
  patients: SYNC_COLUMNS,
  visits: `${SYNC_COLUMNS}, patient_id, removed_recording_ids, removed_analysis_ids`,
  recordings: 'clinic_id, id, visit_id, audio',
  issued_revisions: 'clinic_id, first, last',
};

/**
 * Copies one clinic's records, and returns the function that puts the copy back. Like a restore or
 * a failover, that runs no script and tells nobody. It leaves accounts and sessions as they are.
 */
export async function backUpClinic(
  database: TestDatabase,
  clinicId: string,
): Promise<() => Promise<void>> {
  const schema = `"backup_${clinicId}"`;
  const tables = Object.entries(COLUMNS_BY_TABLE);
  const copyStatements = tables.map(
    ([table, columns]) =>
      `create unlogged table ${schema}.${table} as select ${columns} from ${table} where clinic_id = '${clinicId}';`,
  );
  await database.runQuery(`
    drop schema if exists ${schema} cascade;
    create schema ${schema};
    create unlogged table ${schema}.clinics as select * from clinics where id = '${clinicId}';
    ${copyStatements.join('')}`);

  const restoreStatements = tables.map(
    ([table, columns]) => `
      delete from ${table} where clinic_id = '${clinicId}';
      insert into ${table} (${columns}) table ${schema}.${table};`,
  );
  return async () => {
    await database.runQuery(`
      update clinics set revision = saved.revision, lost_revisions = saved.lost_revisions
      from ${schema}.clinics saved where saved.id = clinics.id;
      ${restoreStatements.join('')}`);
  };
}

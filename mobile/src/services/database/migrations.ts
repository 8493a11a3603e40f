import type { Visit } from '@thrum/core/records';
import { z } from 'zod';
import { logError } from '../diagnostics/log';
import { encodeVisit } from './encoding/visitEncoding';
import type { SqliteDriver } from '../Services';

type Migration = string | ((driver: SqliteDriver) => Promise<void>);

/** A visit fills several such pages. It would leave a quarter of the default 4 KiB pages empty. */
const PAGE_BYTE_COUNT = 1024;

const ENCODING_BATCH_SIZE = 25;

/** A 1.0.0 server counted revisions from 1. Later ones use the time in microseconds, over this. */
const MAX_COUNTED_REVISION = 10 ** 15;

/** Rewrites visits.record from plain JSON to the compact encoding. */
async function encodeStoredVisits(driver: SqliteDriver): Promise<void> {
  let lastRowId = 0;
  for (;;) {
    const rows = (await driver.executeStatement(
      'SELECT rowid, record FROM visits WHERE rowid > ? ORDER BY rowid LIMIT ?',
      [lastRowId, ENCODING_BATCH_SIZE],
    )) as [rowId: number, json: string][];
    if (rows.length === 0) return;
    for (const [rowId, json] of rows) {
      const record = encodeVisit(JSON.parse(json) as Visit);
      await driver.executeStatement('UPDATE visits SET record = ? WHERE rowid = ?', [
        record,
        rowId,
      ]);
      lastRowId = rowId;
    }
  }
}

/** The step at index N upgrades user_version N to N + 1. A released step never changes. */
const MIGRATIONS: Migration[] = [
  `
  CREATE TABLE clinic (id TEXT PRIMARY KEY NOT NULL);
  CREATE TABLE members (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
  CREATE TABLE preferences (name TEXT PRIMARY KEY NOT NULL, value TEXT);

  CREATE TABLE patients (
    id TEXT PRIMARY KEY NOT NULL,
    revision INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    name_and_owner TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX patients_for_list ON patients (id, created_at_ms, search_text);

  CREATE TABLE visits (
    id TEXT PRIMARY KEY NOT NULL,
    patient_id TEXT NOT NULL REFERENCES patients (id) ON DELETE CASCADE,
    revision INTEGER NOT NULL,
    date_ms INTEGER NOT NULL,
    status TEXT NOT NULL,
    summary TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX visits_by_patient ON visits (patient_id, date_ms, id, status);
  CREATE INDEX visits_by_status ON visits (status, patient_id);

  CREATE TABLE audio_files (
    recording_id TEXT PRIMARY KEY NOT NULL,
    visit_id TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    is_unsent INTEGER NOT NULL,
    rejection TEXT
  );
  CREATE INDEX audio_files_by_visit ON audio_files (visit_id);
  CREATE INDEX audio_files_by_unsent ON audio_files (is_unsent);

  CREATE TABLE unfinished_analyses (
    id TEXT PRIMARY KEY NOT NULL,
    recording_id TEXT NOT NULL REFERENCES audio_files (recording_id) ON DELETE CASCADE,
    visit_id TEXT NOT NULL,
    record TEXT NOT NULL
  );

  CREATE TABLE reports (
    id TEXT PRIMARY KEY NOT NULL,
    visit_id TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    pdf_path TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX reports_by_visit ON reports (visit_id);

  CREATE TABLE pending_changes (
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    rejection TEXT,
    change TEXT NOT NULL,
    PRIMARY KEY (table_name, record_id)
  );
  CREATE TABLE sync_cursors (table_name TEXT PRIMARY KEY NOT NULL, cursor INTEGER NOT NULL);

  CREATE TABLE orphaned_visits (
    id TEXT PRIMARY KEY NOT NULL,
    patient_id TEXT NOT NULL,
    patient TEXT NOT NULL,
    visit TEXT NOT NULL
  );
  `,
  `
  CREATE INDEX patients_by_revision ON patients (revision);
  CREATE INDEX visits_by_revision ON visits (revision);
  `,
  `
  ALTER TABLE clinic ADD COLUMN pending_names TEXT;
  `,
  encodeStoredVisits,
  `
  CREATE TABLE patient_summaries (
    patient_id TEXT PRIMARY KEY NOT NULL REFERENCES patients (id) ON DELETE CASCADE,
    version TEXT NOT NULL DEFAULT '',
    assessed_on TEXT NOT NULL DEFAULT '',
    expires_on TEXT,
    last_activity_ms INTEGER NOT NULL,
    needs_review INTEGER NOT NULL DEFAULT 0,
    recheck_due_date TEXT,
    awaiting_imaging_since TEXT,
    is_archived INTEGER NOT NULL DEFAULT 0,
    summary TEXT
  );
  CREATE INDEX patient_summaries_for_list ON patient_summaries (
    last_activity_ms DESC, patient_id, version, assessed_on, expires_on, needs_review,
    recheck_due_date, awaiting_imaging_since, is_archived
  );
  INSERT INTO patient_summaries (patient_id, last_activity_ms, needs_review)
  SELECT patients.id, coalesce(max(date_ms), created_at_ms), coalesce(max(status != 'reviewed'), 0)
  FROM patients LEFT JOIN visits ON patient_id = patients.id GROUP BY patients.id;

  DROP INDEX visits_by_patient;
  DROP INDEX visits_by_status;
  ALTER TABLE visits DROP COLUMN status;
  ALTER TABLE visits DROP COLUMN summary;
  CREATE INDEX visits_by_patient ON visits (patient_id, date_ms);

  CREATE TRIGGER patient_inserted AFTER INSERT ON patients BEGIN
    INSERT INTO patient_summaries (patient_id, last_activity_ms) VALUES (new.id, new.created_at_ms);
  END;
  CREATE TRIGGER patient_updated AFTER UPDATE OF record ON patients BEGIN
    UPDATE patient_summaries SET version = '' WHERE patient_id = new.id;
  END;
  CREATE TRIGGER visit_inserted AFTER INSERT ON visits BEGIN
    UPDATE patient_summaries
    SET version = '', last_activity_ms = max(last_activity_ms, new.date_ms)
    WHERE patient_id = new.patient_id;
  END;
  CREATE TRIGGER visit_updated AFTER UPDATE OF record ON visits BEGIN
    UPDATE patient_summaries SET version = '' WHERE patient_id IN (old.patient_id, new.patient_id);
  END;
  CREATE TRIGGER visit_deleted AFTER DELETE ON visits BEGIN
    UPDATE patient_summaries SET version = '' WHERE patient_id = old.patient_id;
  END;

  UPDATE patients SET
    search_text = replace(replace(replace(search_text, '''', ''), '-', ''), '.', ''),
    name_and_owner = replace(replace(replace(name_and_owner, '''', ''), '-', ''), '.', '');

  CREATE TABLE unassigned_recordings (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
  CREATE TABLE recovered_audio (recording_id TEXT PRIMARY KEY NOT NULL);
  `,
  `
  ALTER TABLE clinic RENAME COLUMN pending_names TO pending_edits;
  ALTER TABLE clinic ADD COLUMN details TEXT;
  `,
  `
  CREATE TABLE deferred_rows (
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    patient_id TEXT,
    record TEXT NOT NULL,
    PRIMARY KEY (table_name, id)
  );
  CREATE INDEX deferred_rows_by_patient ON deferred_rows (patient_id);
  CREATE TABLE refused_deletions (
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (table_name, id)
  );
  CREATE TABLE orphaned_patients (id TEXT PRIMARY KEY NOT NULL, patient TEXT NOT NULL);
  CREATE TABLE form_drafts (key TEXT PRIMARY KEY NOT NULL, draft TEXT NOT NULL);

  ALTER TABLE clinic ADD COLUMN last_revision INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE clinic ADD COLUMN last_synced_at_ms INTEGER NOT NULL DEFAULT 0;
  UPDATE clinic SET last_revision = max(
    coalesce((SELECT max(cursor) FROM sync_cursors), 0),
    coalesce((SELECT max(revision) FROM patients), 0),
    coalesce((SELECT max(revision) FROM visits), 0)
  );

  -- isEmptied marked a conditional deletion, which every deletion now is.
  UPDATE pending_changes SET change = json_set(change, '$.record', NULL)
  WHERE change ->> '$.isEmptied';
  UPDATE pending_changes SET change = json_set(change, '$.sentChange.record', NULL)
  WHERE change ->> '$.sentChange.isEmptied';
  `,
  `
  -- 1.0.0 dropped the fields that it did not know, so a row from a later server may be incomplete.
  -- The lowered cursor pulls it again. Until then, the lowered revision makes the server answer an
  -- edit with its own row for a merge, instead of storing the defaults of the dropped fields.
  UPDATE sync_cursors SET cursor = min(cursor, ${MAX_COUNTED_REVISION});
  UPDATE patients SET revision = revision - 1 WHERE revision > ${MAX_COUNTED_REVISION};
  UPDATE visits SET revision = revision - 1 WHERE revision > ${MAX_COUNTED_REVISION};
  UPDATE pending_changes
  SET change = json_set(change, '$.baseRevision', (change ->> '$.baseRevision') - 1)
  WHERE change ->> '$.baseRevision' > ${MAX_COUNTED_REVISION};

  -- 1.0.0 kept no visit of a deleted patient, so they are pulled in case the deletion is refused.
  DELETE FROM sync_cursors WHERE table_name = 'visits' AND EXISTS (
    SELECT 1 FROM pending_changes WHERE table_name = 'patients' AND change ->> '$.record' IS NULL
  );
  `,
  `
  ALTER TABLE clinic ADD COLUMN replaced_values TEXT;
  `,
  `
  CREATE TABLE detached_files (id TEXT PRIMARY KEY NOT NULL, visit_id TEXT NOT NULL, report TEXT);
  CREATE TABLE applied_deletions (id TEXT PRIMARY KEY NOT NULL, seen_revisions TEXT NOT NULL);
  `,
];

/** A failed step leaves its transaction open; closing the connection rolls it back. */
export async function migrateDatabase(driver: SqliteDriver): Promise<void> {
  const rows = await driver.executeStatement('PRAGMA user_version', []);
  const [version] = z.tuple([z.int()]).parse(rows[0]);
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  if (version === MIGRATIONS.length) return;

  // page_size applies to a new file or through VACUUM, and never in WAL mode.
  await driver.executeScript(
    `PRAGMA journal_mode = DELETE; PRAGMA page_size = ${PAGE_BYTE_COUNT}; BEGIN`,
  );
  for (const migration of MIGRATIONS.slice(version)) {
    await (typeof migration === 'string' ? driver.executeScript(migration) : migration(driver));
  }
  await driver.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`);
  if (version === 0) return;

  // VACUUM returns the freed pages, with any deleted content in them. It needs spare disk space.
  await driver.executeScript('VACUUM').catch((error: unknown) => logError('vacuum', error));
}

import type { Patient, Visit } from '@thrum/core/records';
import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { clinics } from './accountTables';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Identifies a replayed change. */
interface AcceptedChange {
  changeId: string;
}

/** The columns that patients and visits share. */
export interface StoredRow {
  id: string;
  revision: number;
  acceptedChanges: AcceptedChange[];
}

/** Phones choose ids, so an id is unique only together with clinicId. */
const syncColumns = {
  clinicId: uuid()
    .notNull()
    .references(() => clinics.id, { onDelete: 'cascade' }),
  id: text().notNull(),
  revision: bigint({ mode: 'number' }).notNull(),
  acceptedChanges: json().$type<AcceptedChange[]>().notNull(),
  byteCount: integer()
    .notNull()
    .generatedAlwaysAs(sql`coalesce(octet_length(record::text), 0)`),
};

/** A null record is a tombstone. */
export const patients = pgTable(
  'patients',
  { ...syncColumns, record: json().$type<Patient>() },
  (table) => [
    primaryKey({ columns: [table.clinicId, table.id] }),
    index('patients_revision').on(table.clinicId, table.revision),
  ],
);

/** A null record is a tombstone, which has no patientId and no removed ids either. */
export const visits = pgTable(
  'visits',
  {
    ...syncColumns,
    record: json().$type<Visit>(),
    patientId: text(),
    removedRecordingIds: text().array().notNull(),
    removedAnalysisIds: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.clinicId, table.id] }),
    index('visits_revision').on(table.clinicId, table.revision),
    index('visits_patient').on(table.clinicId, table.patientId),
  ],
);

/** One row for each recording in a visit's record. The audio is null until it is uploaded. */
export const recordings = pgTable(
  'recordings',
  { clinicId: uuid().notNull(), id: text().notNull(), visitId: text().notNull(), audio: bytea() },
  (table) => [
    primaryKey({ columns: [table.clinicId, table.id] }),
    foreignKey({
      columns: [table.clinicId, table.visitId],
      foreignColumns: [visits.clinicId, visits.id],
    }).onDelete('cascade'),
    index('recordings_visit').on(table.clinicId, table.visitId),
  ],
);

/** Every revision that this database has assigned. Both bounds are inclusive. */
export const issuedRevisions = pgTable(
  'issued_revisions',
  {
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id, { onDelete: 'cascade' }),
    first: bigint({ mode: 'number' }).notNull(),
    last: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.clinicId, table.first] })],
);

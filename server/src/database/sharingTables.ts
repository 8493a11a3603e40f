import type { DateOrder } from '@thrum/core/clinic';
import { foreignKey, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { CURRENT_DATABASE_FINGERPRINT, memberships } from './accountTables';
import { visits } from './recordTables';

/** A link to one visit. A trigger deletes it when the visit's row becomes a tombstone. */
export const secondOpinions = pgTable(
  'second_opinions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    databaseFingerprint: text().notNull().default(CURRENT_DATABASE_FINGERPRINT),
    clinicId: uuid().notNull(),
    visitId: text().notNull(),
    /** The cascade closes the links of a member who leaves. */
    createdBy: uuid()
      .notNull()
      .references(() => memberships.userId, { onDelete: 'cascade' }),
    question: text().notNull(),
    utcOffsetMinutes: integer().notNull(),
    dateOrder: text().$type<DateOrder>().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    foreignKey({
      name: 'second_opinions_visit_fk',
      columns: [table.clinicId, table.visitId],
      foreignColumns: [visits.clinicId, visits.id],
    }).onDelete('cascade'),
    index('second_opinions_visit').on(table.clinicId, table.visitId),
  ],
);

import type { ActivityAction, RevisionRange } from '@thrum/core/api';
import type { StoredSettings } from '@thrum/core/clinic';
import { roleSchema, type Role } from '@thrum/core/records';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

/**
 * Changes when the data is restored from a dump, recovered to a point in time or failed over, and
 * with serverKeys.rollbackId. An invite, session or link is valid only under the fingerprint that it
 * was issued with, because a backup holds those that were used or revoked after it. A migration
 * defines the function.
 */
export const CURRENT_DATABASE_FINGERPRINT = sql<string>`get_database_fingerprint()`;

export const memberRole = pgEnum('member_role', roleSchema.options as [Role, ...Role[]]);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  recoveryCodeHash: text().notNull(),
  credentialsChangedAt: timestamp({ withTimezone: true })
    .notNull()
    .defaultNow()
    .$onUpdate(() => sql`now()`),
});

/** Lets a phone tell a deleted account from one that a restore lost. */
export const deletedUsers = pgTable('deleted_users', { userIdHash: text().primaryKey() });

export const clinics = pgTable('clinics', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  settings: jsonb().$type<StoredSettings>().notNull().default({}),
  settingsChangedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  /** The last revision assigned to a patient or visit of this clinic. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  /** The gaps in issuedRevisions in which a client has presented a revision. */
  lostRevisions: jsonb().$type<RevisionRange[]>().notNull().default([]),
});

/** A user has a membership from onboarding until removal from the clinic. */
export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id, { onDelete: 'cascade' }),
    displayName: text().notNull(),
    role: memberRole().notNull(),
    isClinicCreator: boolean().notNull(),
    roleChangedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    /** Identifies a repeated onboarding request. Null when the user created the clinic. */
    inviteCodeHash: text(),
    termsAcceptedAt: text().notNull(),
    joinedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('memberships_clinic').on(table.clinicId)],
);

/** Keeps the name for records that refer to userId, and tells a removed member's phone why. */
export const formerMembers = pgTable(
  'former_members',
  {
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id, { onDelete: 'cascade' }),
    /** Has no foreign key, because the row outlives a deleted account. */
    userId: uuid().notNull(),
    displayName: text().notNull(),
    role: memberRole().notNull(),
    removedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.clinicId, table.userId] }),
    index('former_members_user').on(table.userId),
  ],
);

export const activities = pgTable(
  'activities',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id, { onDelete: 'cascade' }),
    action: text().$type<ActivityAction>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    actorId: uuid().notNull(),
    /** The name at the time, which a later rename does not change. */
    actorName: text().notNull(),
    memberName: text(),
    role: memberRole(),
    patientId: text(),
    visitId: text(),
    wasReviewed: boolean().notNull().default(false),
  },
  (table) => [index('activities_clinic').on(table.clinicId, table.id)],
);

export const invites = pgTable('invites', {
  codeHash: text().primaryKey(),
  id: uuid().notNull().defaultRandom(),
  databaseFingerprint: text().notNull().default(CURRENT_DATABASE_FINGERPRINT),
  clinicId: uuid()
    .notNull()
    .references(() => clinics.id, { onDelete: 'cascade' }),
  /** The cascade prevents a removed member from rejoining with an invite of their own. */
  createdBy: uuid()
    .notNull()
    .references(() => memberships.userId, { onDelete: 'cascade' }),
  role: memberRole().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  redirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/**
 * The row of a deleted account or a revoked membership outlives expiresAt, so that a phone deletes
 * its copy of the records however late it calls.
 */
export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    isMembershipRevoked: boolean().notNull().default(false),
    databaseFingerprint: text().notNull().default(CURRENT_DATABASE_FINGERPRINT),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** One row, which a migration inserts. */
export const serverKeys = pgTable('server_keys', {
  /** 32 bytes as hex. */
  receiptKey: text().primaryKey(),
  /** The time, in hex, at which an access receipt last proved a rollback in place. */
  rollbackId: uuid(),
});

/** The access receipts whose content this database already has. */
export const knownReceipts = pgTable(
  'known_receipts',
  { id: uuid().primaryKey(), issuedAt: timestamp({ withTimezone: true }).notNull() },
  (table) => [index('known_receipts_issued_at').on(table.issuedAt)],
);

/** The table layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

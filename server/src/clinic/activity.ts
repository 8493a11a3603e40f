import type { ActivityPage } from '@thrum/core/api';
import { canViewActivity } from '@thrum/core/clinic';
import type { User } from '@thrum/core/records';
import { and, desc, eq, lt } from 'drizzle-orm';
import { activities } from '../database/accountTables';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';

const PAGE_SIZE = 50;
/** Keeps one insert under PostgreSQL's limit of 65,535 bound parameters. */
const MAX_ROWS_PER_INSERT = 5_000;

/** Has no field for a patient's name or any other content, which a deletion must remove. */
export type NewActivity = Pick<
  typeof activities.$inferInsert,
  'action' | 'memberName' | 'role' | 'patientId' | 'visitId' | 'wasReviewed'
>;

/** Call it in the transaction that makes the changes. */
export async function recordActivities(
  transaction: Queryable,
  actor: Pick<User, 'id' | 'clinicId' | 'displayName'>,
  newActivities: NewActivity[],
): Promise<void> {
  const actorFields = { clinicId: actor.clinicId, actorId: actor.id, actorName: actor.displayName };
  const rows = newActivities.map((activity) => ({ ...activity, ...actorFields }));
  for (let index = 0; index < rows.length; index += MAX_ROWS_PER_INSERT) {
    await transaction.insert(activities).values(rows.slice(index, index + MAX_ROWS_PER_INSERT));
  }
}

/** Returns the newest page of the activities whose id is less than beforeId. */
export async function listActivities(
  database: Queryable,
  user: User,
  beforeId = Number.MAX_SAFE_INTEGER,
): Promise<ActivityPage> {
  if (!canViewActivity(user)) {
    throw new HttpError(403, 'forbidden', `role must be vet, received ${user.role}`);
  }
  const rows = await database
    .select()
    .from(activities)
    .where(and(eq(activities.clinicId, user.clinicId), lt(activities.id, beforeId)))
    .orderBy(desc(activities.id))
    .limit(PAGE_SIZE + 1);
  return {
    activities: rows
      .slice(0, PAGE_SIZE)
      .map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    nextBefore: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].id : null,
  };
}

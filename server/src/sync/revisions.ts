import { REVISION_LOST_CODE, type RevisionRange } from '@thrum/core/api';
import type { User } from '@thrum/core/records';
import { findRange } from '@thrum/core/sync';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { runClinicTransaction } from '../clinic/clinicLock';
import { clinics } from '../database/accountTables';
import type { Database, Queryable } from '../database/connection';
import { issuedRevisions } from '../database/recordTables';
import { HttpError } from '../http/HttpError';

/**
 * Returns the first of revisionCount consecutive revisions, and requires the clinic's lock. They
 * start at the time in microseconds, so a restored database never assigns a lost one again.
 */
export async function reserveRevisions(
  transaction: Queryable,
  clinicId: string,
  revisionCount: number,
): Promise<number> {
  const nowUs = sql`(extract(epoch from clock_timestamp()) * 1000000)::bigint`;
  const reservedCount = Math.max(revisionCount, 1);
  const [{ last }] = await transaction
    .update(clinics)
    .set({ revision: sql`greatest(${clinics.revision}, ${nowUs}) + ${reservedCount}` })
    .where(eq(clinics.id, clinicId))
    .returning({ last: clinics.revision });
  const firstRevision = last - reservedCount + 1;
  await transaction.insert(issuedRevisions).values({ clinicId, first: firstRevision, last });
  return firstRevision;
}

export async function listLostRevisions(
  database: Queryable,
  clinicId: string,
): Promise<RevisionRange[]> {
  const rows = await database.select().from(clinics).where(eq(clinics.id, clinicId));
  return rows.flatMap((clinic) => clinic.lostRevisions);
}

/** Returns the last revision of the newest issued range that starts at or before revision, or 0. */
async function findIssuedRangeEnd(
  database: Queryable,
  clinicId: string,
  revision: number,
): Promise<number> {
  const rows = await database
    .select()
    .from(issuedRevisions)
    .where(and(eq(issuedRevisions.clinicId, clinicId), lte(issuedRevisions.first, revision)))
    .orderBy(desc(issuedRevisions.first))
    .limit(1);
  return rows.at(0)?.last ?? 0;
}

/**
 * Adds to lostRevisions the gap between issued revisions that holds each of revisions, and returns
 * all lost ranges. Requires the clinic's lock, and a reservation under it that ends the last gap.
 */
export async function recordLostRevisions(
  transaction: Queryable,
  clinicId: string,
  revisions: number[],
): Promise<RevisionRange[]> {
  const lostRevisions = await listLostRevisions(transaction, clinicId);
  for (const revision of revisions) {
    if (findRange(lostRevisions, revision) !== undefined) continue;
    const previousRevision = await findIssuedRangeEnd(transaction, clinicId, revision);
    const [nextRange] = await transaction
      .select()
      .from(issuedRevisions)
      .where(and(eq(issuedRevisions.clinicId, clinicId), gt(issuedRevisions.first, revision)))
      .orderBy(issuedRevisions.first)
      .limit(1);
    if (previousRevision >= revision || nextRange === undefined) continue;
    lostRevisions.push({ first: previousRevision + 1, last: nextRange.first - 1 });
    await transaction.update(clinics).set({ lostRevisions }).where(eq(clinics.id, clinicId));
  }
  return lostRevisions;
}

/** Throws 409 when this database never issued lastRevision, which means that it was restored. */
export async function assertRevisionIsIssued(
  database: Database,
  caller: User,
  lastRevision: number,
): Promise<void> {
  const { clinicId } = caller;
  if (lastRevision === 0) return;
  if ((await findIssuedRangeEnd(database, clinicId, lastRevision)) >= lastRevision) return;

  await runClinicTransaction(database, caller, async (transaction) => {
    await reserveRevisions(transaction, clinicId, 1);
    await recordLostRevisions(transaction, clinicId, [lastRevision]);
  });
  const message = `lastRevision ${lastRevision} was lost; see lostRevisions in GET /clinic/members`;
  throw new HttpError(409, REVISION_LOST_CODE, message);
}

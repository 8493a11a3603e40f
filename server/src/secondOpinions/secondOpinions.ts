import { randomBytes } from 'node:crypto';
import {
  SECOND_OPINION_LIFETIME_DAYS,
  type SecondOpinion,
  type SecondOpinionRequest,
} from '@thrum/core/api';
import type { User } from '@thrum/core/records';
import { addDays } from 'date-fns/addDays';
import { and, desc, eq, gt, isNotNull, lt, type SQL } from 'drizzle-orm';
import { hashSecret } from '../auth/secrets';
import { CURRENT_DATABASE_FINGERPRINT, memberships } from '../database/accountTables';
import type { Queryable } from '../database/connection';
import { patients, visits } from '../database/recordTables';
import { secondOpinions } from '../database/sharingTables';
import { HttpError } from '../http/HttpError';

const TOKEN_BYTE_COUNT = 32;

export type OpenLink = SecondOpinion &
  Omit<typeof secondOpinions.$inferSelect, 'expiresAt'> & { patientId: string };

/** Returns the links that match condition and have not expired or been restored, newest first. */
async function listOpenLinks(database: Queryable, condition: SQL): Promise<OpenLink[]> {
  const rows = await database
    .select({
      link: secondOpinions,
      authorName: memberships.displayName,
      patientId: patients.id,
      patient: patients.record,
    })
    .from(secondOpinions)
    .innerJoin(memberships, eq(memberships.userId, secondOpinions.createdBy))
    .innerJoin(
      visits,
      and(eq(visits.clinicId, secondOpinions.clinicId), eq(visits.id, secondOpinions.visitId)),
    )
    .innerJoin(
      patients,
      and(eq(patients.clinicId, visits.clinicId), eq(patients.id, visits.patientId)),
    )
    .where(
      and(
        condition,
        gt(secondOpinions.expiresAt, new Date()),
        eq(secondOpinions.databaseFingerprint, CURRENT_DATABASE_FINGERPRINT),
      ),
    )
    .orderBy(desc(secondOpinions.expiresAt));
  return rows.map(({ link, patient, ...row }) => ({
    ...link,
    ...row,
    patientName: patient?.name ?? '',
    practiceId: patient?.practiceId ?? '',
    expiresAt: link.expiresAt.toISOString(),
  }));
}

export function listSecondOpinions(database: Queryable, clinicId: string): Promise<OpenLink[]> {
  return listOpenLinks(database, eq(secondOpinions.clinicId, clinicId));
}

export async function findOpenLink(database: Queryable, token: string): Promise<OpenLink | null> {
  const [link] = await listOpenLinks(database, eq(secondOpinions.tokenHash, hashSecret(token)));
  return link ?? null;
}

/** Also deletes the expired links of all clinics. Requires the clinic's lock. */
export async function createSecondOpinion(
  transaction: Queryable,
  user: User,
  request: SecondOpinionRequest,
): Promise<OpenLink & { token: string }> {
  const { clinicId } = user;
  const visitCount = await transaction.$count(
    visits,
    and(eq(visits.clinicId, clinicId), eq(visits.id, request.visitId), isNotNull(visits.record)),
  );
  if (visitCount === 0)
    throw new HttpError(404, 'not_found', `visitId ${request.visitId} does not exist`);

  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addDays(new Date(), SECOND_OPINION_LIFETIME_DAYS);
  await transaction.delete(secondOpinions).where(lt(secondOpinions.expiresAt, new Date()));
  await transaction
    .insert(secondOpinions)
    .values({ ...request, clinicId, createdBy: user.id, tokenHash: hashSecret(token), expiresAt });
  const [link] = await listOpenLinks(transaction, eq(secondOpinions.tokenHash, hashSecret(token)));
  return { ...link, token };
}

/** Succeeds when the link does not exist. */
export async function revokeSecondOpinion(
  database: Queryable,
  clinicId: string,
  id: string,
): Promise<void> {
  await database
    .delete(secondOpinions)
    .where(and(eq(secondOpinions.clinicId, clinicId), eq(secondOpinions.id, id)));
}

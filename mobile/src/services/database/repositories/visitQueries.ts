import type { Visit } from '@thrum/core/records';
import { desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Orm } from '../Connection';
import { RecordNotFoundError } from '../errors';
import type { VisitRecords } from '../Repositories';
import { visits } from '../schema';
import { attachUnfinishedAnalyses } from '../tables/unfinishedAnalyses';
import { requirePatient } from './patientEdits';

/** Orders newest first. */
async function selectVisits(orm: Orm, filter: SQL): Promise<Visit[]> {
  const rows = await orm
    .select({ record: visits.record })
    .from(visits)
    .where(filter)
    .orderBy(desc(visits.dateMs), desc(visits.id));
  const records = rows.map(({ record }) => record);
  return attachUnfinishedAnalyses(orm, records);
}

export function listVisits(orm: Orm, patientId: string): Promise<Visit[]> {
  return selectVisits(orm, eq(visits.patientId, patientId));
}

export async function readVisit(orm: Orm, visitId: string): Promise<Visit | null> {
  return (await selectVisits(orm, eq(visits.id, visitId))).at(0) ?? null;
}

export async function requireVisit(orm: Orm, visitId: string): Promise<Visit> {
  const visit = await readVisit(orm, visitId);
  if (visit === null) throw new RecordNotFoundError('visit', visitId);
  return visit;
}

export async function readVisitRecords(orm: Orm, visitId: string): Promise<VisitRecords | null> {
  const patientId = orm.select({ id: visits.patientId }).from(visits).where(eq(visits.id, visitId));
  const patientVisits = await selectVisits(orm, inArray(visits.patientId, patientId));
  const visit = patientVisits.find(({ id }) => id === visitId);
  if (visit === undefined) return null;
  return { patient: await requirePatient(orm, visit.patientId), visit, visits: patientVisits };
}

export async function requireVisitRecords(orm: Orm, visitId: string): Promise<VisitRecords> {
  const records = await readVisitRecords(orm, visitId);
  if (records === null) throw new RecordNotFoundError('visit', visitId);
  return records;
}

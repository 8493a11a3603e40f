import { getLatestAnalysis } from '@thrum/core/clinical';
import type { Visit } from '@thrum/core/records';
import { desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Orm } from '../Connection';
import { RecordNotFoundError } from '../errors';
import type { FailedAnalysis } from '../Repositories';
import { unfinishedAnalyses, visits } from '../schema';
import { attachUnfinishedAnalyses } from '../tables/unfinishedAnalyses';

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

export async function listFailedAnalyses(orm: Orm): Promise<FailedAnalysis[]> {
  const visitIds = orm.select({ id: unfinishedAnalyses.visitId }).from(unfinishedAnalyses);
  const candidates = await selectVisits(orm, inArray(visits.id, visitIds));
  return candidates.flatMap((visit) =>
    visit.recordings.flatMap(({ id: recordingId }) => {
      const analysis = getLatestAnalysis(visit, recordingId);
      if (analysis?.status !== 'failed') return [];
      return [{ visitId: visit.id, recordingId, analysisId: analysis.id }];
    }),
  );
}

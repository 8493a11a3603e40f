import { and, count, desc, eq, inArray, max, sql, type SQL } from 'drizzle-orm';
import type { Orm } from '../Connection';
import type { PatientCounts, PatientListPage, PatientListQuery } from '../Repositories';
import { patients, visits } from '../schema';
import { normalizeSearchText } from '../searchText';

const isPatientVisit = eq(visits.patientId, patients.id);

function matchSearchText(searchText: string): SQL | undefined {
  const normalizedText = normalizeSearchText(searchText);
  if (normalizedText === '') return undefined;
  const words = JSON.stringify(normalizedText.split(' '));
  return sql`NOT EXISTS (
    SELECT 1 FROM json_each(${words}) WHERE instr(${patients.searchText}, value) = 0)`;
}

function matchNeedsReview(orm: Orm): SQL {
  const isAnalyzed = eq(visits.status, 'analyzed');
  return inArray(patients.id, orm.select({ id: visits.patientId }).from(visits).where(isAnalyzed));
}

export async function listPatients(orm: Orm, query: PatientListQuery): Promise<PatientListPage> {
  const { searchText, needsReviewOnly, offset, limit } = query;
  const lastVisitMs = orm
    .select({ value: max(visits.dateMs) })
    .from(visits)
    .where(isPatientVisit);
  const lastSummary = orm
    .select({ value: visits.summary })
    .from(visits)
    .where(isPatientVisit)
    .orderBy(eq(visits.status, 'draft'), desc(visits.dateMs), desc(visits.id))
    .limit(1);
  const order = [desc(sql`coalesce(${lastVisitMs}, ${patients.createdAtMs})`), patients.id];

  // Selecting the page's ids first keeps SQLite from reading a summary for every patient.
  const pageIds = orm
    .select({ id: patients.id })
    .from(patients)
    .where(and(matchSearchText(searchText), needsReviewOnly ? matchNeedsReview(orm) : undefined))
    .orderBy(...order)
    .limit(limit + 1)
    .offset(offset);
  const rows = await orm
    .select({
      patient: patients.record,
      dateMs: sql<number | null>`${lastVisitMs}`,
      summary: sql`${lastSummary}`.mapWith(visits.summary),
      needsReview: matchNeedsReview(orm).mapWith(Boolean),
    })
    .from(patients)
    .where(inArray(patients.id, pageIds))
    .orderBy(...order);

  return {
    rows: rows.slice(0, limit).map(({ patient, dateMs, summary, needsReview }) => ({
      patient,
      lastVisitDate: dateMs === null ? null : new Date(dateMs).toISOString(),
      lastResult: dateMs === null ? null : summary.result,
      trace: dateMs === null ? null : summary.trace,
      needsReview,
    })),
    nextOffset: rows.length > limit ? offset + limit : null,
  };
}

export async function countPatients(orm: Orm, searchText: string): Promise<PatientCounts> {
  const [counts] = await orm
    .select({
      totalCount: count(),
      needsReviewCount: sql<number>`count(*) FILTER (WHERE ${matchNeedsReview(orm)})`,
    })
    .from(patients)
    .where(matchSearchText(searchText));
  return counts;
}

import { toCalendarDate } from '@thrum/core/assessment';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { and, count, desc, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { logError } from '../../diagnostics/log';
import type { Orm } from '../Connection';
import type {
  PatientCounts,
  PatientFilter,
  PatientListPage,
  PatientListQuery,
  PatientListRow,
  VisitToReview,
} from '../Repositories';
import { patients, patientSummaries as summaries, visits } from '../schema';
import { splitSearchWords } from '../searchText';
import { computeRow, matchStaleSummary, storeSummaries } from './SummaryRefresher';

interface PageSelection {
  condition: SQL | undefined;
  order: SQL[];
  offset: number;
  limit: number;
}

const RECHECK_WINDOW_DAYS = 30;

const NEWEST_FIRST = [desc(summaries.lastActivityMs), sql`${summaries.patientId}`];

const FILTER_ORDERS: Record<PatientFilter, SQL[]> = {
  all: NEWEST_FIRST,
  needsReview: NEWEST_FIRST,
  recheckDue: [sql`${summaries.recheckDueDate}`, ...NEWEST_FIRST],
  awaitingImaging: [sql`${summaries.awaitingImagingSince}`, ...NEWEST_FIRST],
  archived: NEWEST_FIRST,
};

function matchSearchText(orm: Orm, searchText: string): SQL | undefined {
  const words = splitSearchWords(searchText);
  if (words.length === 0) return undefined;
  const containsEveryWord = sql`NOT EXISTS (
    SELECT 1 FROM json_each(${JSON.stringify(words)})
    WHERE instr(${patients.searchText}, value) = 0)`;
  const matchingIds = orm.select({ id: patients.id }).from(patients).where(containsEveryWord);
  return inArray(summaries.patientId, matchingIds);
}

function getFilterConditions(today: string, isSearch: boolean): Record<PatientFilter, SQL> {
  const isActive = sql`NOT ${summaries.isArchived}`;
  const lastDueDate = toCalendarDate(addDays(parseISO(today), RECHECK_WINDOW_DAYS));
  return {
    all: isSearch ? sql`TRUE` : isActive,
    needsReview: sql`${summaries.needsReview}`,
    recheckDue: sql`${isActive} AND ${summaries.recheckDueDate} <= ${lastDueDate}`,
    awaitingImaging: sql`${isActive} AND ${summaries.awaitingImagingSince} IS NOT NULL`,
    archived: sql`${summaries.isArchived}`,
  };
}

async function selectRows(
  orm: Orm,
  today: string,
  { condition, order, offset, limit }: PageSelection,
): Promise<PatientListRow[]> {
  // Selecting the page's ids first keeps SQLite from reading a record for every patient.
  const pageIds = orm
    .select({ id: summaries.patientId })
    .from(summaries)
    .where(condition)
    .orderBy(...order)
    .limit(limit)
    .offset(offset);
  const storedRows = await orm
    .select({
      patient: patients.record,
      summary: summaries.summary,
      isStale: matchStaleSummary(today).mapWith(Boolean),
    })
    .from(summaries)
    .innerJoin(patients, eq(patients.id, summaries.patientId))
    .where(inArray(summaries.patientId, pageIds))
    .orderBy(...order);

  const rows: PatientListRow[] = [];
  const refreshedRows: PatientListRow[] = [];
  for (const { patient, summary, isStale } of storedRows) {
    const isUsable = summary !== null && !isStale;
    const row = isUsable ? { patient, summary } : await computeRow(orm, patient, today);
    rows.push(row);
    if (!isUsable) refreshedRows.push(row);
  }
  // A failure, as on a full disk, only leaves the summaries stale.
  await storeSummaries(orm, refreshedRows, today).catch((error: unknown) =>
    logError('store patient summaries', error),
  );
  return rows;
}

export async function listPatients(
  orm: Orm,
  today: string,
  { searchText, filter, offset, limit }: PatientListQuery,
): Promise<PatientListPage> {
  const isMatch = matchSearchText(orm, searchText);
  const rows = await selectRows(orm, today, {
    condition: and(isMatch, getFilterConditions(today, isMatch !== undefined)[filter]),
    order: FILTER_ORDERS[filter],
    offset,
    limit: limit + 1,
  });
  return { rows: rows.slice(0, limit), nextOffset: rows.length > limit ? offset + limit : null };
}

/** Returns the next limit patients in the order of their ids, archived ones included. */
export function listPatientsAfterId(
  orm: Orm,
  today: string,
  lastId: string,
  limit: number,
): Promise<PatientListRow[]> {
  const order = [sql`${summaries.patientId}`];
  return selectRows(orm, today, {
    condition: gt(summaries.patientId, lastId),
    order,
    offset: 0,
    limit,
  });
}

function countWhere(condition: SQL): SQL<number> {
  return sql<number>`count(*) FILTER (WHERE ${condition})`;
}

export async function countPatients(
  orm: Orm,
  today: string,
  searchText: string,
): Promise<PatientCounts> {
  const isMatch = matchSearchText(orm, searchText);
  const conditions = getFilterConditions(today, isMatch !== undefined);
  const [counts] = await orm
    .select({
      totalCount: count(),
      overdueCount: countWhere(
        sql`${conditions.recheckDue} AND ${summaries.recheckDueDate} < ${today}`,
      ),
      countByFilter: {
        all: countWhere(conditions.all),
        needsReview: countWhere(conditions.needsReview),
        recheckDue: countWhere(conditions.recheckDue),
        awaitingImaging: countWhere(conditions.awaitingImaging),
        archived: countWhere(conditions.archived),
      },
    })
    .from(summaries)
    .where(isMatch);
  return counts;
}

export async function findNextVisitToReview(
  orm: Orm,
  today: string,
  currentVisitId: string,
): Promise<VisitToReview | null> {
  const currentActivityMs = orm
    .select({ value: summaries.lastActivityMs })
    .from(summaries)
    .innerJoin(visits, eq(visits.patientId, summaries.patientId))
    .where(eq(visits.id, currentVisitId));
  const precedesCurrentPatient = sql`${summaries.lastActivityMs} > ${currentActivityMs}`;
  // The first row can be the current patient, with no other visit to review.
  const rows = await selectRows(orm, today, {
    condition: eq(summaries.needsReview, true),
    order: [precedesCurrentPatient, ...NEWEST_FIRST],
    offset: 0,
    limit: 2,
  });
  const candidates = rows.flatMap(({ patient, summary }) =>
    summary.visitIdsToReview.map((visitId) => ({ patientId: patient.id, visitId })),
  );
  const currentIndex = candidates.findIndex(({ visitId }) => visitId === currentVisitId);
  return (
    candidates[currentIndex + 1] ??
    candidates.find(({ visitId }) => visitId !== currentVisitId) ??
    null
  );
}

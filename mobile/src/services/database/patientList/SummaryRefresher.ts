import { toCalendarDate } from '@thrum/core/assessment';
import type { Patient } from '@thrum/core/records';
import { desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { logError } from '../../diagnostics/log';
import { waitForMs } from '../../waitForMs';
import type { Connection, Orm } from '../Connection';
import type { PatientListRow } from '../Repositories';
import { patients, patientSummaries, visits } from '../schema';
import { summarizePatient, SUMMARY_VERSION } from './patientSummary';

/** Screens wait for the connection while one batch is computed. */
const BATCH_SIZE = 25;

/** During a download, the background run waits this long for the next page, which ends the run. */
const NEXT_PAGE_TIMEOUT_MS = 1000;

const { patientId: _primaryKey, ...SUMMARY_COLUMNS } = getTableColumns(patientSummaries);

/** The assignments that make an upsert replace the whole row. */
const SUMMARY_UPDATES = Object.fromEntries(
  Object.entries(SUMMARY_COLUMNS).map(([key, { name }]) => [key, sql.raw(`excluded.${name}`)]),
);

/** A write to the patient or to a visit clears version, through a trigger. */
export function matchStaleSummary(today: string): SQL {
  const { version, assessedOn, expiresOn } = patientSummaries;
  return sql`(${version} != ${SUMMARY_VERSION} OR ${assessedOn} > ${today}
    OR coalesce(${expiresOn} <= ${today}, 0))`;
}

/** It omits pending and failed analyses, which raise the same flags as no analysis. */
export async function computeRow(
  orm: Orm,
  patient: Patient,
  today: string,
): Promise<PatientListRow> {
  const rows = await orm
    .select({ record: visits.record })
    .from(visits)
    .where(eq(visits.patientId, patient.id));
  const patientVisits = rows.map(({ record }) => record);
  return { patient, summary: summarizePatient(patient, patientVisits, today) };
}

/** Runs one statement, so it needs no transaction. */
export async function storeSummaries(
  orm: Orm,
  rows: PatientListRow[],
  today: string,
): Promise<void> {
  if (rows.length === 0) return;
  const values = rows.map(({ patient, summary }) => ({
    patientId: patient.id,
    version: SUMMARY_VERSION,
    assessedOn: today,
    expiresOn: summary.expiryDate,
    lastActivityMs: Date.parse(summary.lastVisitedAt ?? patient.createdAt),
    needsReview: summary.visitIdsToReview.length > 0,
    recheckDueDate: summary.recheckDueDate,
    awaitingImagingSince: summary.awaitingImagingSince,
    isArchived: patient.archive !== null,
    summary,
  }));
  await orm
    .insert(patientSummaries)
    .values(values)
    .onConflictDoUpdate({ target: patientSummaries.patientId, set: SUMMARY_UPDATES });
}

/** Refreshes the stale summaries that the list shows first. Returns true when more may remain. */
async function refreshBatch(orm: Orm, today: string): Promise<boolean> {
  const staleIds = orm
    .select({ id: patientSummaries.patientId })
    .from(patientSummaries)
    .where(matchStaleSummary(today))
    .orderBy(desc(patientSummaries.lastActivityMs))
    .limit(BATCH_SIZE);
  const patientRows = await orm
    .select({ record: patients.record })
    .from(patients)
    .where(inArray(patients.id, staleIds));
  const rows: PatientListRow[] = [];
  for (const { record } of patientRows) rows.push(await computeRow(orm, record, today));
  await storeSummaries(orm, rows, today);
  return rows.length === BATCH_SIZE;
}

/**
 * Recomputes stale summaries when a list needs them. A query waits for one batch, which covers any
 * ordinary edit. The rest follow in the background, and a change event reports their completion.
 * During a download no batch runs until the pages pause, since they would make it stale again.
 */
export class SummaryRefresher {
  /** Null unless a background run is in progress. */
  private runId: number | null = null;
  private runCount = 0;
  private isNextPageExpected = false;

  constructor(
    private readonly connection: Connection,
    private readonly getNow: () => Date,
  ) {
    // A write ends the run, so that a first sync or an import finishes first. It also makes the
    // list query again, which starts the next run.
    connection.subscribe(({ patientIds, hasMorePages }) => {
      if (patientIds.size === 0) return;
      this.runId = null;
      this.isNextPageExpected = hasMorePages;
    });
  }

  async runQuery<TResult>(query: (orm: Orm, today: string) => Promise<TResult>): Promise<TResult> {
    const hasMore =
      this.runId === null && (this.isNextPageExpected || (await this.refreshNextBatch(null)));
    const resultPromise = this.connection.runQuery((orm) =>
      query(orm, toCalendarDate(this.getNow())),
    );
    if (hasMore && this.runId === null) void this.refreshRemaining();
    return resultPromise;
  }

  private async refreshRemaining(): Promise<void> {
    const runId = ++this.runCount;
    this.runId = runId;
    if (this.isNextPageExpected) {
      this.isNextPageExpected = false;
      await waitForMs(NEXT_PAGE_TIMEOUT_MS);
    }
    let hasMore = true;
    while (hasMore && this.runId === runId) hasMore = await this.refreshNextBatch(runId);
    if (this.runId === runId) this.runId = null;
  }

  /** Returns true when more may remain. A failure, as on a full disk, only leaves summaries stale. */
  private async refreshNextBatch(runId: number | null): Promise<boolean> {
    try {
      return await this.connection.runTransaction(async ({ orm, change }) => {
        if (runId !== null && runId !== this.runId) return false;
        const hasMore = await refreshBatch(orm, toCalendarDate(this.getNow()));
        change.hasSummaryChange = runId !== null && !hasMore;
        return hasMore;
      }, 'sync');
    } catch (error) {
      logError('refresh patient summaries', error);
      return false;
    }
  }
}

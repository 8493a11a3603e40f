import { toCalendarDate } from '@thrum/core/assessment';
import type { Patient } from '@thrum/core/records';
import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { logError } from '../../diagnostics/log';
import type { Connection, Orm } from '../Connection';
import { patients, patientSummaries, visits } from '../schema';
import { summarizePatient, SUMMARY_VERSION, type PatientSummary } from './patientSummary';

/** Screens wait for the connection while one batch is computed. */
const BATCH_SIZE = 25;

/** A write to the patient or to a visit clears version, through a trigger. */
export function matchStaleSummary(today: string): SQL {
  const { version, assessedOn, expiresOn } = patientSummaries;
  return sql`(${version} != ${SUMMARY_VERSION} OR ${assessedOn} > ${today}
    OR coalesce(${expiresOn} <= ${today}, 0))`;
}

/** It omits pending and failed analyses, which raise the same flags as no analysis. */
export async function computeSummary(
  orm: Orm,
  patient: Patient,
  today: string,
): Promise<PatientSummary> {
  const rows = await orm
    .select({ record: visits.record })
    .from(visits)
    .where(eq(visits.patientId, patient.id));
  const patientVisits = rows.map(({ record }) => record);
  return summarizePatient(patient, patientVisits, today);
}

function selectStaleIds(orm: Orm, today: string): Promise<{ id: string }[]> {
  return orm
    .select({ id: patientSummaries.patientId })
    .from(patientSummaries)
    .where(matchStaleSummary(today))
    .orderBy(desc(patientSummaries.lastActivityMs))
    .limit(BATCH_SIZE);
}

/** Refreshes the stale summaries that the list shows first. Returns true when more may remain. */
async function refreshBatch(orm: Orm, today: string): Promise<boolean> {
  const ids = (await selectStaleIds(orm, today)).map(({ id }) => id);
  if (ids.length === 0) return false;

  const values: (typeof patientSummaries.$inferInsert)[] = [];
  for (const { record } of await orm.select().from(patients).where(inArray(patients.id, ids))) {
    const summary = await computeSummary(orm, record, today);
    values.push({
      patientId: record.id,
      version: SUMMARY_VERSION,
      assessedOn: today,
      expiresOn: summary.expiryDate,
      lastActivityMs: Date.parse(summary.lastVisitedAt ?? record.createdAt),
      needsReview: summary.visitIdsToReview.length > 0,
      recheckDueDate: summary.recheckDueDate,
      awaitingImagingSince: summary.awaitingImagingSince,
      isArchived: record.archive !== null,
      summary,
    });
  }
  await orm.delete(patientSummaries).where(inArray(patientSummaries.patientId, ids));
  await orm.insert(patientSummaries).values(values);
  return ids.length === BATCH_SIZE;
}

/**
 * Recomputes stale summaries when a list needs them. A query waits for one batch, which covers any
 * ordinary edit. The rest follow in the background, and a change event reports their completion.
 */
export class SummaryRefresher {
  /** Null unless a background run is in progress. */
  private runId: number | null = null;
  private runCount = 0;

  constructor(
    private readonly connection: Connection,
    private readonly getNow: () => Date,
  ) {
    // A write ends the run, so that a first sync or an import finishes first. It also makes the
    // list query again, which starts the next run.
    connection.subscribe(({ patientIds }) => {
      if (patientIds.size > 0) this.runId = null;
    });
  }

  async runQuery<TResult>(query: (orm: Orm, today: string) => Promise<TResult>): Promise<TResult> {
    const hasMore = this.runId === null && (await this.refreshNextBatch(null));
    const resultPromise = this.connection.runQuery((orm) =>
      query(orm, toCalendarDate(this.getNow())),
    );
    if (hasMore && this.runId === null) void this.refreshRemaining();
    return resultPromise;
  }

  private async refreshRemaining(): Promise<void> {
    const runId = ++this.runCount;
    this.runId = runId;
    let hasMore = true;
    while (hasMore) hasMore = await this.refreshNextBatch(runId);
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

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
      lastActivityMs: Date.parse(summary.lastVisitDate ?? record.createdAt),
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
  private isRefreshing = false;

  constructor(
    private readonly connection: Connection,
    private readonly getNow: () => Date,
  ) {}

  async runQuery<TResult>(query: (orm: Orm, today: string) => Promise<TResult>): Promise<TResult> {
    if (!this.isRefreshing && (await this.refreshNextBatch())) void this.refreshRemaining();
    return this.connection.runQuery((orm) => query(orm, toCalendarDate(this.getNow())));
  }

  private async refreshRemaining(): Promise<void> {
    if (this.isRefreshing) return;
    this.isRefreshing = true;
    while (this.isRefreshing) this.isRefreshing = await this.refreshNextBatch();
  }

  /** A failure, as on a full disk, only leaves summaries stale. */
  private async refreshNextBatch(): Promise<boolean> {
    try {
      return await this.connection.runTransaction(async ({ orm, change }) => {
        const hasMore = await refreshBatch(orm, toCalendarDate(this.getNow()));
        change.hasSummaryChange = this.isRefreshing && !hasMore;
        return hasMore;
      }, 'sync');
    } catch (error) {
      logError('refresh patient summaries', error);
      return false;
    }
  }
}

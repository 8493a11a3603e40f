import { hasOverride, type DecisionRecord } from '../assessment';
import { canEditRecording } from '../clinical';
import type { RecordChange, Site, Visit } from '../records';
import { getAttribution } from './edits';
import type { Versions } from './mergeNotes';
import { addReplacedValues } from './mergeRecord';
import { applyChanges, getChangeKey, getValueAtPath } from './recordChanges';

export const DECISION_FIELDS = ['overrideGrade', 'overrideEtiology', 'overrideStage'] as const;
type DecisionField = (typeof DECISION_FIELDS)[number];

interface Decision {
  /** Decisions with one subject exclude each other, even when different records hold them. */
  subject: string;
  value: unknown;
  change: RecordChange;
}

/** Returns true when a vet has decided on the recording, so that staff may not move it. */
export function hasDecision(visit: Visit, recordingId: string): boolean {
  return !canEditRecording({ role: 'staff' }, visit, recordingId);
}

/** Returns the local moves to another site of recordings on which remote has since decided. */
export function listRefusedMoves({ base, local, remote }: Versions<Visit>): RecordChange[] {
  return local.recordings.flatMap(({ id, site }): RecordChange[] => {
    const path = ['recordings', id, 'site'];
    const isMoved = [base, remote].every((visit) => (getValueAtPath(visit, path) ?? site) !== site);
    const isRefused = isMoved && hasDecision(remote, id) && !hasDecision(base, id);
    return isRefused ? [{ type: 'set', path, values: { site } }] : [];
  });
}

function findSite(visit: Visit, record: DecisionRecord): Site | undefined {
  if ('site' in record) return record.site;
  return visit.recordings.find(({ id }) => id === record.recordingId)?.site;
}

/**
 * Returns a change that sets the decisions at recordPath, or null when there are none. Its values
 * name the site too, so that it can be shown and restored after the record is gone.
 */
export function describeDecisions(
  visit: Visit,
  recordPath: string[],
  fields: readonly DecisionField[] = DECISION_FIELDS,
): RecordChange | null {
  const record = getValueAtPath(visit, recordPath) as DecisionRecord;
  const setFields = fields.filter((field) => record[field] !== null);
  if (setFields.length === 0) return null;
  const decisions = Object.fromEntries(setFields.map((field) => [field, record[field]]));
  const values = { ...decisions, site: findSite(visit, record) };
  return { type: 'set', path: [...recordPath, setFields[0]], values };
}

function listNewDecisions(base: Visit, visit: Visit): Decision[] {
  return (['analyses', 'gradesByEar'] as const).flatMap((listName) =>
    visit[listName].flatMap((record) =>
      DECISION_FIELDS.flatMap((field) => {
        const value = record[field];
        const change = describeDecisions(visit, [listName, record.id], [field]);
        if (change === null || getValueAtPath(base, change.path) === value) return [];
        const takeKey = record.recordingId ?? findSite(visit, record);
        return [{ subject: field === 'overrideGrade' ? `grade/${takeKey}` : field, value, change }];
      }),
    ),
  );
}

/** Withdraws each new remote decision that local has made again in another record, and shows it. */
export function resolveConflictingDecisions(
  mergedVisit: Visit,
  versions: Versions<Visit>,
  createId: () => string,
): Visit {
  const localDecisions = listNewDecisions(versions.base, versions.local).filter(
    ({ change, value }) => getValueAtPath(mergedVisit, change.path) === value,
  );
  const findConflictingDecision = ({ subject, change }: Decision): Decision | undefined =>
    localDecisions.find(
      (decision) => decision.subject === subject && decision.change.path[1] !== change.path[1],
    );
  const losingChanges = listNewDecisions(versions.base, versions.remote)
    .filter((decision) => (findConflictingDecision(decision) ?? decision).value !== decision.value)
    .map(({ change }) => change);
  if (losingChanges.length === 0) return mergedVisit;

  const withdrawals = losingChanges.map((change) => ({
    ...change,
    values: { [change.path[2]]: null },
  }));
  const visit = applyChanges(mergedVisit, withdrawals);
  return addReplacedValues(
    { ...visit, gradesByEar: visit.gradesByEar.filter(hasOverride) },
    losingChanges.map((change) => ({
      ...change,
      ...getAttribution(versions, getChangeKey(change)),
    })),
    createId,
  );
}

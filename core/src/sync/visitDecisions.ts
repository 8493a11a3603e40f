import { hasOverride, type DecisionRecord } from '../assessment';
import { canEditRecording } from '../clinical';
import { gradeByEarSchema, type RecordChange, type Site, type Visit } from '../records';
import { getAttribution } from './edits';
import type { Versions } from './mergeNotes';
import { addReplacedValues } from './mergeRecord';
import { applyChanges, getChangeKey, getValueAtPath } from './recordChanges';

export const DECISION_FIELDS = ['overrideGrade', 'overrideEtiology', 'overrideStage'] as const;
type DecisionField = (typeof DECISION_FIELDS)[number];

const DECISION_LISTS = ['analyses', 'gradesByEar'] as const;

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
  return DECISION_LISTS.flatMap((listName) =>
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

function listNewFields(base: Visit, visit: Visit, recordPath: string[]): DecisionField[] {
  return DECISION_FIELDS.filter((field) => {
    const value = getValueAtPath(visit, [...recordPath, field]) ?? null;
    return value !== null && value !== getValueAtPath(base, [...recordPath, field]);
  });
}

function listSeparations(
  { base, local, remote }: Versions<Visit>,
  recordPath: string[],
  createId: () => string,
): RecordChange[] {
  const [baseRecord, localRecord, remoteRecord] = [base, local, remote].map(
    (visit) => getValueAtPath(visit, recordPath) as DecisionRecord | undefined,
  );
  if (!baseRecord || !localRecord || localRecord.overriddenBy === remoteRecord?.overriddenBy)
    return [];
  const keepsRemoteDecision = listNewFields(base, remote, recordPath).some(
    (field) => localRecord[field] === baseRecord[field],
  );
  if (!keepsRemoteDecision) return [];

  const movedFields = listNewFields(base, local, recordPath);
  const { overriddenBy, overriddenAt, isOverrideExplicit } = baseRecord;
  const withdrawnValues = Object.fromEntries(movedFields.map((field) => [field, null]));
  const reversal: RecordChange = {
    type: 'set',
    path: [...recordPath, 'overriddenBy'],
    values: { ...withdrawnValues, overriddenBy, overriddenAt, isOverrideExplicit },
  };
  if (movedFields.length === 0) return [reversal];

  const ownRecord = gradeByEarSchema.parse({
    ...Object.fromEntries(
      DECISION_FIELDS.map((field) => [
        field,
        movedFields.includes(field) ? localRecord[field] : null,
      ]),
    ),
    id: createId(),
    site: findSite(local, localRecord),
    recordingId: localRecord.recordingId,
    createdAt: localRecord.overriddenAt ?? localRecord.createdAt,
    overriddenBy: localRecord.overriddenBy,
    overriddenAt: localRecord.overriddenAt,
    isOverrideExplicit: true,
  });
  return [reversal, { type: 'add', path: ['gradesByEar', ownRecord.id], values: ownRecord }];
}

/**
 * A record has one author. So where a new decision of another vet will stay in it, this returns local
 * with that record left to them, and with its own new decisions in a record of their own.
 */
export function separateAuthors(versions: Versions<Visit>, createId: () => string): Visit {
  const { local } = versions;
  const changes = DECISION_LISTS.flatMap((listName) =>
    local[listName].flatMap(({ id }) => listSeparations(versions, [listName, id], createId)),
  );
  return applyChanges(local, changes);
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
  const losingDecisions = listNewDecisions(versions.base, versions.remote).filter(
    (decision) => (findConflictingDecision(decision) ?? decision).value !== decision.value,
  );
  if (losingDecisions.length === 0) return mergedVisit;

  // Moving a decision to another record also changes its old one, which is the same conflict.
  const conflictKeys = losingDecisions
    .flatMap((decision) => [decision, findConflictingDecision(decision) ?? decision])
    .map(({ change }) => getChangeKey(change));
  const earlierValues = [...versions.local.replacedValues, ...versions.remote.replacedValues];
  const replacedValues = mergedVisit.replacedValues.filter(
    (value) =>
      !conflictKeys.includes(getChangeKey(value)) ||
      earlierValues.some(({ id }) => id === value.id),
  );
  const losingChanges = losingDecisions.map(({ change }) => change);

  const withdrawals = losingChanges.map((change) => ({
    ...change,
    values: { [change.path[2]]: null },
  }));
  const visit = applyChanges(mergedVisit, withdrawals);
  return addReplacedValues(
    { ...visit, gradesByEar: visit.gradesByEar.filter(hasOverride), replacedValues },
    losingChanges.map((change) => ({
      ...change,
      ...getAttribution(versions, getChangeKey(change)),
    })),
    createId,
  );
}

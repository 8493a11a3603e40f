import { assessSites, decideResult, type ResultChanges } from '../assessment';
import {
  patientSchema,
  visitSchema,
  type GradeByEar,
  type Patient,
  type ReplacedValue,
  type SyncedRecord,
  type User,
  type Visit,
} from '../records';
import type { AuthorizationContext } from './authorization';
import { authorizePatient } from './authorizePatient';
import { authorizeVisit } from './authorizeVisit';
import { applyChanges, getValueAtPath } from './recordChanges';
import { DECISION_FIELDS } from './visitDecisions';

interface SettlementContext {
  user: Pick<User, 'id' | 'role' | 'displayName'>;
  now: Date;
  createId(): string;
}

/** Keeps the record's current value. */
export function dismissReplacedValue<TRecord extends SyncedRecord>(
  record: TRecord,
  replacedValueId: string,
): TRecord {
  const replacedValues = record.replacedValues.filter(({ id }) => id !== replacedValueId);
  return { ...record, replacedValues };
}

function isDecision({ path }: ReplacedValue): boolean {
  return DECISION_FIELDS.some((field) => field === path[2]);
}

/** Whoever restores an entry or a text becomes its author, since nobody writes in another's name. */
function applyAsOwnChange<TRecord extends object>(
  record: TRecord,
  replacedValue: ReplacedValue,
  { user }: SettlementContext,
): TRecord {
  const values = { ...replacedValue.values };
  if (values.authorId) values.authorId = user.id;
  for (const field of ['confirmedBy', 'retractedBy', 'retakeConfirmedBy']) {
    if (values[field]) values[field] = user.role === 'vet' ? user.id : null;
  }
  return applyChanges(record, [{ ...replacedValue, values }]);
}

function createAuthorizationContext(context: SettlementContext): AuthorizationContext {
  return {
    ...context,
    reportViolation(_code, message) {
      throw new Error(message);
    },
  };
}

function restoreDecision(
  visit: Visit,
  { path, values }: ReplacedValue,
  { user, now, createId }: SettlementContext,
): Visit {
  const decisions = values as Partial<GradeByEar>;
  const changes: ResultChanges = {
    grade: decisions.overrideGrade,
    etiology: decisions.overrideEtiology,
    stage: decisions.overrideStage,
  };
  const record = getValueAtPath(visit, path.slice(0, 2)) as Partial<GradeByEar> | undefined;
  const sites = assessSites(visit);
  const takes = sites.flatMap(({ site, takes }) => takes.map(({ id }) => ({ site, takeId: id })));
  // With its own take gone, a grade becomes one by ear. A cause or a stage is the whole visit's.
  const take =
    takes.find(({ takeId }) => takeId === record?.recordingId || takeId === record?.id) ??
    (changes.grade === undefined ? takes.at(0) : undefined);
  return decideResult(visit, {
    ...(take ?? { site: decisions.site ?? sites[0].site, takeId: null }),
    changes,
    vetId: user.id,
    decidedAt: now.toISOString(),
    newId: createId(),
  });
}

/** Returns the patient with replacedValue applied in place of the current value. */
export function restorePatientValue(
  patient: Patient,
  replacedValue: ReplacedValue,
  context: SettlementContext,
): Patient {
  const settledPatient = dismissReplacedValue(patient, replacedValue.id);
  const editedPatient = patientSchema.parse(
    applyAsOwnChange(settledPatient, replacedValue, context),
  );
  return authorizePatient(editedPatient, patient, createAuthorizationContext(context));
}

/** Returns the visit with replacedValue applied in place of the current value. */
export function restoreVisitValue(
  visit: Visit,
  replacedValue: ReplacedValue,
  context: SettlementContext,
): Visit {
  const restoreValue = isDecision(replacedValue) ? restoreDecision : applyAsOwnChange<Visit>;
  const settledVisit = dismissReplacedValue(visit, replacedValue.id);
  const editedVisit = visitSchema.parse(restoreValue(settledVisit, replacedValue, context));
  return authorizeVisit(editedVisit, visit, createAuthorizationContext(context));
}

import type { Analysis, GradeByEar, Patient, Visit } from '@thrum/core/records';

// A fact is one value that a person wrote, as text. It is found by scanning a record as plain JSON,
// so that the checker shares no code with the merge.

/** The actions put a token in each text that they write, and no two tokens are equal. */
const TOKEN_PATTERN = /token-[\d-]+/g;

/** The actions never write the same number twice in one of these fields. */
const UNIQUE_NUMBER_FIELDS = ['weightKg', 'sleepingBreathsPerMinute'];

const DECISION_FIELDS = ['overrideGrade', 'overrideEtiology', 'overrideStage'];

/** These have few values, so their facts name the visit. */
const VISIT_CHOICE_FIELDS = ['heartFailure', 'hasCough', 'hasGallop'];

/** Each visit date that a person chooses is a different day of this year, which no clock shows. */
export const CHOSEN_YEAR = '2001';

interface FactScope {
  recordId: string;
  itemId: unknown;
}

/** A merge can move a decision to another record of its take, so a fact names the take. */
const takeIdsByRecordId = new Map<unknown, string>();

function getTakeId(recordId: unknown): unknown {
  return takeIdsByRecordId.get(recordId) ?? recordId;
}

function listDecisionRecords(record: Patient | Visit): (Analysis | GradeByEar)[] {
  return 'patientId' in record ? [...record.analyses, ...record.gradesByEar] : [];
}

/** Returns each grade that a vet has set, with the vet whom the record credits. */
export function listGradeCredits(records: (Patient | Visit)[]): string[] {
  return records
    .flatMap(listDecisionRecords)
    .filter(({ overrideGrade }) => overrideGrade !== null)
    .map(
      ({ id, overrideGrade, overriddenBy }) =>
        `grade ${overrideGrade} on ${getTakeId(id)} by ${overriddenBy}`,
    );
}

function collectFacts(value: unknown, scope: FactScope, facts: Set<string>): void {
  if (typeof value === 'string') value.match(TOKEN_PATTERN)?.forEach((token) => facts.add(token));
  if (typeof value !== 'object' || value === null) return;

  const fields = value as Record<string, unknown>;
  // A replaced value names the item that it belonged to in its path.
  const itemId = Array.isArray(fields.path) ? fields.path[1] : (fields.id ?? scope.itemId);
  for (const [name, field] of Object.entries(fields)) {
    if (field === null) continue;
    const fact = typeof field === 'object' ? name : `${name} ${String(field)}`;
    if (UNIQUE_NUMBER_FIELDS.includes(name) || fact.startsWith(`date ${CHOSEN_YEAR}`))
      facts.add(fact);
    else if (DECISION_FIELDS.includes(name)) facts.add(`${fact} on ${getTakeId(itemId)}`);
    else if (VISIT_CHOICE_FIELDS.includes(name)) facts.add(`${fact} on ${scope.recordId}`);
    else collectFacts(field, { ...scope, itemId }, facts);
  }
}

/** Returns what records show: their current values, and those that they list as replaced. */
export function listFacts(records: (Patient | Visit)[]): Set<string> {
  const facts = new Set<string>();
  for (const record of records) {
    for (const { id, recordingId } of listDecisionRecords(record)) {
      if (recordingId !== null && !takeIdsByRecordId.has(id))
        takeIdsByRecordId.set(id, recordingId);
    }
    // A signature and the item of a refused removal hold copies, which do not keep a value present.
    const replacedValues = record.replacedValues.filter(({ type }) => type !== 'remove');
    const isWeightCarriedOver = 'patientId' in record && record.isWeightMeasured === false;
    const weight = isWeightCarriedOver && { weightKg: null };
    const content = { ...record, ...weight, replacedValues, signature: null };
    collectFacts(content, { recordId: record.id, itemId: null }, facts);
  }
  return facts;
}

export function listTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

import type { Patient, Visit } from '@thrum/core/records';

// A fact is one value that a person wrote, as text. It is found by scanning a record as plain JSON,
// so that the checker shares no code with the merge.

/** The actions put a token in each text that they write, and no two tokens are equal. */
const TOKEN_PATTERN = /token-[\d-]+/g;

/** The actions never write the same number twice in one of these fields. */
const UNIQUE_NUMBER_FIELDS = ['weightKg', 'sleepingBreathsPerMinute'];

const DECISION_FIELDS = ['overrideGrade', 'overrideEtiology', 'overrideStage'];

function collectFacts(value: unknown, parentId: unknown, facts: Set<string>): void {
  if (typeof value === 'string') value.match(TOKEN_PATTERN)?.forEach((token) => facts.add(token));
  if (typeof value !== 'object' || value === null) return;

  const fields = value as Record<string, unknown>;
  // A replaced value names the item that it belonged to in its path.
  const id = Array.isArray(fields.path) ? fields.path[1] : (fields.id ?? parentId);
  for (const [name, field] of Object.entries(fields)) {
    if (field === null) continue;
    if (UNIQUE_NUMBER_FIELDS.includes(name)) facts.add(`${name} ${field}`);
    else if (DECISION_FIELDS.includes(name)) facts.add(`${name} ${field} on ${id}`);
    else collectFacts(field, id, facts);
  }
}

/** Returns what records show: their current values, and those that they list as replaced. */
export function listFacts(records: (Patient | Visit)[]): Set<string> {
  const facts = new Set<string>();
  for (const record of records) {
    // A signature and the item of a refused removal hold copies, which do not keep a value present.
    const replacedValues = record.replacedValues.filter(({ type }) => type !== 'remove');
    const isWeightCarriedOver = 'patientId' in record && record.isWeightMeasured === false;
    const weight = isWeightCarriedOver && { weightKg: null };
    collectFacts({ ...record, ...weight, replacedValues, signature: null }, null, facts);
  }
  return facts;
}

export function listTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

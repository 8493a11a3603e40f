import type { Patient } from '../records';
import type { ColumnMatches } from './columns';
import { DogIndex, getNameKey } from './DogIndex';
import {
  askOtherName,
  askSameName,
  askSpecies,
  type ImportAnswers,
  type ImportQuestion,
} from './questions';
import type { RowValues } from './readRow';
import type { Table } from './readTable';
import { createPatientFields, getChanges, type NewPatient, type StoredDog } from './updates';

export interface ImportRequest {
  table: Table;
  matches: ColumnMatches;
  answers: ImportAnswers;
  storedDogs: StoredDog[];
  today: string;
}

export interface SkippedRow {
  rowNumber: number;
  name: string;
  /** For users. */
  reason: string;
}

interface PatientUpdate {
  patient: Patient;
  changes: Partial<Patient>;
  /** Applies the row to the patient as stored when the import runs. */
  edit: (storedPatient: Patient) => Patient;
}

export interface ImportPlan {
  additions: NewPatient[];
  updates: PatientUpdate[];
  unchangedCount: number;
  /** The rows that may be dogs, in file order. */
  skippedRows: SkippedRow[];
  /** Listed apart, because a mixed practice's cats would hide the skipped dogs. */
  otherSpeciesRows: SkippedRow[];
}

export interface ValueRow {
  rowNumber: number;
  values: RowValues;
  hasSpecies: boolean;
}

type Match = { dog: StoredDog | null } | { skipReason: string } | { question: ImportQuestion };

const NO_WEIGHT_REASON = 'No weight. Add it to the file, or add this dog at its next visit';

/** Decides which of candidates, none of which equals the row, it updates. A null dog adds one. */
function matchChangedRow(
  { rowNumber, values }: ValueRow,
  candidates: StoredDog[],
  isMatchedById: boolean,
  answers: ImportAnswers,
): Match {
  if (candidates.length === 0) return { dog: null };
  if (candidates.length > 1) return { skipReason: `Matches ${candidates.length} dogs in Thrum` };
  const [dog] = candidates;
  const { id, name, practiceId, birthDate } = dog.patient;

  if (isMatchedById) {
    const isSameDog = id === values.thrumId || getNameKey(name) === getNameKey(values.name);
    if (isSameDog || answers.otherName === 'rename') return { dog };
    if (answers.otherName === 'skip') return { skipReason: `Its ID belongs to ${name}` };
    return { question: askOtherName(rowNumber, values.name, name) };
  }
  const isSameDog = birthDate === values.birthDate || (practiceId !== '' && !!values.practiceId);
  if (isSameDog || answers.sameName === 'same') return { dog };
  if (answers.sameName === 'different') return { dog: null };
  return { question: askSameName(rowNumber, values.name) };
}

function hasSameStatus({ patient }: StoredDog, { values }: ValueRow): boolean {
  return Boolean(patient.archive) === Boolean(values.archive);
}

/**
 * Adds each row's outcome to plan, or returns the first open question. Each stored dog matches at
 * most one row. Owners reuse names, so a row with the dog's ID has priority, then one that is archived
 * exactly when the dog is, then one that equals the dog.
 */
export function matchRows(
  rows: ValueRow[],
  { storedDogs, matches, answers, today }: ImportRequest,
  plan: ImportPlan,
): ImportQuestion | null {
  const index = new DogIndex(
    storedDogs,
    rows.map(({ values }) => values),
  );
  const searches = rows.map((row) => {
    const dogsWithId = index.findById(row.values);
    const isMatchedById = dogsWithId.length > 0;
    return {
      row,
      isMatchedById,
      dogs: isMatchedById ? dogsWithId : index.findByNameAndOwner(row.values),
    };
  });
  const dogsWithListedId = new Set(
    searches.flatMap(({ isMatchedById, dogs }) => (isMatchedById ? dogs : [])),
  );
  const dogsWithListedStatus = new Set(
    searches.flatMap(({ row, dogs }) => dogs.filter((dog) => hasSameStatus(dog, row))),
  );
  const isReservedForOtherRow = (dog: StoredDog, row: ValueRow): boolean =>
    dogsWithListedId.has(dog) || (dogsWithListedStatus.has(dog) && !hasSameStatus(dog, row));
  const claimedDogs = new Set<StoredDog>();
  const listCandidates = ({ row, dogs, isMatchedById }: (typeof searches)[number]): StoredDog[] =>
    dogs.filter(
      (dog) => !claimedDogs.has(dog) && (isMatchedById || !isReservedForOtherRow(dog, row)),
    );

  const changedSearches = searches.filter((search) => {
    const equalDog = listCandidates(search).find(
      (dog) => Object.keys(getChanges(dog, search.row.values, today)).length === 0,
    );
    if (equalDog !== undefined) claimedDogs.add(equalDog);
    return equalDog === undefined;
  });
  plan.unchangedCount = claimedDogs.size;

  for (const search of changedSearches) {
    const { rowNumber, values, hasSpecies } = search.row;
    const skipRow = (reason: string): void => {
      plan.skippedRows.push({ rowNumber, name: values.name, reason });
    };
    const match = matchChangedRow(
      search.row,
      listCandidates(search),
      search.isMatchedById,
      answers,
    );
    if ('question' in match) return match.question;
    if ('skipReason' in match) {
      skipRow(match.skipReason);
    } else if (match.dog !== null) {
      const { dog } = match;
      claimedDogs.add(dog);
      plan.updates.push({
        patient: dog.patient,
        changes: getChanges(dog, values, today),
        edit: (patient) => ({ ...patient, ...getChanges({ ...dog, patient }, values, today) }),
      });
    } else if (matches.species === undefined && answers.species === undefined) {
      return askSpecies();
    } else if (!hasSpecies && answers.species !== 'dogs') {
      skipRow('No species');
    } else if (values.weightKg === undefined) {
      skipRow(NO_WEIGHT_REASON);
    } else {
      plan.additions.push(createPatientFields(values, values.weightKg, today));
    }
  }
  return null;
}

import type { Patient } from '../records';
import { isDog } from './cellValues';
import type { ColumnMatches } from './columns';
import { DogIndex, getNameKey } from './DogIndex';
import {
  askFirstRow,
  askOtherName,
  askSameName,
  askWeightUnit,
  findDateOrder,
  type ImportAnswers,
  type ImportQuestion,
  type TextRow,
} from './questions';
import { getRowTexts, readRow, RowError, type RowFormat, type RowValues } from './readRow';
import type { Table } from './readTable';
import { createPatientFields, getChanges, type NewPatient, type StoredDog } from './updates';

interface ImportRequest {
  table: Table;
  matches: ColumnMatches;
  answers: ImportAnswers;
  storedDogs: StoredDog[];
  today: string;
}

interface SkippedRow {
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
  /** In file order. */
  skippedRows: SkippedRow[];
}

interface ValueRow {
  rowNumber: number;
  values: RowValues;
  /** True when the file has a species column that this row leaves blank. */
  lacksSpecies: boolean;
}

type Match = { dog: StoredDog | null } | { skipReason: string } | { question: ImportQuestion };

/** Returns the readable rows, without repeats, and adds the others to skippedRows. */
function readRows(
  rows: (TextRow & { hasExtraCells: boolean })[],
  format: RowFormat,
  hasSpeciesColumn: boolean,
  skippedRows: SkippedRow[],
): ValueRow[] {
  const rowNumberByKey = new Map<string, number>();
  return rows.flatMap(({ rowNumber, texts, hasExtraCells }) => {
    try {
      if (hasExtraCells) throw new RowError('Has more cells than there are headings');
      const values = readRow(texts, format);
      const id = values.thrumId ?? values.practiceId;
      const key = id?.toLowerCase() ?? JSON.stringify(values);
      const firstRowNumber = rowNumberByKey.get(key);
      if (firstRowNumber !== undefined) {
        throw new RowError(`${id ? 'Has the same ID as' : 'Repeats'} row ${firstRowNumber}`);
      }
      rowNumberByKey.set(key, rowNumber);
      return { rowNumber, values, lacksSpecies: hasSpeciesColumn && texts.species === '' };
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skippedRows.push({ rowNumber, name: texts.name, reason: error.message });
      return [];
    }
  });
}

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

/** Each stored dog matches at most one row. A row that equals a dog has the first claim to it. */
function matchRows(
  rows: ValueRow[],
  { storedDogs, answers, today }: ImportRequest,
  plan: ImportPlan,
): ImportQuestion | null {
  const index = new DogIndex(storedDogs);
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
  const claimedDogs = new Set<StoredDog>();
  const listCandidates = ({ dogs, isMatchedById }: (typeof searches)[number]): StoredDog[] =>
    dogs.filter((dog) => !claimedDogs.has(dog) && (isMatchedById || !dogsWithListedId.has(dog)));

  const changedSearches = searches.filter((search) => {
    const equalDog = listCandidates(search).find(
      (dog) => Object.keys(getChanges(dog, search.row.values, today)).length === 0,
    );
    if (equalDog !== undefined) claimedDogs.add(equalDog);
    return equalDog === undefined;
  });
  plan.unchangedCount = claimedDogs.size;

  for (const search of changedSearches) {
    const { rowNumber, values, lacksSpecies } = search.row;
    const skipRow = (reason: string): unknown =>
      plan.skippedRows.push({ rowNumber, name: values.name, reason });
    const match = matchChangedRow(
      search.row,
      listCandidates(search),
      search.isMatchedById,
      answers,
    );
    if ('question' in match) return match.question;
    if ('skipReason' in match) skipRow(match.skipReason);
    else if (match.dog !== null) {
      const { dog } = match;
      claimedDogs.add(dog);
      plan.updates.push({
        patient: dog.patient,
        changes: getChanges(dog, values, today),
        edit: (patient) => ({ ...patient, ...getChanges({ ...dog, patient }, values, today) }),
      });
    } else if (lacksSpecies) skipRow('No species');
    else if (values.weightKg === undefined) skipRow('No weight, which a new dog needs');
    else plan.additions.push(createPatientFields(values, values.weightKg, today));
  }
  return null;
}

/**
 * An unquoted delimiter, as in 9,5, shifts a row's cells, and the extra one can be blank. Blank extra
 * cells are unlimited when no row is as long as the headings, since every row then ends in them.
 */
function getMaxCellCount({ headingRow, rows }: Table): number {
  const headingCount = headingRow.cells.length;
  const hasRowOfThatLength = rows.some(
    ({ cells }) => cells.length === headingCount && cells[0] !== headingRow.cells[0],
  );
  return hasRowOfThatLength ? headingCount : Infinity;
}

/** Returns what importing would do, or the next question that must be answered first. */
export function planImport(
  request: ImportRequest,
): { plan: ImportPlan } | { question: ImportQuestion } {
  const { table, matches, answers, today } = request;
  const { headingRow, suggestedMatches } = table;
  if (Object.keys(suggestedMatches).length === 0 && answers.firstRow === undefined) {
    return { question: askFirstRow(headingRow) };
  }

  const hasHeadings = answers.firstRow !== 'patient';
  const headings = getRowTexts(hasHeadings ? headingRow : { ...headingRow, cells: [] }, matches);
  const maxCellCount = getMaxCellCount(table);
  const rows = (hasHeadings ? table.rows : [headingRow, ...table.rows])
    .map((row) => ({
      rowNumber: row.rowNumber,
      texts: getRowTexts(row, matches),
      hasExtraCells:
        row.cells.length > maxCellCount ||
        row.cells.slice(headingRow.cells.length).some((cell) => cell.trim() !== ''),
    }))
    // A printed list repeats its headings on each page.
    .filter(
      ({ texts }) =>
        !hasHeadings || texts.name !== headings.name || texts.weight !== headings.weight,
    );

  const dogRows = rows.filter(
    ({ texts }) => texts.name !== '' && (texts.species === '' || isDog(texts.species)),
  );
  const weightQuestion = answers.weightUnit ? null : askWeightUnit(dogRows, headings.weight);
  if (weightQuestion !== null) return { question: weightQuestion };
  const dateOrder = answers.dateOrder ?? findDateOrder(rows, today);
  if (typeof dateOrder !== 'string') return { question: dateOrder };

  const plan: ImportPlan = { additions: [], updates: [], unchangedCount: 0, skippedRows: [] };
  const format = { headings, dateOrder, weightUnit: answers.weightUnit ?? '', today };
  const valueRows = readRows(rows, format, matches.species !== undefined, plan.skippedRows);
  const question = matchRows(valueRows, request, plan);
  plan.skippedRows.sort((a, b) => a.rowNumber - b.rowNumber);
  return question === null ? { plan } : { question };
}

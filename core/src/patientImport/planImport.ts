import { hasNeuteredCodes, isDog } from './cellValues';
import {
  matchRows,
  type ImportPlan,
  type ImportRequest,
  type SkippedRow,
  type ValueRow,
} from './matchRows';
import {
  askAgeUnit,
  askFirstRow,
  askWeightUnit,
  findDateOrder,
  type ImportQuestion,
  type TextRow,
} from './questions';
import { getRowTexts, quoteCell, readRow, RowError, type RowFormat } from './readRow';
import type { Table } from './readTable';

interface ListedRow extends TextRow {
  hasExtraCells: boolean;
}

/** The species cell of a row with extra cells may hold another column's value. */
function isOtherSpecies({ texts, hasExtraCells }: ListedRow): boolean {
  return !hasExtraCells && texts.species !== '' && !isDog(texts.species);
}

/** Returns the readable rows, without repeats, and adds the others to skippedRows. */
function readRows(rows: ListedRow[], format: RowFormat, skippedRows: SkippedRow[]): ValueRow[] {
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
      return { rowNumber, values, hasSpecies: texts.species !== '' };
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skippedRows.push({ rowNumber, name: texts.name, reason: error.message });
      return [];
    }
  });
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

  const dogRows = rows.filter((row) => !isOtherSpecies(row));
  const namedRows = dogRows.filter(({ texts }) => texts.name !== '');
  const unitQuestion =
    (answers.weightUnit ? null : askWeightUnit(namedRows, headings.weight)) ??
    (answers.ageUnit ? null : askAgeUnit(namedRows, headings.age));
  if (unitQuestion !== null) return { question: unitQuestion };
  const dateOrder = answers.dateOrder ?? findDateOrder(rows, today);
  if (typeof dateOrder !== 'string') return { question: dateOrder };

  const otherSpeciesRows = rows.filter(isOtherSpecies).map(({ rowNumber, texts }) => ({
    rowNumber,
    name: texts.name,
    reason: `Species ${quoteCell(texts.species)} is not a dog`,
  }));
  const plan: ImportPlan = {
    additions: [],
    updates: [],
    unchangedCount: 0,
    skippedRows: [],
    otherSpeciesRows,
  };
  const format = {
    headings,
    dateOrder,
    weightUnit: answers.weightUnit ?? '',
    ageUnit: answers.ageUnit ?? '',
    hasNeuteredCodes: hasNeuteredCodes(rows.map(({ texts }) => texts.neutered)),
    today,
  };
  const valueRows = readRows(dogRows, format, plan.skippedRows);
  const question = matchRows(valueRows, request, plan);
  plan.skippedRows.sort((a, b) => a.rowNumber - b.rowNumber);
  return question === null ? { plan } : { question };
}

import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { matchColumns, type ColumnMatches } from './columns';

const MAX_ROW_COUNT = 50_000;
const MAX_SIZE_MIB = 20;
const MAX_COLUMN_COUNT = 500;
const DELIMITERS = [',', ';', '\t', '|'];
/** The heading row is searched for within this many rows. */
const PREVIEW_ROW_COUNT = 30;

/** A binary file, such as a workbook, has NUL in its first line. A fixed-width export pads cells with it. */
const OTHER_FORMAT_PATTERN = /^(?:[^\n]*\0|PK\p{Cc}|\s*(?:%PDF|[<{[]))/u;

const SAVE_AS_CSV = 'In your spreadsheet, choose Save As, then CSV.';

/** Its message is for users. */
export class PatientListError extends Error {
  override name = 'PatientListError';
}

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  headingRow: TableRow;
  /** The rows below headingRow that are not blank. */
  rows: TableRow[];
  suggestedMatches: ColumnMatches;
}

export function assertPatientListSize(byteCount: number): void {
  if (byteCount > MAX_SIZE_MIB * 1024 * 1024) {
    throw new PatientListError(
      `This file is over the limit of ${MAX_SIZE_MIB} MiB. Split it into smaller files.`,
    );
  }
}

/** A byte order mark decides the encoding. Without one, bytes that are not UTF-8 are Windows-1252. */
function decodeText(bytes: Uint8Array): string {
  if (bytes[1] === 0 && bytes[0] !== 0) return legacyHookDecode(bytes, 'utf-16le');
  if (bytes[0] === 0 && bytes[1] !== 0) return legacyHookDecode(bytes, 'utf-16be');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}

/** Removes invisible characters, and the two ways of keeping a spreadsheet from evaluating a cell. */
export function cleanCell(cell: string): string {
  return cell
    .replace(/[\u200B\u200E\u200F\uFEFF]|(?![\t\n\r])\p{Cc}/gu, '')
    .trim()
    .replace(/^'(?=[=+\-@\t\n]|\d[\dEe/-]*$)|^="(.*)"$/, '$1')
    .trim();
}

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** The heading row has the most recognized headings, or else is the first of the widest rows. */
function findLayout(text: string): { delimiter: string; headingIndex: number } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: PREVIEW_ROW_COUNT }).data.map(
      (cells, headingIndex) => {
        const headings = cells.slice(0, MAX_COLUMN_COUNT);
        const matchCount = Object.keys(matchColumns(headings)).length;
        // A single match can be a value, such as the species Dog.
        const score = matchCount > 1 ? matchCount * MAX_COLUMN_COUNT : countFilledCells(headings);
        return { delimiter, headingIndex, score };
      },
    ),
  );
  return candidates.reduce((bestCandidate, candidate) =>
    candidate.score > bestCandidate.score ? candidate : bestCandidate,
  );
}

function parseRows(text: string, delimiter: string, firstIndex: number): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new PatientListError(
          `Row ${rowNumber} has a quotation mark that is never closed. ${SAVE_AS_CSV}`,
        );
      }
      if (rowNumber > firstIndex && cells.some((cell) => cell.trim() !== ''))
        rows.push({ rowNumber, cells });
      if (rows.length > MAX_ROW_COUNT + 1) {
        throw new PatientListError(
          `This file is over the limit of ${MAX_ROW_COUNT.toLocaleString('en')} rows. Split it into smaller files.`,
        );
      }
    },
  });
  return rows;
}

/** Reads a CSV file as a spreadsheet or practice software saves it. Throws PatientListError. */
export function readTable(bytes: Uint8Array): Table {
  assertPatientListSize(bytes.length);
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (OTHER_FORMAT_PATTERN.test(text.slice(0, 1000))) {
    throw new PatientListError(`This is not a CSV file. ${SAVE_AS_CSV}`);
  }
  if (text.trim() === '') throw new PatientListError('This file is empty.');

  const { delimiter, headingIndex } = findLayout(text);
  const [headingRow, ...rows] = parseRows(text, delimiter, headingIndex);
  if (rows.length === 0) throw new PatientListError('This file has no rows below its headings.');
  if (headingRow.cells.length > MAX_COLUMN_COUNT) {
    throw new PatientListError(`This file is over the limit of ${MAX_COLUMN_COUNT} columns.`);
  }
  const headings = headingRow.cells.map(cleanCell);
  const matches = matchColumns(headings);
  return {
    headingRow: { ...headingRow, cells: headings },
    rows,
    suggestedMatches: Object.keys(matches).length > 1 ? matches : {},
  };
}

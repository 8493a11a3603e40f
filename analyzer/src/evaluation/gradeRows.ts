import { parse } from 'csv-parse/sync';

type Column = 'file' | 'site' | 'grade' | 'dog';

interface Row {
  rowNumber: number;
  cells: string[];
}

interface GradeRow {
  rowNumber: number;
  values: Partial<Record<Column, string>>;
}

/** The order of a file with no header. Only dog is optional. */
const COLUMNS: Column[] = ['file', 'site', 'grade', 'dog'];
const DELIMITERS = ['\t', ';', ',', '|'];
const MIN_CELL_COUNT = 3;
/** The first pattern that matches a header decides, so an id wins over a name, which dogs share. */
const HEADER_PATTERNS: Record<Column, RegExp[]> = {
  file: [/file/],
  site: [/site/],
  grade: [/grade/],
  dog: [
    /^(dog|patient|pet|animal|subject|case|practice)s?(id|no|number)$/,
    /^(dog|patient|pet|animal|subject|case)s?(name)?$/,
    /^name$/,
  ],
};
const ZIP_SIGNATURE = 'PK\x03\x04';
/** What a decoder writes for a byte that is not valid in its encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** Leaves out blank rows, titles and Excel's "sep=;" line, which fill under three cells. */
function splitRows(csvBytes: Uint8Array, delimiter: string): Row[] {
  const rows = parse(Buffer.from(csvBytes), {
    bom: true,
    delimiter,
    recordDelimiter: ['\r\n', '\n', '\r'],
    relaxColumnCount: true,
    relaxQuotes: true,
  })
    .map((cells, index) => ({
      cells: cells.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1')),
      rowNumber: index + 1,
    }))
    .filter(({ cells }) => cells.join('') !== '');
  const firstIndex = rows.findIndex(({ cells }) => cells.filter(Boolean).length >= MIN_CELL_COUNT);
  return rows.slice(Math.max(firstIndex, 0));
}

function selectRows(csvBytes: Uint8Array): Row[] {
  const countCompleteRows = (rows: Row[]): number =>
    rows.filter(({ cells }) => cells.length >= MIN_CELL_COUNT).length;
  const candidates = DELIMITERS.map((delimiter) => splitRows(csvBytes, delimiter));
  const rowCounts = candidates.map(countCompleteRows);
  return candidates[rowCounts.indexOf(Math.max(...rowCounts))];
}

/** Returns -1 when the header has no dog column. */
function findColumnIndex(header: string[], column: Column): number {
  const names = header.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const indices =
    HEADER_PATTERNS[column]
      .map((pattern) => names.flatMap((name, index) => (pattern.test(name) ? index : [])))
      .find((matches) => matches.length > 0) ?? [];
  if (indices.length > 1 || (indices.length === 0 && column !== 'dog')) {
    throw new Error(`The header must have one ${column} column, received "${header}"`);
  }
  return indices.at(0) ?? -1;
}

/** Returns each column's index. A fourth column with no header is the dog, as in COLUMNS. */
function findColumnIndices(header: string[]): number[] {
  const [file, site, grade, dog] = COLUMNS.map((column) => findColumnIndex(header, column));
  const isFourthUnnamed = !header.at(MIN_CELL_COUNT);
  return [file, site, grade, dog === -1 && isFourthUnnamed ? MIN_CELL_COUNT : dog];
}

/** Returns the text of each row by column, from a CSV file in UTF-8 or UTF-16. */
export function parseGradeRows(csvBytes: Uint8Array): GradeRow[] {
  if (String.fromCharCode(...csvBytes.subarray(0, ZIP_SIGNATURE.length)) === ZIP_SIGNATURE) {
    throw new Error('The file is a ZIP archive or a workbook. Unzip it, or save it as CSV.');
  }
  const rows = selectRows(csvBytes);
  const firstCells = rows.at(0)?.cells ?? [];
  // A row of data holds a file name with an extension.
  const hasHeader = rows.length > 0 && !firstCells.some((cell) => /\.[a-z]\w{1,3}$/i.test(cell));
  const header = hasHeader ? firstCells : COLUMNS;
  const indices = findColumnIndices(header);

  return rows.slice(hasHeader ? 1 : 0).map(({ cells, rowNumber }) => {
    const unnamedIndex = cells.findIndex(
      (cell, index) => cell !== '' && !header[index] && !indices.includes(index),
    );
    if (unnamedIndex !== -1) {
      throw new Error(
        `Row ${rowNumber}: column ${unnamedIndex + 1} needs a header, received "${cells[unnamedIndex]}"`,
      );
    }
    const damagedCell = indices
      .map((index) => cells[index] ?? '')
      .find((cell) => cell.includes(REPLACEMENT_CHARACTER));
    if (damagedCell !== undefined) {
      throw new Error(
        `Row ${rowNumber}: "${damagedCell}" is not UTF-8 text. Save the file as "CSV UTF-8".`,
      );
    }
    const values = COLUMNS.map((column, index) => [column, cells[indices[index]]]);
    return { rowNumber, values: Object.fromEntries(values) };
  });
}

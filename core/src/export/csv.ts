import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's default pattern misses a formula that spans several lines. */
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

/**
 * Returns one or more rows as CSV lines, each ending in CRLF. Text is always quoted, and text that a spreadsheet
 * would run as a formula gets a leading apostrophe.
 */
export function formatCsvRows(rows: CsvCell[][]): string {
  const quotes = (value: CsvCell): boolean => typeof value === 'string';
  return `${Papa.unparse(rows, { quotes, escapeFormulae: FORMULA_START_PATTERN })}\r\n`;
}

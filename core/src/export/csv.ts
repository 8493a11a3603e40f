import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet changes even in quotes: a formula, or an ID that it takes for a number or a
 * date, such as 0517, a 15-digit microchip number, 12E3 or 3-12.
 */
const EVALUATED_TEXT_PATTERN = /^(?:[=+\-@\t\r]|(?:0\d+|\d{12,}|\d+[Ee/-]\d+)$)/;

/**
 * Returns one or more rows as CSV lines, each ending in CRLF. Text is always quoted, and text that a spreadsheet
 * would evaluate gets a leading apostrophe.
 */
export function formatCsvRows(rows: CsvCell[][]): string {
  const needsQuotes = (value: CsvCell): boolean => typeof value === 'string';
  return `${Papa.unparse(rows, { quotes: needsQuotes, escapeFormulae: EVALUATED_TEXT_PATTERN })}\r\n`;
}

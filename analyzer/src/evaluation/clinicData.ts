import { resolve } from 'node:path';
import { siteSchema } from '@thrum/core/records';
import { parse } from 'csv-parse/sync';
import { groupItems, type LabelledRecording } from './recordings';

const REQUIRED_COLUMNS = ['file', 'site', 'grade'];
const ROMAN_GRADES = ['0', 'i', 'ii', 'iii', 'iv', 'v', 'vi'];

interface Row {
  rowNumber: number;
  values: Partial<Record<string, string>>;
}

/** Accepts 3, 3.0, 3/6, III and III/VI. */
function parseGrade(text: string): number | null {
  const numerator = text.toLowerCase().replace(/\s*\/\s*(6|vi)$|[.,]0$/, '');
  const grade = ROMAN_GRADES.findIndex(
    (roman, index) => numerator === roman || numerator === String(index),
  );
  return grade === -1 ? null : grade;
}

/** The first row is a header unless it names a WAV file. Excel's "sep=;" line is skipped. */
function parseRows(csvText: string): Row[] {
  const rows = parse(csvText, {
    bom: true,
    delimiter: ['\t', ';', ','].find((delimiter) =>
      csvText
        .trim()
        .split(/[\r\n]/)[0]
        .includes(delimiter),
    ),
    recordDelimiter: ['\r\n', '\n', '\r'],
    relaxColumnCount: true,
    trim: true,
  })
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(({ cells }) => !['', 'sep='].includes(cells.join('')));

  const firstCells = rows.at(0)?.cells.map((cell) => cell.toLowerCase()) ?? REQUIRED_COLUMNS;
  const hasHeader = !firstCells.some((cell) => cell.endsWith('.wav'));
  const columns = hasHeader
    ? firstCells.map((cell) => REQUIRED_COLUMNS.find((column) => cell.includes(column)) ?? cell)
    : REQUIRED_COLUMNS;
  for (const requiredColumn of REQUIRED_COLUMNS) {
    if (columns.filter((column) => column === requiredColumn).length !== 1) {
      throw new Error(
        `The header must have one ${requiredColumn} column, received "${firstCells}"`,
      );
    }
  }
  return rows.slice(hasHeader ? 1 : 0).map(({ cells, rowNumber }) => ({
    rowNumber,
    values: Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
  }));
}

/** Files are relative to baseDirectory. Rows that agree in a column named dog are one subject. */
export function parseClinicCsv(csvText: string, baseDirectory: string): LabelledRecording[] {
  const filePaths = new Set<string>();
  const recordings = parseRows(csvText).map(({ rowNumber, values }) => {
    const { file = '', site = '', grade: gradeText = '', dog = '' } = values;
    const filePath = resolve(baseDirectory, file);
    const grade = parseGrade(gradeText);
    if (file === '' || filePaths.has(filePath)) {
      throw new Error(`Row ${rowNumber}: file must be non-empty and unique, received "${file}"`);
    }
    if (!siteSchema.safeParse(site.toLowerCase()).success) {
      const sites = siteSchema.options.join(', ');
      throw new Error(`Row ${rowNumber}: site must be one of ${sites}, received "${site}"`);
    }
    if (grade === null) {
      throw new Error(`Row ${rowNumber}: grade must be 0 to 6, received "${gradeText}"`);
    }
    filePaths.add(filePath);
    return { filePath, subjectId: dog.toLowerCase() || filePath, grade };
  });
  if (recordings.length === 0) {
    throw new Error('The CSV has no rows of file, site and grade');
  }

  return groupItems(recordings, ({ subjectId }) => subjectId).flatMap((subjectRecordings) =>
    subjectRecordings.map((recording) => ({
      ...recording,
      hasMurmur: recording.grade > 0,
      subjectGrade: Math.max(...subjectRecordings.map(({ grade }) => grade)),
      heartRateBpm: null,
    })),
  );
}

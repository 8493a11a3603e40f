import { resolve } from 'node:path';
import { siteSchema } from '@thrum/core/records';
import { parse } from 'csv-parse/sync';
import { groupItems, type LabelledRecording } from './recordings';

const ROMAN_GRADES = ['0', 'i', 'ii', 'iii', 'iv', 'v', 'vi'];

/** Accepts 3, 3/6, III and III/VI. */
function parseGrade(text: string): number | null {
  const numerator = text.toLowerCase().replace(/\s*\/\s*(6|vi)$/, '');
  const grade = ROMAN_GRADES.findIndex(
    (roman, index) => numerator === roman || numerator === String(index),
  );
  return grade === -1 ? null : grade;
}

function isSite(text: string): boolean {
  return siteSchema.safeParse(text.toLowerCase()).success;
}

/**
 * Parses rows of file, site, grade and an optional dog, under an optional header. Files are
 * relative to baseDirectory. Rows with the same dog are one subject.
 */
export function parseClinicCsv(csvText: string, baseDirectory: string): LabelledRecording[] {
  const rows = parse(csvText, {
    bom: true,
    delimiter: csvText.match(/[,;\t]/)?.[0],
    relaxColumnCount: true,
    trim: true,
  });
  const recordings = rows.flatMap(([file, site = '', gradeText = '', dog = ''], index) => {
    const grade = parseGrade(gradeText);
    const isHeader = index === 0 && grade === null && !isSite(site);
    if (isHeader || file + site + gradeText === '') {
      return [];
    }
    if (!isSite(site)) {
      const sites = siteSchema.options.join(', ');
      throw new Error(
        `Row ${index + 1}: site (column 2) must be one of ${sites}, received "${site}"`,
      );
    }
    if (grade === null) {
      throw new Error(`Row ${index + 1}: grade (column 3) must be 0 to 6, received "${gradeText}"`);
    }
    return [
      { filePath: resolve(baseDirectory, file), subjectId: dog.toLowerCase() || file, grade },
    ];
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

import { resolve } from 'node:path';
import { siteSchema } from '@thrum/core/records';
import { parseGradeRows } from './gradeRows';
import { groupItems, type LabelledRecording } from './recordings';

const ROMAN_GRADES = ['0', 'i', 'ii', 'iii', 'iv', 'v', 'vi'];

/** Accepts 3, 3.0, 3/6, III and III/VI. */
function parseGrade(text: string): number | null {
  const numerator = text.toLowerCase().replace(/\s*\/\s*(6|vi)$|[.,]0+$/, '');
  const grade = ROMAN_GRADES.findIndex(
    (roman, index) => numerator === roman || numerator === String(index),
  );
  return grade === -1 ? null : grade;
}

/** Files are relative to baseDirectory. Rows that agree in the dog column are one subject. */
export function parseClinicCsv(csvBytes: Uint8Array, baseDirectory: string): LabelledRecording[] {
  const filePaths = new Set<string>();
  const recordings = parseGradeRows(csvBytes).map(({ rowNumber, values }) => {
    const { file = '', site = '', grade: gradeText = '', dog = '' } = values;
    const filePath = resolve(baseDirectory, file.replaceAll('\\', '/'));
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
    return { filePath, subjectId: dog.normalize().toLowerCase() || filePath, grade };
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

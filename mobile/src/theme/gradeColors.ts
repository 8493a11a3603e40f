import type { ColorName } from './colors';

interface GradeColors {
  /** For large text only. */
  number: ColorName;
  word: ColorName;
  /** For bars and chart points. */
  fill: ColorName;
}

/** A null grade means that nothing was graded. */
export function getGradeColors(grade: number | null): GradeColors {
  if (grade === null) return { number: 'textSecondary', word: 'textSecondary', fill: 'iconMuted' };
  if (grade === 0) return { number: 'successText', word: 'successText', fill: 'success' };
  return { number: 'gradeNumber', word: 'warningText', fill: 'warning' };
}

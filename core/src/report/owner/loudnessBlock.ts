import { ADJUSTED_LABEL, getGradeWord, type VisitResult } from '../../clinical';
import { html } from '../../html';
import { HEADING_HEIGHT_PX, type Block } from '../layout/blocks';
import { renderHeading } from '../layout/elements';
import { GRADE_FILLS } from '../layout/palette';
import { getInlineName } from './patientName';

const SCALE_HEIGHT_PX = 60;

/** Grades that share a word. */
const GRADE_GROUPS = [
  { grades: [0], hint: '' },
  { grades: [1, 2], hint: '' },
  { grades: [3], hint: '' },
  { grades: [4], hint: '' },
  { grades: [5, 6], hint: ' (can be felt)' },
];

export function createLoudnessBlock(
  patientName: string,
  { grade: patientGrade, isGradeAdjusted }: VisitResult,
): Block {
  const name = getInlineName(patientName, 'Your dog');
  const steps = GRADE_FILLS.map((fill, grade) =>
    grade === patientGrade
      ? html`<p class="step current" style="background: ${fill}"><bdi>${name}</bdi>: ${grade}</p>`
      : html`<p class="step" style="background: ${fill}">${grade}</p>`,
  );
  const words = GRADE_GROUPS.map(({ grades, hint }) => {
    const className = grades.includes(patientGrade) ? 'current' : 'muted';
    return html`<p class="${className}" style="grid-column: span ${grades.length}">
      ${getGradeWord(grades[0])}${hint}
    </p>`;
  });
  return {
    markup: html`${renderHeading('How loud it is', isGradeAdjusted ? ADJUSTED_LABEL : '')}
      <div class="loudness-scale">${steps}${words}</div>`,
    heightPx: HEADING_HEIGHT_PX + SCALE_HEIGHT_PX,
  };
}

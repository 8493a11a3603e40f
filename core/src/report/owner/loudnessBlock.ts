import { ADJUSTED_LABEL, getGradeWord } from '../../clinical';
import { html } from '../../html';
import { joinParts } from '../../summary';
import { HEADING_HEIGHT_PX, type Block } from '../layout/blocks';
import { renderHeading } from '../layout/elements';
import { MURMUR_FILLS, PALETTE } from '../layout/palette';
import type { ReportContent } from '../reportContent';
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

export function createLoudnessBlock({ patient, assessment, isClear }: ReportContent): Block {
  const { grade: patientGrade, loudestTake, isIncomplete } = assessment;
  const name = getInlineName(patient.name, 'Your dog');
  const caption = joinParts([
    loudestTake?.gradeSource === 'adjusted' && ADJUSTED_LABEL,
    isIncomplete && 'From an incomplete result',
  ]);
  const fills = [isClear ? PALETTE.clearPanel : PALETTE.panel, ...MURMUR_FILLS];
  const steps = fills.map((fill, grade) =>
    grade === patientGrade
      ? html`<p class="step current" style="background: ${fill}"><bdi>${name}</bdi>: ${grade}</p>`
      : html`<p class="step" style="background: ${fill}">${grade}</p>`,
  );
  const words = GRADE_GROUPS.map(({ grades, hint }) => {
    const className = grades.some((grade) => grade === patientGrade) ? 'current' : 'muted';
    return html`<p class="${className}" style="grid-column: span ${grades.length}">
      ${getGradeWord(grades[0])}${hint}
    </p>`;
  });
  return {
    markup: html`${renderHeading('How loud it is', caption)}
      <div class="loudness-scale">${steps}${words}</div>`,
    heightPx: HEADING_HEIGHT_PX + SCALE_HEIGHT_PX,
  };
}

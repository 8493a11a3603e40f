import { format } from 'date-fns/format';
import {
  formatAge,
  formatSex,
  formatWeight,
  HEART_FAILURE_LABELS,
  THRILL_LABELS,
} from '../../clinical';
import { html } from '../../html';
import { SITES } from '../../records';
import { listRecordedSites } from '../contentSelectors';
import type { Block } from '../layout/blocks';
import { MISSING_VALUE, renderLines } from '../layout/elements';
import { wrapText } from '../layout/wrapText';
import type { ReportContent } from '../reportContent';

const COLUMN_WIDTHS_PX = [110, 206, 134, 132, 58];
const LABEL_HEIGHT_PX = 16;
const VALUE_LINE_HEIGHT_PX = 18;
const PADDING_AND_GAP_PX = 26;

type Field = [label: string, value: string];

function describeAge({ patient, ageYears }: ReportContent): string {
  if (ageYears === null) return 'Unknown';
  return patient.birthDate === null ? `About ${formatAge(ageYears)}` : formatAge(ageYears);
}

/** The field defaults to none, so its absence is reported as not noted rather than as a finding. */
function describeThrills({ sites }: ReportContent): string {
  const thrills = sites
    .filter(({ thrill }) => thrill !== 'none')
    .map(({ site, thrill }) => `${THRILL_LABELS[thrill]} (${site})`);
  return thrills.join('; ') || 'None noted';
}

function listRows(content: ReportContent): Field[][] {
  const { patient, visit } = content;
  const { heartFailure } = visit;
  return [
    [
      ['Patient', patient.name],
      ['Breed', patient.breed || MISSING_VALUE],
      ['Sex', formatSex(patient)],
      ['Age', describeAge(content)],
      ['Weight', `${formatWeight(visit.weightKg)} kg`],
    ],
    [
      ['Owner', patient.ownerLabel || MISSING_VALUE],
      ['Precordial thrill', describeThrills(content)],
      [
        'Heart failure',
        heartFailure === 'none' ? 'None noted' : HEART_FAILURE_LABELS[heartFailure],
      ],
      ['Recorded', format(visit.date, 'd MMM yyyy, H:mm')],
      ['Sites', `${listRecordedSites(content).length} of ${SITES.length}`],
    ],
  ];
}

function createCell([label, value]: Field, columnIndex: number): Block {
  const widthPx = COLUMN_WIDTHS_PX[columnIndex];
  const lines = wrapText(value, { widthPx, fontSizePx: 12.5, isBold: true });
  const markup = html`<div>
    <dt class="overline muted">${label}</dt>
    <dd>${renderLines(lines)}</dd>
  </div>`;
  return { markup, heightPx: LABEL_HEIGHT_PX + lines.length * VALUE_LINE_HEIGHT_PX };
}

export function createSignalmentBlock(content: ReportContent): Block {
  const rows = listRows(content).map((fields) => fields.map(createCell));
  const rowHeightsPx = rows.map((cells) => Math.max(...cells.map(({ heightPx }) => heightPx)));
  const columns = COLUMN_WIDTHS_PX.map((widthPx) => `${widthPx}px`).join(' ');
  return {
    markup: html`<dl class="signalment panel" style="grid-template-columns: ${columns}">
      ${rows.flat().map(({ markup }) => markup)}
    </dl>`,
    heightPx: rowHeightsPx.reduce((sum, heightPx) => sum + heightPx, PADDING_AND_GAP_PX),
  };
}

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
import type { Block } from '../layout/blocks';
import { MISSING_VALUE } from '../layout/elements';
import { countLines } from '../layout/wrapText';
import { listRecordedSites, type ReportContent } from '../reportContent';

const COLUMN_WIDTHS_PX = [110, 206, 134, 132, 58];

type Field = [label: string, value: string];

function describeAge({ patient, ageYears }: ReportContent): string {
  if (ageYears === null) return 'Unknown';
  return patient.birthDate === null ? `About ${formatAge(ageYears)}` : formatAge(ageYears);
}

/** The field defaults to none, so its absence is reported as not noted rather than as a finding. */
function describeThrills(content: ReportContent): string {
  const thrills = listRecordedSites(content)
    .filter(({ recording }) => recording.precordialThrill !== 'none')
    .map(({ site, recording }) => `${THRILL_LABELS[recording.precordialThrill]} (${site})`);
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

function getRowHeight(row: Field[]): number {
  const lineCounts = row.map(([, value], index) =>
    countLines(value, { widthPx: COLUMN_WIDTHS_PX[index], fontSizePx: 12.5, isBold: true }),
  );
  return 16 + 18 * Math.max(...lineCounts);
}

export function createSignalmentBlock(content: ReportContent): Block {
  const rows = listRows(content);
  const columns = COLUMN_WIDTHS_PX.map((widthPx) => `${widthPx}px`).join(' ');
  const fields = rows.flat().map(
    ([label, value]) =>
      html`<div>
        <dt class="overline muted">${label}</dt>
        <dd><bdi>${value}</bdi></dd>
      </div>`,
  );
  return {
    markup: html`<dl class="signalment panel" style="grid-template-columns: ${columns}">
      ${fields}
    </dl>`,
    heightPx: rows.reduce((heightPx, row) => heightPx + getRowHeight(row), 26),
  };
}

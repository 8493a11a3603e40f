import {
  formatConfidence,
  getGradeWord,
  OUT_OF_DATE_LABEL,
  SITE_LABELS,
  UNREADABLE_REASON_LABELS,
} from '../../clinical';
import { html, type Html } from '../../html';
import { MAX_LEVINE_GRADE, type Site } from '../../records';
import type { Block } from '../layout/blocks';
import {
  ADJUSTED_CHIP,
  getGradeClass,
  LOW_CONFIDENCE_CHIP,
  MISSING_VALUE,
} from '../layout/elements';
import type { ReportSite } from '../reportContent';

const ROW_HEIGHT_PX = 26;

const SITE_POSITIONS: Record<Site, string> = {
  mitral: 'Left, 5th ICS',
  tricuspid: 'Right, 4th ICS',
  pulmonic: 'Left, 3rd ICS',
  aortic: 'Left, 4th ICS',
};

/** Returns the grade and its word, or why the site has no grade. */
export function describeSiteGrade({
  recording,
  analysis,
  result,
  isOutOfDate,
}: ReportSite): string {
  if (result) return `${result.grade}/${MAX_LEVINE_GRADE} ${getGradeWord(result.grade)}`;
  if (isOutOfDate) return OUT_OF_DATE_LABEL;
  if (recording === null) return 'Not recorded';
  return analysis?.status === 'unreadable' ? 'Unreadable' : 'Not analyzed';
}

function getGradeRemark({ analysis, result }: ReportSite): string {
  if (result?.isGradeAdjusted) {
    const { modelGrade } = result;
    return modelGrade === null ? 'By ear' : `AI: ${modelGrade}/${MAX_LEVINE_GRADE}`;
  }
  return analysis?.unreadableReason ? UNREADABLE_REASON_LABELS[analysis.unreadableReason] : '';
}

function renderRow(reportSite: ReportSite): Html {
  const { site, result } = reportSite;
  const confidence = result?.confidence ?? null;
  return html`<tr>
    <th>${SITE_LABELS[site]}</th>
    <td class="muted">${SITE_POSITIONS[site]}</td>
    <td>
      <b class="${getGradeClass(result?.grade ?? null)}">${describeSiteGrade(reportSite)}</b>
      ${result?.isGradeAdjusted && ADJUSTED_CHIP}
      <span class="muted">${getGradeRemark(reportSite)}</span>
    </td>
    <td class="numeric">
      ${result?.isLowConfidence && LOW_CONFIDENCE_CHIP}
      ${confidence === null ? MISSING_VALUE : formatConfidence(confidence)}
    </td>
    <td class="numeric">${result?.heartRateBpm ? `${result.heartRateBpm} bpm` : MISSING_VALUE}</td>
  </tr>`;
}

export function createSiteTable(sites: ReportSite[]): Block {
  const markup = html`<table class="sites">
    <tr class="overline muted">
      <th>Site</th>
      <th>Position</th>
      <th>Grade</th>
      <th class="numeric">AI confidence</th>
      <th class="numeric">Rate</th>
    </tr>
    ${sites.map(renderRow)}
  </table>`;
  return { markup, heightPx: (sites.length + 1) * ROW_HEIGHT_PX };
}

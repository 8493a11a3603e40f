import { format } from 'date-fns/format';
import { html } from '../html';
import type { ReportTemplate } from '../records';
import { COLLEAGUE_STYLES } from './colleague/colleagueStyles';
import { suggestColleagueSummary } from './colleague/colleagueSummary';
import { listColleagueItems } from './colleague/colleagueTemplate';
import type { ReportAudio } from './graphs/audioExcerpt';
import { BASE_STYLES } from './layout/baseStyles';
import { renderPages } from './layout/pageFrame';
import { PAGE_STYLES } from './layout/pageStyles';
import { OWNER_STYLES } from './owner/ownerStyles';
import { listOwnerItems } from './owner/ownerTemplate';
import { getOwnerAdvice } from './owner/ownerWording';
import type { ReportContent } from './reportContent';
import { getEmptySectionReason, type ReportOptions } from './reportOptions';

export const PAGE_WIDTH_PX = 794;

const TEMPLATES = {
  owner: { heading: 'Heart sound report', styles: OWNER_STYLES, listItems: listOwnerItems },
  colleague: {
    heading: 'Cardiac auscultation report',
    styles: COLLEAGUE_STYLES,
    listItems: listColleagueItems,
  },
};

/** Returns the document title, from which the shared file takes its name. */
export function getReportTitle(
  { patient, visit }: ReportContent,
  template: ReportTemplate,
): string {
  const subject = template === 'owner' ? 'heart' : 'auscultation';
  return `${patient.name} ${subject} report ${format(visit.date, 'yyyy-MM-dd')}`;
}

export function suggestSummary(content: ReportContent, template: ReportTemplate): string {
  return template === 'owner' ? getOwnerAdvice(content).summary : suggestColleagueSummary(content);
}

/** Returns a self-contained HTML document of A4 pages, for both the preview and the PDF. */
export function renderReport(
  content: ReportContent,
  options: ReportOptions,
  audio: ReportAudio,
): string {
  const { heading, styles, listItems } = TEMPLATES[options.template];
  const sections = options.sections.filter((section) => !getEmptySectionReason(content, section));
  const items = listItems(content, { ...options, sections }, audio);
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAGE_WIDTH_PX}" />
        <title>${getReportTitle(content, options.template)}</title>
        ${BASE_STYLES}${PAGE_STYLES}${styles}
      </head>
      <body>
        ${renderPages(content, heading, items)}
      </body>
    </html>`;
  return String(document);
}

import { getVisitDate } from '../assessment';
import { html, type Html } from '../html';
import type { ReportTemplate } from '../records';
import { COLLEAGUE_STYLES } from './colleague/colleagueStyles';
import { listColleagueLayouts } from './colleague/colleagueTemplate';
import type { ReportAudio } from './graphs/audioExcerpt';
import { BASE_STYLES } from './layout/baseStyles';
import { PAPERS, renderPages } from './layout/pageFrame';
import { PAGE_STYLES } from './layout/pageStyles';
import { OWNER_STYLES } from './owner/ownerStyles';
import { listOwnerLayouts } from './owner/ownerTemplate';
import type { ReportContent } from './reportContent';
import { getEmptySectionReason, type ReportOptions } from './reportOptions';
import { getAudioKey } from './reportTakes';
import { getDigest } from './reportTexts';

const PATIENT_CODE_LENGTH = 6;

const TEMPLATES = {
  owner: { heading: 'Heart sound report', styles: OWNER_STYLES, listLayouts: listOwnerLayouts },
  colleague: {
    heading: 'Cardiac auscultation report',
    styles: COLLEAGUE_STYLES,
    listLayouts: listColleagueLayouts,
  },
};

/**
 * Returns the document title, from which the shared file takes its name. A code derived from
 * patient.id tells apart dogs that have no practiceId.
 */
export function getReportTitle(
  { patient, visit }: ReportContent,
  template: ReportTemplate,
): string {
  const subject = template === 'owner' ? 'heart' : 'auscultation';
  const patientCode = patient.practiceId || getDigest([patient.id]).slice(0, PATIENT_CODE_LENGTH);
  return `${patient.name} ${patientCode} ${subject} report ${getVisitDate(visit)}`;
}

function renderBody(content: ReportContent, options: ReportOptions, audio: ReportAudio): Html {
  const { heading, listLayouts } = TEMPLATES[options.template];
  const sections = options.sections.filter(
    (section) => !getEmptySectionReason(content, options.template, section),
  );
  return html`${renderPages(content, heading, listLayouts(content, sections, audio))}`;
}

/** Returns a self-contained HTML document, for both the preview and the PDF. */
export function renderReport(
  content: ReportContent,
  options: ReportOptions,
  audio: ReportAudio,
): string {
  const { paperSize } = content.settings;
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAPERS[paperSize].widthPx}" />
        <title>${getReportTitle(content, options.template)}</title>
        <style>
          @page {
            size: ${paperSize};
            margin: 0;
          }
        </style>
        ${BASE_STYLES}${PAGE_STYLES}${TEMPLATES[options.template].styles}
      </head>
      <body>
        ${renderBody(content, options, audio)}
      </body>
    </html>`;
  return String(document);
}

/** Returns a digest of the report's text and recordings. The passing of days alone keeps it. */
export function getReportDigest(content: ReportContent, options: ReportOptions): string {
  const undatedContent = { ...content, recordDate: getVisitDate(content.visit) };
  const sections = options.sections.filter((section) => section !== 'graph');
  const body = String(renderBody(undatedContent, { ...options, sections }, {}));
  return getDigest([
    body.replace(/(<[^>]*>|\s)+/g, ' '),
    getAudioKey(content, options.template),
    content.settings.paperSize,
  ]);
}

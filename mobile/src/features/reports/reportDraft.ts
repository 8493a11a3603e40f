import { canReviewVisits } from '@thrum/core/clinical';
import type { Report, ReportTemplate, User } from '@thrum/core/records';
import {
  DEFAULT_SECTIONS,
  renderReport,
  SECTION_CHOICES,
  suggestSummary,
  type ReportAudio,
  type ReportContent,
  type ReportOptions,
  type ReportSection,
} from '@thrum/core/report';

/** The user's choices for one template. */
export interface ReportDraft {
  /** The report that sharing replaces. */
  savedReport: Report | null;
  template: ReportTemplate;
  sections: ReportSection[];
  /** Null follows the suggestion. contentDigest identifies the content that text was written for. */
  editedSummary: { text: string; contentDigest: string } | null;
}

/** Returns the sections of template that are in sectionNames, in the template's order. */
export function selectSections(template: ReportTemplate, sectionNames: string[]): ReportSection[] {
  return SECTION_CHOICES[template]
    .map(({ section }) => section)
    .filter((section) => sectionNames.includes(section));
}

export function createDraft(template: ReportTemplate): ReportDraft {
  return { savedReport: null, template, sections: DEFAULT_SECTIONS[template], editedSummary: null };
}

export function restoreDraft(report: Report): ReportDraft {
  const { template, sections, summary, isSummaryEdited, contentDigest } = report;
  return {
    savedReport: report,
    template,
    sections: selectSections(template, sections),
    editedSummary: isSummaryEdited ? { text: summary, contentDigest } : null,
  };
}

export function getDraftOptions(draft: ReportDraft, content: ReportContent): ReportOptions {
  const { template, sections, editedSummary } = draft;
  return { template, sections, summary: editedSummary?.text ?? suggestSummary(content, template) };
}

/** Returns true for text typed by staff, which the visit's reviewer has not seen. */
export function isSummaryUnreviewed({ editedSummary }: ReportDraft, author: User): boolean {
  return !!editedSummary?.text && !canReviewVisits(author);
}

/** Returns the report's HTML. An unreviewed summary replaces the reviewer with the draft label. */
export function renderDraft(
  draft: ReportDraft,
  content: ReportContent,
  author: User,
  audio: ReportAudio,
): string {
  const review = isSummaryUnreviewed(draft, author) ? null : content.review;
  return renderReport({ ...content, review }, getDraftOptions(draft, content), audio);
}

/** Returns true when the visit changed after the user wrote the summary, which may now be wrong. */
export function needsSummaryCheck({ editedSummary }: ReportDraft, contentDigest: string): boolean {
  return !!editedSummary?.text && editedSummary.contentDigest !== contentDigest;
}

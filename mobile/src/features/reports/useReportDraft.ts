import type { Report, ReportTemplate } from '@thrum/core/records';
import { suggestSummary, type ReportOptions, type ReportSection } from '@thrum/core/report';
import { useMemo, useState } from 'react';
import {
  createDraft,
  getDraftOptions,
  restoreDraft,
  selectSections,
  type ReportDraft,
} from './reportDraft';
import type { VisitReports } from './useVisitReports';

interface DraftEditor {
  draft: ReportDraft;
  options: ReportOptions;
  suggestedSummary: string;
  /** True when either template has a typed summary that its saved report lacks. */
  hasUnsavedSummary: boolean;
  setTemplate(template: ReportTemplate): void;
  setSectionIncluded(section: ReportSection, isIncluded: boolean): void;
  setSummary(text: string): void;
  setSavedReport(savedReport: Report): void;
}

/** Keeps one draft for each template, so that switching templates loses nothing. */
export function useReportDraft(
  { content, contentDigest, savedReports }: VisitReports,
  initialReportId: string | undefined,
): DraftEditor {
  const initialReport = savedReports.find(({ id }) => id === initialReportId);
  const [template, setTemplate] = useState(initialReport?.template ?? 'owner');
  const [drafts, setDrafts] = useState<Record<ReportTemplate, ReportDraft>>(() => ({
    owner: createDraft('owner'),
    colleague: createDraft('colleague'),
    ...(initialReport && { [initialReport.template]: restoreDraft(initialReport) }),
  }));
  const draft = drafts[template];
  const options = useMemo(() => getDraftOptions(draft, content), [draft, content]);
  const suggestedSummary = suggestSummary(content, template);

  function updateDraft(changedFields: Partial<ReportDraft>): void {
    setDrafts((current) => ({
      ...current,
      [template]: { ...current[template], ...changedFields },
    }));
  }

  return {
    draft,
    options,
    suggestedSummary,
    hasUnsavedSummary: Object.values(drafts).some(
      ({ editedSummary, savedReport }) =>
        !!editedSummary?.text && editedSummary.text !== savedReport?.summary,
    ),
    setTemplate,
    setSectionIncluded(section, isIncluded) {
      const otherSections = draft.sections.filter((other) => other !== section);
      const sectionNames = isIncluded ? [...otherSections, section] : otherSections;
      updateDraft({ sections: selectSections(template, sectionNames) });
    },
    setSummary: (text) =>
      updateDraft({ editedSummary: text === suggestedSummary ? null : { text, contentDigest } }),
    setSavedReport: (savedReport) => updateDraft({ savedReport }),
  };
}

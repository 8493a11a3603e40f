import type { ReportTemplate } from '../records';
import { needsBreathTable } from './owner/ownerWording';
import { findFlag, type ReportContent } from './reportContent';
import { listGraphedTakes } from './reportTakes';

export type ReportSection = 'graph' | 'loudness' | 'nextSteps' | 'breaths' | 'trend' | 'notes';

/** What the user chooses. Caveats, flags, the record and the review line are not options. */
export interface ReportOptions {
  template: ReportTemplate;
  sections: ReportSection[];
}

interface SectionChoice {
  section: ReportSection;
  label: string;
}

export const TEMPLATE_LABELS: Record<ReportTemplate, string> = {
  owner: 'Owner',
  colleague: 'Colleague',
};

export const SECTION_CHOICES: Record<ReportTemplate, SectionChoice[]> = {
  owner: [
    { section: 'graph', label: 'Heart sound graph' },
    { section: 'loudness', label: 'Loudness scale' },
    { section: 'nextSteps', label: 'Next steps' },
    { section: 'breaths', label: 'Sleeping breaths table' },
    { section: 'trend', label: 'Trend' },
  ],
  colleague: [
    { section: 'graph', label: 'Phonocardiograms' },
    { section: 'trend', label: 'Trend' },
    { section: 'notes', label: 'Clinician notes' },
  ],
};

export function getDefaultOptions(content: ReportContent, template: ReportTemplate): ReportOptions {
  if (template === 'colleague') return { template, sections: ['graph', 'notes'] };
  const sections: ReportSection[] = ['graph', 'loudness', 'nextSteps'];
  return { template, sections: needsBreathTable(content) ? [...sections, 'breaths'] : sections };
}

/** Returns the options for the names in sectionNames that template has, in the template's order. */
export function createOptions(template: ReportTemplate, sectionNames: string[]): ReportOptions {
  const sections = SECTION_CHOICES[template].map(({ section }) => section);
  return { template, sections: sections.filter((section) => sectionNames.includes(section)) };
}

/** Returns why section has nothing to show, in users' words, or null when it has content. */
export function getEmptySectionReason(
  content: ReportContent,
  template: ReportTemplate,
  section: ReportSection,
): string | null {
  const { visit, assessment, trend } = content;
  if (section === 'graph' && listGraphedTakes(content, template).length === 0)
    return 'No recording';
  if (section === 'loudness' && assessment.grade === null) return 'No grade';
  const isZeroInconclusive = assessment.isIncomplete || findFlag(content, 'thrill') !== undefined;
  if (section === 'loudness' && assessment.grade === 0 && isZeroInconclusive) return 'Incomplete';
  if (section === 'trend' && trend.length < 2) return 'First visit';
  if (section === 'notes' && visit.clinicianNotes === '') return 'No notes';
  return null;
}

import type { ReportTemplate } from '../records';
import type { ReportContent } from './reportContent';

export type ReportSection = 'graph' | 'loudness' | 'nextSteps' | 'trend' | 'notes';

/** What the user chooses. The disclaimer, the imaging note and the review line are not options. */
export interface ReportOptions {
  template: ReportTemplate;
  sections: ReportSection[];
  summary: string;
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
    { section: 'trend', label: 'Trend' },
  ],
  colleague: [
    { section: 'graph', label: 'Phonocardiograms' },
    { section: 'trend', label: 'Trend' },
    { section: 'notes', label: 'Clinician notes' },
  ],
};

export const DEFAULT_SECTIONS: Record<ReportTemplate, ReportSection[]> = {
  owner: ['graph', 'loudness', 'nextSteps'],
  colleague: ['graph', 'trend', 'notes'],
};

/** Returns why section has nothing to show, in users' words, or null when it has content. */
export function getEmptySectionReason(
  { visit, result, trend }: ReportContent,
  section: ReportSection,
): string | null {
  if (section === 'graph' && visit.recordings.length === 0) return 'No recording';
  if (section === 'loudness' && result === null) return 'No grade';
  if (section === 'trend' && trend.length < 2) return 'First visit';
  if (section === 'notes' && visit.clinicianNotes === '') return 'No notes';
  return null;
}

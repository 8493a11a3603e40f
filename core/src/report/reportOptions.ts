import type { ReportTemplate } from '../records';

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

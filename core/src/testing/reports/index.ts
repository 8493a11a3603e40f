import type { ResolvedSettings } from '../../clinic';
import type { CardiacEntry, Patient, ReportTemplate, Visit } from '../../records';
import {
  getDefaultOptions,
  getReportContent,
  renderReport,
  type ReportContent,
  type ReportSection,
  type ReportSource,
} from '../../report';
import { createExamFixture, type TakeFixture } from '../clinicalFixtures';
import { createPatientFixture, createUserFixture } from '../recordFixtures';

interface SourceOverrides {
  takes?: TakeFixture[];
  entries?: CardiacEntry[];
  patient?: Partial<Patient>;
  visit?: Partial<Visit>;
  visits?: Visit[];
  settings?: Partial<ResolvedSettings>;
  clinicName?: string;
  today?: string;
}

/** Returns the source of an unreviewed visit on 8 January 2027, by default with a mitral grade 3. */
export function createSourceFixture(overrides: SourceOverrides = {}): ReportSource {
  const { takes = [['mitral', 3]], entries = [], visits = [], today = '2027-01-08' } = overrides;
  const user = createUserFixture();
  return {
    patient: createPatientFixture({ cardiacRecord: entries, ...overrides.patient }),
    visit: { ...createExamFixture(takes), ...overrides.visit },
    visits,
    members: [user],
    clinicName: overrides.clinicName ?? user.clinicName,
    settings: {
      weightUnit: 'kg',
      paperSize: 'a4',
      dateOrder: 'dmy',
      phone: '(202) 555-0142',
      address: '214 Cedar Creek Road\nFairview',
      email: 'hello@riverside.example',
      ...overrides.settings,
    },
    today,
  };
}

export function createContentFixture(overrides?: SourceOverrides): ReportContent {
  return getReportContent(createSourceFixture(overrides));
}

/** Returns the markup of the pages, with the default sections unless sections is given. */
export function renderReportBody(
  content: ReportContent,
  template: ReportTemplate,
  sections: ReportSection[] = getDefaultOptions(content, template).sections,
): string {
  return renderReport(content, { template, sections }, {}).split('<body>')[1];
}

/** Returns the text of markup, with one space between blocks and none around inline elements. */
export function extractText(markup: string): string {
  return markup
    .replace(/<\/?(b|bdi|small)( [^>]*)?>/g, '')
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}

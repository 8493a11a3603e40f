import {
  SITES,
  type Patient,
  type ReportTemplate,
  type Site,
  type User,
  type Visit,
} from '@thrum/core/records';
import {
  DEFAULT_SECTIONS,
  extractAudioExcerpt,
  getReportContent,
  renderReport,
  suggestSummary,
  type ReportAudio,
  type ReportOptions,
  type ReportSource,
} from '@thrum/core/report';
import {
  createAnalysisFixture,
  createPatientFixture,
  createUserFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { createSampleRecording, type SampleSite } from './sampleRecording';

export interface SampleCase {
  sites: Partial<Record<Site, SampleSite>>;
  patient?: Partial<Patient>;
  visit?: Partial<Visit>;
  reviewer?: Partial<User>;
  options?: Partial<ReportOptions>;
  isFirstVisit?: boolean;
  isAudioMissing?: boolean;
}

interface SampleData {
  source: ReportSource;
  audio: ReportAudio;
  options?: Partial<ReportOptions>;
}

const EARLIER_VISITS = [
  { date: '2025-07-11T10:00:00.000Z', weightKg: 8.6, levineGrade: 0 },
  { date: '2026-01-09T10:00:00.000Z', weightKg: 9.1, levineGrade: 1 },
  { date: '2026-07-10T10:00:00.000Z', weightKg: 9.3, levineGrade: 2 },
].map(({ levineGrade, ...fields }) =>
  createVisitFixture({
    ...fields,
    id: `earlier-visit-${levineGrade}`,
    analyses: [createAnalysisFixture({ levineGrade, murmurPresent: levineGrade > 0 })],
  }),
);

export function createSampleData(sampleCase: SampleCase): SampleData {
  const reviewer = createUserFixture(sampleCase.reviewer);
  const patient = createPatientFixture(sampleCase.patient);
  const visit = createVisitFixture({
    status: 'reviewed',
    reviewedBy: reviewer.id,
    reviewedAt: '2027-01-08T09:38:00.000Z',
    ...sampleCase.visit,
  });
  const recordings = SITES.flatMap((site) => {
    const sampleSite = sampleCase.sites[site];
    return sampleSite ? createSampleRecording(patient, visit, site, sampleSite) : [];
  });
  const availableRecordings = sampleCase.isAudioMissing ? [] : recordings;

  return {
    source: {
      patient,
      visit: {
        ...visit,
        recordings: recordings.map(({ recording }) => recording),
        analyses: recordings.map(({ analysis }) => analysis),
      },
      visits: sampleCase.isFirstVisit ? [] : EARLIER_VISITS,
      members: [reviewer],
      clinicName: reviewer.clinicName,
    },
    audio: Object.fromEntries(
      availableRecordings.map(({ samples, ...site }) => [
        site.recording.id,
        extractAudioExcerpt(samples, site),
      ]),
    ),
    options: sampleCase.options,
  };
}

export function renderSampleReport(
  { source, audio, options }: SampleData,
  template: ReportTemplate,
): string {
  const content = getReportContent(source);
  const summary = suggestSummary(content, template);
  return renderReport(
    content,
    { template, sections: DEFAULT_SECTIONS[template], summary, ...options },
    audio,
  );
}

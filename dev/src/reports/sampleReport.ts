import { signVisit } from '@thrum/core/assessment';
import type { ResolvedSettings } from '@thrum/core/clinic';
import {
  SITES,
  type Patient,
  type ReportTemplate,
  type Site,
  type User,
  type Visit,
} from '@thrum/core/records';
import {
  extractAudioExcerpt,
  getDefaultOptions,
  getReportContent,
  renderReport,
  type ReportAudio,
  type ReportSection,
  type ReportSource,
} from '@thrum/core/report';
import { createExamFixture, createUserFixture } from '@thrum/core/testing';
import { createSourceFixture } from '@thrum/core/testing/reports';
import { createSampleRecording, type SampleSite } from './sampleRecording';

export interface SampleCase {
  sites: Partial<Record<Site, SampleSite>>;
  patient?: Partial<Patient>;
  visit?: Partial<Visit>;
  settings?: Partial<ResolvedSettings>;
  reviewer?: Partial<User>;
  /** Defaults to those of each template. */
  sections?: ReportSection[];
  isDraft?: boolean;
  isFirstVisit?: boolean;
  isAudioMissing?: boolean;
}

interface SampleData {
  source: ReportSource;
  audio: ReportAudio;
  sections?: ReportSection[];
}

const EARLIER_VISITS = [
  { date: '2025-07-11T10:00:00.000Z', weightKg: 8.6, grade: 1 },
  { date: '2026-01-09T10:00:00.000Z', weightKg: 9.1, grade: 2 },
  { date: '2026-07-10T10:00:00.000Z', weightKg: 9.3, grade: 3 },
].map(({ grade, ...fields }) =>
  createExamFixture([['mitral', grade]], { ...fields, id: `earlier-visit-${grade}` }),
);

export function createSampleData(sampleCase: SampleCase): SampleData {
  const signer = createUserFixture(sampleCase.reviewer);
  const samples = SITES.flatMap((site) => {
    const sampleSite = sampleCase.sites[site];
    return sampleSite ? createSampleRecording(site, sampleSite) : [];
  });
  const source = createSourceFixture({
    patient: { practiceId: '10482', ...sampleCase.patient },
    visit: {
      ...sampleCase.visit,
      recordings: samples.map(({ recording }) => recording),
      analyses: samples.map(({ analysis }) => analysis),
    },
    visits: sampleCase.isFirstVisit ? [] : EARLIER_VISITS,
    settings: sampleCase.settings,
    clinicName: signer.clinicName,
  });
  const review = { signer, signedAt: '2027-01-08T09:38:00.000Z' };
  const visit = sampleCase.isDraft
    ? source.visit
    : signVisit(source.patient, source.visit, source.visits, review);

  return {
    source: { ...source, visit },
    audio: Object.fromEntries(
      (sampleCase.isAudioMissing ? [] : samples).map((sample) => [
        sample.recording.id,
        extractAudioExcerpt(sample.samples, sample),
      ]),
    ),
    sections: sampleCase.sections,
  };
}

export function renderSampleReport(
  { source, audio, sections }: SampleData,
  template: ReportTemplate,
): string {
  const content = getReportContent(source);
  const options = sections ? { template, sections } : getDefaultOptions(content, template);
  return renderReport(content, options, audio);
}

import type { Analysis, Patient, Recording, User, Visit } from '../records';
import { getReportContent, type ReportContent } from '../report';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createUserFixture,
  createVisitFixture,
} from './recordFixtures';

interface ContentOverrides {
  patient?: Partial<Patient>;
  visit?: Partial<Visit>;
  analysis?: Partial<Analysis>;
  /** Adds a newer recording, by default tricuspid. It has no grade unless analysis is given. */
  secondRecording?: Partial<Recording> & { analysis?: Partial<Analysis> };
  user?: Partial<User>;
  visits?: Visit[];
}

/** Returns the content of an unreviewed visit with a grade 3 mitral murmur at stage B2. */
export function createContentFixture(overrides: ContentOverrides = {}): ReportContent {
  const user = createUserFixture(overrides.user);
  const analyses = [createAnalysisFixture(overrides.analysis)];
  const recordings = [createRecordingFixture()];
  if (overrides.secondRecording) {
    const { analysis, ...fields } = overrides.secondRecording;
    const recordingId = 'recording-2';
    recordings.push(createRecordingFixture({ id: recordingId, site: 'tricuspid', ...fields }));
    if (analysis) {
      analyses.push(createAnalysisFixture({ id: 'analysis-2', recordingId, ...analysis }));
    }
  }
  return getReportContent({
    patient: createPatientFixture(overrides.patient),
    visit: createVisitFixture({ recordings, analyses, ...overrides.visit }),
    visits: overrides.visits ?? [],
    members: [user],
    clinicName: user.clinicName,
  });
}

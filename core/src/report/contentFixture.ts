import type { Analysis, Patient, User, Visit } from '../records';
import {
  createAnalysisFixture,
  createPatientFixture,
  createUserFixture,
  createVisitFixture,
} from '../testing';
import { getReportContent, type ReportContent } from './reportContent';

interface ContentOverrides {
  patient?: Partial<Patient>;
  visit?: Partial<Visit>;
  analysis?: Partial<Analysis>;
  user?: Partial<User>;
  visits?: Visit[];
}

/** Returns the content of an unreviewed visit with a grade 3 mitral murmur at stage B2. */
export function createContentFixture(overrides: ContentOverrides = {}): ReportContent {
  const user = createUserFixture(overrides.user);
  const analyses = [createAnalysisFixture(overrides.analysis)];
  return getReportContent({
    patient: createPatientFixture(overrides.patient),
    visit: createVisitFixture({ analyses, ...overrides.visit }),
    visits: overrides.visits ?? [],
    members: [user],
    clinicName: user.clinicName,
  });
}

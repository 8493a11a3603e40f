import type {
  Analysis,
  DiagnosisEntry,
  HeartFailureEntry,
  MedicationEntry,
  RecheckEntry,
  Site,
  TestEntry,
  Visit,
} from '../records';
import {
  createAnalysisFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from './recordFixtures';

/** A site with its audible grade or its ungraded status, and any other analysis fields. */
export type TakeFixture = [
  site: Site,
  outcome: number | 'unreadable' | 'failed' | 'not_analyzed',
  overrides?: Partial<Analysis>,
];

function createTakeAnalyses(recordingId: string, [, outcome, overrides]: TakeFixture): Analysis[] {
  const ids = { id: `${recordingId}-analysis`, recordingId };
  if (outcome === 'not_analyzed') return [];
  if (typeof outcome === 'string') {
    return [createUngradedAnalysisFixture({ ...ids, status: outcome, ...overrides })];
  }
  const murmurPresent = outcome > 0;
  const murmurTiming = murmurPresent ? 'systolic' : null;
  return [
    createAnalysisFixture({
      ...ids,
      levineGrade: outcome,
      murmurPresent,
      murmurTiming,
      ...overrides,
    }),
  ];
}

/** Returns a visit with one recording for each take, oldest first, whose id is VISIT_ID-INDEX. */
export function createExamFixture(takes: TakeFixture[], overrides: Partial<Visit> = {}): Visit {
  const visit = createVisitFixture(overrides);
  const recordings = takes.map(([site], index) =>
    createRecordingFixture({
      id: `${visit.id}-${index}`,
      visitId: visit.id,
      site,
      createdAt: new Date(Date.parse(visit.date) + index * 60_000).toISOString(),
    }),
  );
  const analyses = takes.flatMap((take, index) => createTakeAnalyses(recordings[index].id, take));
  return { ...visit, recordings, analyses };
}

const ENTRY_FIELDS = {
  date: '2026-07-14',
  authorId: 'user-1',
  authorName: 'Dr Anna Lee',
  createdAt: '2026-07-14T12:00:00.000Z',
};

/** Returns a test result that meets the stage B2 criteria. */
export function createTestEntryFixture(overrides: Partial<TestEntry> = {}): TestEntry {
  return {
    ...ENTRY_FIELDS,
    id: 'test-1',
    kind: 'test',
    weightKg: 9.2,
    laAo: 1.82,
    lviddCm: 3.6,
    vhs: 11.4,
    vlas: null,
    ntProBnpPmolL: null,
    note: '',
    ...overrides,
  };
}

/** Returns a diagnosis of MMVD at stage B2. */
export function createDiagnosisFixture(overrides: Partial<DiagnosisEntry> = {}): DiagnosisEntry {
  return {
    ...ENTRY_FIELDS,
    id: 'diagnosis-1',
    kind: 'diagnosis',
    diagnosis: 'mmvd',
    stage: 'B2',
    testEntryId: null,
    note: '',
    ...overrides,
  };
}

export function createHeartFailureFixture(
  overrides: Partial<HeartFailureEntry> = {},
): HeartFailureEntry {
  return {
    ...ENTRY_FIELDS,
    id: 'heart-failure-1',
    kind: 'heart_failure',
    status: 'current_or_past',
    retractedBy: null,
    retractedAt: null,
    ...overrides,
  };
}

export function createMedicationFixture(overrides: Partial<MedicationEntry> = {}): MedicationEntry {
  return {
    ...ENTRY_FIELDS,
    id: 'medication-1',
    kind: 'medication',
    name: 'Pimobendan',
    dose: '2.5 mg twice daily',
    stopDate: null,
    confirmedBy: ENTRY_FIELDS.authorId,
    confirmedByName: ENTRY_FIELDS.authorName,
    ...overrides,
  };
}

export function createRecheckFixture(overrides: Partial<RecheckEntry> = {}): RecheckEntry {
  return {
    ...ENTRY_FIELDS,
    id: 'recheck-1',
    kind: 'recheck',
    dueDate: '2027-07-10',
    plan: 'Repeat echo at the recheck',
    isAwaitingImaging: false,
    ...overrides,
  };
}

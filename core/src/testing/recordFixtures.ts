import {
  getRecordingFilePath,
  NO_DECISIONS,
  NO_EXAM_FINDINGS,
  type Analysis,
  type AnalysisInputs,
  type Patient,
  type Recording,
  type Report,
  type User,
  type Visit,
} from '../records';

const TIMESTAMP = '2027-01-08T09:30:00.000Z';

export function createUserFixture(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    authSubject: 'subject-1',
    displayName: 'Dr Anna Lee',
    role: 'vet',
    clinicName: 'Riverside Veterinary Clinic',
    termsAcceptedAt: TIMESTAMP,
    clinicId: 'clinic-1',
    isClinicCreator: true,
    ...overrides,
  };
}

export function createPatientFixture(overrides: Partial<Patient> = {}): Patient {
  return {
    id: 'patient-1',
    practiceId: '',
    name: 'Rex',
    breed: 'Cavalier King Charles Spaniel',
    sex: 'm',
    neutered: true,
    birthDate: '2017-03-14',
    estAgeYears: null,
    ageEstimatedOn: null,
    weightKg: 9,
    weighedAt: null,
    ownerLabel: 'Patel',
    notes: '',
    cardiacRecord: [],
    archive: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    edits: [],
    replacedValues: [],
    ...overrides,
  };
}

export function createRecordingFixture(overrides: Partial<Recording> = {}): Recording {
  const id = overrides.id ?? 'recording-1';
  return {
    id,
    visitId: 'visit-1',
    site: 'mitral',
    filePath: getRecordingFilePath(id),
    durationSec: 15,
    sampleRate: 4000,
    gain: 12,
    noiseCancel: true,
    filterMode: 'heart',
    waveformPeaks: [0.05, 1, 0.3, 0.3, 0.7, 0.05],
    waveformStartSec: 0,
    precordialThrill: 'none',
    isSetAside: false,
    inputName: 'Room 2 stethoscope',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createAnalysisInputsFixture(
  overrides: Partial<AnalysisInputs> = {},
): AnalysisInputs {
  return {
    site: 'mitral',
    noiseCancel: false,
    ageYears: 9,
    weightKg: 9,
    precordialThrill: 'none',
    heartFailure: 'none',
    ...overrides,
  };
}

/** Returns a done analysis: a grade 3 mitral murmur at stage B2. */
export function createAnalysisFixture(overrides: Partial<Analysis> = {}): Analysis {
  return createUngradedAnalysisFixture({
    status: 'done',
    murmurPresent: true,
    levineGrade: 3,
    confidence: 0.82,
    etiology: 'mitral_regurgitation',
    acvimStage: 'B2',
    heartRateBpm: 118,
    modelVersion: 'm1',
    murmurTiming: 'systolic',
    etiologyReason: 'mitral_site',
    stageReason: 'moderate_murmur',
    ...overrides,
  });
}

/** Returns an analysis with no model output; its status defaults to unreadable. */
export function createUngradedAnalysisFixture(overrides: Partial<Analysis> = {}): Analysis {
  return {
    id: 'analysis-1',
    recordingId: 'recording-1',
    status: 'unreadable',
    inputs: null,
    createdAt: TIMESTAMP,
    errorMessage: null,
    murmurPresent: null,
    levineGrade: null,
    confidence: null,
    etiology: null,
    acvimStage: null,
    heartRateBpm: null,
    modelVersion: null,
    murmurProbability: null,
    murmurTiming: null,
    rhythm: null,
    lowConfidenceReason: null,
    beats: [],
    etiologyReason: null,
    stageReason: null,
    unreadableReason: null,
    ...NO_DECISIONS,
    ...overrides,
  };
}

/** Returns an analyzed visit with one mitral recording and its done analysis. */
export function createVisitFixture(overrides: Partial<Visit> = {}): Visit {
  return {
    id: 'visit-1',
    patientId: 'patient-1',
    date: TIMESTAMP,
    weightKg: 9,
    utcOffsetMinutes: null,
    isWeightMeasured: null,
    status: 'analyzed',
    clinicianNotes: '',
    heartFailure: 'none',
    reviewedBy: null,
    reviewedAt: null,
    signature: null,
    findings: NO_EXAM_FINDINGS,
    gradesByEar: [],
    reportTexts: [],
    edits: [],
    replacedValues: [],
    recordings: [createRecordingFixture({ visitId: overrides.id ?? 'visit-1' })],
    analyses: [createAnalysisFixture()],
    ...overrides,
  };
}

export function createReportFixture(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    visitId: 'visit-1',
    template: 'owner',
    sections: [],
    summary: '',
    isSummaryEdited: false,
    pdfPath: 'reports/report-1.pdf',
    contentDigest: 'digest-1',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

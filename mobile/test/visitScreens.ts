import { screen } from '@testing-library/react-native';
import { applySignature, signVisit } from '@thrum/core/assessment';
import { encodeWav } from '@thrum/core/audio';
import {
  createAnalysisFixture,
  createPatientFixture,
  createUserFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { listHeartbeatBeats, synthesizeHeartbeat } from '../../dev/src/heartbeat';
import { renderApp } from './renderApp';

const heartbeatOptions = { preset: 'moderate', durationSec: 5 };
const wavBytes = encodeWav(synthesizeHeartbeat(heartbeatOptions));

export const STAFF_USER = createUserFixture({ role: 'staff' });
export const REVIEW_FIELDS = {
  status: 'reviewed',
  reviewedBy: 'user-1',
  reviewedAt: '2027-01-08T09:38:00.000Z',
};

/** Returns a done analysis with beats that match the audio of every recording. */
export function createCurrentAnalysis(overrides = {}) {
  return createAnalysisFixture({
    beats: listHeartbeatBeats(heartbeatOptions),
    ...overrides,
  });
}

/** Returns visit as Dr Sam Ortiz, who is no longer a member, signed it. */
export function createSignedVisit(visit, patient = createPatientFixture()) {
  const signer = { id: 'vet-2', displayName: 'Dr Sam Ortiz' };
  return signVisit(patient, visit, [], { signer, signedAt: REVIEW_FIELDS.reviewedAt });
}

/** Renders routeNames, each for visit-1 and its first recording, above the patient's detail screen. */
export async function renderVisitScreens(
  routeNames,
  { patient = createPatientFixture(), visit: visitFields, otherVisits = [], ...options } = {},
) {
  const contents = createVisitFixture({ analyses: [createCurrentAnalysis()], ...visitFields });
  const visits = [
    visitFields?.status === 'reviewed' ? contents : applySignature(contents, null),
    ...otherVisits,
  ];
  const recordings = visits.flatMap((visit) => visit.recordings);
  const recordingId = contents.recordings[0]?.id ?? 'recording-1';
  const params = { patientId: patient.id, visitId: 'visit-1', recordingId };
  const app = await renderApp({
    patients: [patient],
    visits,
    files: Object.fromEntries(recordings.map(({ filePath }) => [filePath, wavBytes])),
    routes: [
      { name: 'PatientDetail', params: { patientId: patient.id } },
      ...routeNames.map((name) => ({ name, params })),
    ],
    ...options,
  });
  // Expo's URL.createObjectURL needs a native module.
  jest.spyOn(app.files, 'getUri').mockImplementation(async (path) => `file:///${path}`);
  return {
    ...app,
    readVisit: () => app.repositories.visits.getVisit('visit-1'),
    readPatient: () => app.repositories.patients.getPatient(patient.id),
  };
}

/** Renders the result of the visit's first recording, and waits until it has loaded. */
export async function renderResult(visit = {}, options = {}) {
  const app = await renderVisitScreens(['AnalysisResult'], { visit, ...options });
  await screen.findByText(/Not a diagnosis/);
  return app;
}

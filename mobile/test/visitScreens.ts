import { screen } from '@testing-library/react-native';
import { encodeWav } from '@thrum/core/audio';
import { clearReview, getAnalysisInputs } from '@thrum/core/clinical';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createUserFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { listHeartbeatBeats, synthesizeHeartbeat } from '../../dev/src/heartbeat';
import { renderApp } from './renderApp';

const heartbeatOptions = { preset: 'moderate', durationSec: 5 };
const wavBytes = encodeWav(synthesizeHeartbeat(heartbeatOptions));
const patient = createPatientFixture();

export const STAFF_USER = createUserFixture({ role: 'staff' });
export const REVIEW_FIELDS = {
  status: 'reviewed',
  reviewedBy: 'user-1',
  reviewedAt: '2027-01-08T09:38:00.000Z',
};

/** Returns a done analysis with beats, whose inputs are those of the default fixtures. */
export function createCurrentAnalysis(overrides = {}) {
  return createAnalysisFixture({
    inputs: getAnalysisInputs(patient, createVisitFixture(), createRecordingFixture()),
    beats: listHeartbeatBeats(heartbeatOptions),
    ...overrides,
  });
}

/** Renders routeNames, each for visit-1 and recording-1, above the patient's detail screen. */
export async function renderVisitScreens(
  routeNames,
  { visit: visitFields, otherVisits = [], ...options } = {},
) {
  const contents = createVisitFixture({ analyses: [createCurrentAnalysis()], ...visitFields });
  const visits = [{ ...clearReview(contents), ...visitFields }, ...otherVisits];
  const recordings = visits.flatMap((visit) => visit.recordings);
  const params = { visitId: 'visit-1', recordingId: 'recording-1' };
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
  return { ...app, readVisit: () => app.repositories.visits.getVisit('visit-1') };
}

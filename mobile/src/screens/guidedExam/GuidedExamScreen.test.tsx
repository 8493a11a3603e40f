import { act, screen, waitFor } from '@testing-library/react-native';
import { createExamFixture, createPatientFixture, createUserFixture } from '@thrum/core/testing';
import { Vibration } from 'react-native';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { FAKE_INPUT } from '../../../../dev/src/stethoscope/FakeStethoscope';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { emitUntilText } from '../../../test/recordingSteps';
import { renderApp } from '../../../test/renderApp';

const LENGTH_SEC = 8;

async function startExam({ response = DONE_RESPONSE, patient, takes, site } = {}) {
  const services = createTestServices(createUserFixture());
  if (response) services.server.onPost('/analysis').reply(200, response);
  const visits = takes ? [createExamFixture(takes, { date: new Date().toISOString() })] : [];
  const { repositories, files } = await renderApp({
    services,
    visits,
    patients: [createPatientFixture(patient)],
    preferences: { lastInputId: FAKE_INPUT.id, recordingLengthSec: LENGTH_SEC },
    routes: [{ name: 'Record', params: { patientId: 'patient-1', visitId: visits[0]?.id, site } }],
  });
  await pressControl('Guided exam');
  const { stethoscope } = services;

  const startTake = () => emitUntilText(stethoscope, 'Hold still');
  async function recordSite() {
    await startTake();
    await act(() => stethoscope.emitAudio(LENGTH_SEC));
  }
  async function moveChestpiece() {
    await screen.findByText('Lift the chestpiece');
    stethoscope.setChestpieceLifted(true);
    await emitUntilText(stethoscope, 'Place the chestpiece');
    stethoscope.setChestpieceLifted(false);
  }
  const listVisits = () => repositories.visits.listVisits('patient-1');
  return { stethoscope, files, startTake, recordSite, moveChestpiece, listVisits };
}

const ALL_BUT_TRICUSPID = [
  ['mitral', 3],
  ['pulmonic', 0],
  ['aortic', 0],
];
const waitForVisitScreen = () => screen.findByRole('heading', { name: 'Visit' });

afterEach(() => jest.restoreAllMocks());

it('records and analyzes four sites with one tap, and ends on the visit', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const { recordSite, moveChestpiece, listVisits } = await startExam();

  for (let siteIndex = 0; siteIndex < 3; siteIndex++) {
    await recordSite();
    await moveChestpiece();
  }
  await recordSite();

  await waitForVisitScreen();
  const [visit, ...otherVisits] = await listVisits();
  expect(otherVisits).toEqual([]);
  expect(visit.recordings.map(({ site }) => site)).toEqual([
    'mitral',
    'pulmonic',
    'aortic',
    'tricuspid',
  ]);
  expect(visit.analyses.map(({ status }) => status)).toEqual(Array(4).fill('done'));
  expect(vibrate).toHaveBeenCalledTimes(4);
});

it('shows a site’s grade while the next one is recorded', async () => {
  const { recordSite, moveChestpiece, startTake } = await startExam();
  await recordSite();
  await moveChestpiece();

  await startTake();

  expect(await screen.findByLabelText('Grade 3 of 6')).toBeOnTheScreen();
  expect(screen.getByText('Guided exam · Site 2 of 4')).toBeOnTheScreen();
});

it('starts at the site that is selected on Record', async () => {
  await startExam({ site: 'aortic' });

  expect(await screen.findByRole('heading', { name: 'Aortic' })).toBeOnTheScreen();
});

it('starts at the base for a puppy', async () => {
  await startExam({
    patient: {
      birthDate: null,
      estAgeYears: 0.2,
      ageEstimatedOn: new Date().toISOString().slice(0, 10),
    },
  });

  expect(await screen.findByRole('heading', { name: 'Pulmonic' })).toBeOnTheScreen();
});

it.each([
  ['an unreadable', { status: 'unreadable' }],
  ['a low-confidence', { ...DONE_RESPONSE, confidence: 0.4 }],
])('retakes %s site when asked', async (_case, response) => {
  const { recordSite, listVisits } = await startExam({ response, takes: ALL_BUT_TRICUSPID });
  await recordSite();

  await pressControl('Retake tricuspid');
  await recordSite();

  await waitFor(async () => expect((await listVisits())[0].recordings).toHaveLength(5));
});

it('ends on the visit when the analysis fails offline', async () => {
  const { recordSite, listVisits } = await startExam({ response: null, takes: ALL_BUT_TRICUSPID });

  await recordSite();

  await waitForVisitScreen();
  expect((await listVisits())[0].analyses.at(-1).status).toBe('failed');
});

it('keeps the finished sites after Skip and Stop', async () => {
  const { stethoscope, recordSite, listVisits } = await startExam();
  await pressControl('Skip site');
  stethoscope.setChestpieceLifted(true);
  await act(() => stethoscope.emitAudio(2));
  stethoscope.setChestpieceLifted(false);
  await recordSite();
  await screen.findByText('Lift the chestpiece');

  await pressControl('Stop');

  await waitForVisitScreen();
  expect(await listVisits()).toMatchObject([{ recordings: [{ site: 'pulmonic' }] }]);
});

it('returns to Record with no visit when it is stopped before a take', async () => {
  const { listVisits } = await startExam();

  await pressControl('Stop');

  await screen.findByRole('button', { name: 'Guided exam' });
  expect(await listVisits()).toEqual([]);
});

it('keeps an interrupted take and repeats its site after reconnecting', async () => {
  const { stethoscope, startTake, listVisits } = await startExam();
  await startTake();
  await act(() => stethoscope.emitAudio(2));

  await act(() => stethoscope.setAvailable(false));
  await screen.findByText('Stethoscope disconnected');
  await act(() => stethoscope.setAvailable(true));

  await startTake();
  expect(screen.getByRole('heading', { name: 'Mitral' })).toBeOnTheScreen();
  expect(await listVisits()).toMatchObject([{ recordings: [{ site: 'mitral' }] }]);
});

it('vibrates repeatedly when the stethoscope disconnects', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  const { stethoscope, startTake } = await startExam();
  await startTake();

  await act(() => stethoscope.setAvailable(false));

  await waitFor(() => expect(vibrate.mock.calls).toEqual([[expect.any(Array)]]));
});

it('holds a take that could not be saved, and continues once it is', async () => {
  const { files, recordSite, listVisits } = await startExam();
  jest.spyOn(files, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await recordSite();

  await pressControl('Save again');

  await screen.findByRole('heading', { name: 'Pulmonic' });
  expect(await listVisits()).toMatchObject([{ recordings: [{ site: 'mitral' }] }]);
});

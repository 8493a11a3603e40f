import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createExamFixture, createPatientFixture, createUserFixture } from '@thrum/core/testing';
import { assessSites } from '@thrum/core/assessment';
import { encodeWav } from '@thrum/core/audio';
import { ThrumApp } from '@/ThrumApp';
import { synthesizeHeartbeat } from '../../../../dev/src/heartbeat';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { FAKE_INPUT } from '../../../../dev/src/stethoscope/FakeStethoscope';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { openTestDatabase } from '../../../../dev/src/testing/testDatabase';
import { pressControl } from '../../../test/pressControl';
import { emitUntilText, recordAudio } from '../../../test/recordingSteps';
import { renderApp } from '../../../test/renderApp';

async function openListen({ isOnline = true, ...records } = {}) {
  const services = createTestServices(createUserFixture());
  if (isOnline) services.server.onPost('/analysis').reply(200, DONE_RESPONSE);
  const app = await renderApp({
    services,
    patients: [createPatientFixture()],
    preferences: { lastInputId: FAKE_INPUT.id, recordingLengthSec: 5 },
    ...records,
  });
  await pressControl('Listen');
  const listUnassigned = () => app.repositories.unassignedRecordings.listRecordings();
  const listVisits = () => app.repositories.visits.listVisits('patient-1');
  return { ...app, ...services, listUnassigned, listVisits };
}

async function openResult(options) {
  const app = await openListen(options);
  await recordAudio(app.stethoscope, 5);
  await screen.findByText(options?.isOnline === false ? 'Analysis failed' : 'Murmur detected');
  return app;
}

async function openRecoveredAudio(visits) {
  const user = createUserFixture();
  const services = createTestServices(user);
  const files = services.createFileStore(user.id);
  await files.writeBytes(
    'audio/lost.wav',
    encodeWav(synthesizeHeartbeat({ preset: 'moderate', durationSec: 5 })),
  );
  const driver = await services.databases.openDatabase(user.id);
  const database = await openTestDatabase({ driver, files, clinicId: user.clinicId });
  await database.reconcileAudioFiles();
  const app = await renderApp({ services, visits, patients: [createPatientFixture()] });
  await pressControl('Open');
  return app;
}

async function chooseRex() {
  await pressControl('Save to a dog');
  await pressControl(/^Rex/);
}

describe('the live view', () => {
  it('finds the heartbeat and shows its approximate rate', async () => {
    const { stethoscope } = await openListen();

    await emitUntilText(stethoscope, 'Heartbeat found');

    expect(screen.getByLabelText(/^About 1(05|10|15) bpm$/)).toBeOnTheScreen();
    expect(screen.getByText('Good signal')).toBeOnTheScreen();
  });

  it('does not call loud noise a good signal', async () => {
    const { stethoscope } = await openListen();
    stethoscope.setPreset('noise');
    await emitUntilText(stethoscope, 'Live');

    await act(() => stethoscope.emitAudio(9));

    expect(screen.getByText('No heartbeat yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('No heart rate yet')).toBeOnTheScreen();
  });

  it('opens Record for a chosen dog, at the same site', async () => {
    await openListen();
    await pressControl('Aortic', 'radio');

    await pressControl('Choose a dog');
    await pressControl(/^Rex/);

    expect(await screen.findByRole('button', { name: 'Guided exam' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Aortic/ })).toBeChecked();
  });
});

describe('the result', () => {
  it('shows a grade after two taps, with no cause or stage', async () => {
    await openResult();

    expect(screen.getByLabelText('Grade 3 of 6')).toBeOnTheScreen();
    expect(screen.getByText('Save to a dog to see them')).toBeOnTheScreen();
    expect(screen.queryByText(/B2|regurgitation/)).toBeNull();
  });

  it('does not call an ungraded recording saved', async () => {
    await openResult({ isOnline: false });

    expect(screen.getByText('Kept on this phone')).toBeOnTheScreen();
  });

  it('analyzes again on Retry', async () => {
    const { server } = await openResult({ isOnline: false });
    server.onPost('/analysis').reply(200, DONE_RESPONSE);

    await pressControl('Retry');

    expect(await screen.findByText('Murmur detected')).toBeOnTheScreen();
  });

  it('removes a take under 5 s on Listen again', async () => {
    const { stethoscope, listUnassigned } = await openListen();
    await recordAudio(stethoscope, 2);
    await pressControl('Stop');

    await pressControl('Listen again');

    await emitUntilText(stethoscope, 'Live');
    expect(await listUnassigned()).toEqual([]);
  });

  it('deletes the audio on Discard', async () => {
    const { files, listUnassigned } = await openResult();
    const [{ recording }] = await listUnassigned();

    await pressControl('Discard');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1), {
      nativeEvent: {},
    });

    await waitFor(() => expect(screen.queryByText('Not saved')).toBeNull());
    expect(await files.hasFile(recording.filePath)).toBe(false);
    expect(screen.queryByText(/not saved to a dog/)).toBeNull();
  });

  it('is offered on Patients after a restart', async () => {
    const { services } = await openResult();

    await screen.rerender(<ThrumApp key="restart" services={services} />);
    await screen.findByText('1 recording not saved to a dog');
    await pressControl('Open');

    expect(await screen.findByText('Murmur detected')).toBeOnTheScreen();
  });
});

describe('Save to a dog', () => {
  it('moves the recording and its analysis to a new visit, and shows the stage', async () => {
    const { listUnassigned, listVisits } = await openResult();
    await chooseRex();

    await pressControl('Save recording');

    await screen.findByText(/Mitral regurgitation/);
    expect(await listUnassigned()).toEqual([]);
    expect(await listVisits()).toMatchObject([
      { recordings: [{ site: 'mitral' }], analyses: [{ levineGrade: 3 }] },
    ]);
  });

  it('asks which take counts when today’s visit has that site', async () => {
    const visit = createExamFixture([['mitral', 4]], { date: new Date().toISOString() });
    const { listVisits } = await openResult({ visits: [visit] });
    await chooseRex();

    await pressControl(/^The other take/, 'radio');
    await pressControl('Save recording');

    await waitFor(() => expect(screen.queryByText('Not saved')).toBeNull());
    const [mitral] = assessSites((await listVisits())[0]);
    expect([mitral.takes.length, mitral.result.grade]).toEqual([2, 4]);
  });

  it('needs a site for recovered audio', async () => {
    await openRecoveredAudio([]);

    await chooseRex();

    await screen.findByText(/doesn’t know when or where/);
    expect(screen.getByRole('button', { name: 'Save recording' })).toBeDisabled();
  });

  it('saves recovered audio at the chosen site, outside today’s visit', async () => {
    const visit = createExamFixture([['mitral', 4]], { date: new Date().toISOString() });
    const { repositories } = await openRecoveredAudio([visit]);
    await chooseRex();

    await pressControl('Aortic', 'radio');
    await pressControl('Save recording');

    await waitFor(() => expect(screen.queryByText('Not saved')).toBeNull());
    const visits = await repositories.visits.listVisits('patient-1');
    const sitesByVisit = visits.map(({ recordings }) => recordings.map(({ site }) => site));
    expect(sitesByVisit.sort()).toEqual([['aortic'], ['mitral']]);
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { decodeWav } from '@thrum/core/audio';
import {
  createExamFixture,
  createPatientFixture,
  createRecordingFixture,
  createUserFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { BackHandler, Linking, PermissionsAndroid, Platform } from 'react-native';
import { devicePermissions } from '@/services/permissions/devicePermissions';
import { FAKE_INPUT } from '../../../../dev/src/stethoscope/FakeStethoscope';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { audioHardware } from '../../../test/native/audioHardware';
import { pressControl } from '../../../test/pressControl';
import { emitUntilText, recordAudio } from '../../../test/recordingSteps';
import { renderApp } from '../../../test/renderApp';
import { setAppState } from '../../../test/setAppState';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

let wakeLockCount = 0;

jest.mocked(useKeepAwake).mockImplementation(function useWakeLockCount() {
  useEffect(() => {
    wakeLockCount++;
    return () => void wakeLockCount--;
  }, []);
});

async function renderRecord({ params, ...options } = {}) {
  const app = await renderApp({
    patients: [createPatientFixture()],
    preferences: { lastInputId: FAKE_INPUT.id, noiseCancel: false },
    routes: [{ name: 'Record', params: { patientId: 'patient-1', ...params } }],
    ...options,
  });
  const listVisits = () => app.repositories.visits.listVisits('patient-1');
  const listRecordings = async () => (await listVisits()).flatMap(({ recordings }) => recordings);
  return { ...app, ...app.services, listVisits, listRecordings };
}

const waitForSignal = (stethoscope) => emitUntilText(stethoscope, 'Live');

function getNativeScreenProps() {
  return screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1).props;
}

afterEach(() => {
  jest.restoreAllMocks();
  audioHardware.reset();
});

describe('capture', () => {
  it('stops automatically and opens Review with exactly 15 s on disk', async () => {
    const { stethoscope, files, listRecordings } = await renderRecord();

    await recordAudio(stethoscope, 16);

    await screen.findByText('Rex · Mitral · 15 s');
    const [recording] = await listRecordings();
    expect(decodeWav(await files.readBytes(recording.filePath)).samples).toHaveLength(60_000);
  });

  it('stores the site, the settings and the input name', async () => {
    const { stethoscope, listRecordings } = await renderRecord();
    await pressControl('Aortic', 'radio');
    await pressControl('Filter, Heart');
    await pressControl('Noise cancellation', 'switch');
    await fireEvent(screen.getByLabelText('Gain'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await recordAudio(stethoscope, 2);
    await pressControl('Stop');

    await screen.findByText('Rex · Aortic · 2 s');
    expect(await listRecordings()).toMatchObject([
      {
        site: 'aortic',
        filterMode: 'wide',
        noiseCancel: true,
        gain: 13,
        inputName: FAKE_INPUT.name,
      },
    ]);
  });

  it('adds a second recording to the same visit, at the next site', async () => {
    const { stethoscope, listVisits } = await renderRecord({
      visits: [createVisitFixture({ date: new Date().toISOString() })],
      params: { visitId: 'visit-1' },
    });

    await recordAudio(stethoscope, 2);
    await pressControl('Stop');

    await screen.findByText('Rex · Pulmonic · 2 s');
    expect(await listVisits()).toMatchObject([
      { recordings: [{ site: 'mitral' }, { site: 'pulmonic' }] },
    ]);
  });

  it('starts a new visit from a visit of an earlier day', async () => {
    const visit = createVisitFixture({ date: '2025-01-08T09:30:00.000Z' });
    const { stethoscope, listVisits } = await renderRecord({
      visits: [visit],
      params: { visitId: visit.id },
    });
    await screen.findByText('New visit');

    await recordAudio(stethoscope, 2);
    await pressControl('Stop');

    await screen.findByText('Rex · Mitral · 2 s');
    expect(await listVisits()).toMatchObject([{ recordings: [{ durationSec: 2 }] }, visit]);
  });

  it('offers Record again after a take under 5 s, at the length that was chosen', async () => {
    const { stethoscope, listRecordings } = await renderRecord();
    await pressControl('Length, 15 s');
    await pressControl('20 s', 'radio');
    await pressControl('Save');
    await recordAudio(stethoscope, 2);
    await pressControl('Stop');

    await pressControl('Record again');

    expect(await screen.findByRole('button', { name: 'Length, 20 s' })).toBeOnTheScreen();
    expect(await listRecordings()).toEqual([]);
  });

  it('captures audio again after a discard', async () => {
    const { stethoscope, files, listRecordings } = await renderRecord();
    await recordAudio(stethoscope, 1);
    await pressControl('Stop');
    await pressControl('Discard');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

    await recordAudio(stethoscope, 2);
    await pressControl('Stop');

    await screen.findByText('Rex · Mitral · 2 s');
    const [recording] = await listRecordings();
    expect(decodeWav(await files.readBytes(recording.filePath)).samples).toHaveLength(8_000);
  });

  it('keeps recording after a double tap on Record', async () => {
    const { stethoscope } = await renderRecord();
    await waitForSignal(stethoscope);
    const now = jest.spyOn(performance, 'now').mockReturnValue(1e9);

    await fireEvent.press(screen.getByRole('button', { name: 'Record' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
    now.mockRestore();

    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
  });

  it('ignores the hardware Back button', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const { stethoscope } = await renderRecord();
    await recordAudio(stethoscope, 2);

    await act(() => addBackListener.mock.calls.forEach(([, listener]) => listener()));

    expect(addBackListener).toHaveBeenCalled();
    expect(screen.getByLabelText('13 seconds left')).toBeOnTheScreen();
  });

  it('allows the swipe back of iOS before the capture', async () => {
    const { stethoscope } = await renderRecord();

    await waitForSignal(stethoscope);

    expect(getNativeScreenProps()).toMatchObject({ gestureEnabled: Platform.OS === 'ios' });
  });

  it('disables the swipe back during the capture', async () => {
    const { stethoscope } = await renderRecord();
    await waitForSignal(stethoscope);

    await pressControl('Record');

    expect(getNativeScreenProps()).toMatchObject({
      gestureEnabled: false,
      preventNativeDismiss: true,
    });
  });

  it('keeps the screen awake during the capture', async () => {
    const { stethoscope } = await renderRecord();

    await recordAudio(stethoscope, 1);

    expect(wakeLockCount).toBe(1);
  });

  it('releases the wake lock when Review opens', async () => {
    const { stethoscope } = await renderRecord();
    await recordAudio(stethoscope, 1);

    await pressControl('Stop');

    await screen.findByText('Rex · Mitral · 1 s');
    expect(wakeLockCount).toBe(0);
  });

  it('vibrates only once the input is inactive', async () => {
    const { stethoscope } = await renderRecord();
    jest.spyOn(stethoscope, 'waitUntilInactive').mockReturnValue(new Promise(() => {}));
    jest.mocked(Haptics.notificationAsync).mockClear();
    await recordAudio(stethoscope, 1);

    await pressControl('Stop');

    await screen.findByText('Rex · Mitral · 1 s');
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });

  it('plays no haptic during the capture', async () => {
    const { stethoscope } = await renderRecord();
    jest.mocked(Haptics.notificationAsync).mockClear();

    await recordAudio(stethoscope, 1);

    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });

  it('plays one haptic after the capture', async () => {
    const { stethoscope } = await renderRecord();
    jest.mocked(Haptics.impactAsync).mockClear();
    jest.mocked(Haptics.notificationAsync).mockClear();
    await recordAudio(stethoscope, 1);

    await pressControl('Stop');

    await screen.findByText('Rex · Mitral · 1 s');
    expect(Haptics.impactAsync).not.toHaveBeenCalled();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });
});

describe('faults', () => {
  it('keeps the audio after a disconnect and offers Reconnect', async () => {
    const { stethoscope } = await renderRecord();
    await recordAudio(stethoscope, 2);

    await act(() => stethoscope.setAvailable(false));

    await screen.findByText('The first 2 s were kept.');
    await act(() => stethoscope.setAvailable(true));
    await pressControl('Reconnect');
    expect(await screen.findByText('Stethoscope reconnected')).toBeOnTheScreen();
  });

  it('keeps the audio when the app moves to the background', async () => {
    const { stethoscope, listRecordings } = await renderRecord();
    await recordAudio(stethoscope, 2);

    await setAppState('background');
    await setAppState('active');

    await screen.findByText('Stopped when you left Thrum');
    expect(await listRecordings()).toMatchObject([{ durationSec: 2 }]);
  });

  it('keeps the audio when the screen unmounts', async () => {
    const { stethoscope, listRecordings } = await renderRecord();
    await recordAudio(stethoscope, 2);

    await screen.unmount();

    await waitFor(async () => expect(await listRecordings()).toMatchObject([{ durationSec: 2 }]));
  });

  it('shows an error and stores nothing for an empty capture', async () => {
    const { stethoscope, listVisits } = await renderRecord();
    await recordAudio(stethoscope, 0);

    await act(() => stethoscope.endStream('stalled'));

    await screen.findByText('Nothing was recorded');
    expect(await listVisits()).toEqual([]);
  });

  it('keeps the audio after a failed save and saves it again', async () => {
    const { stethoscope, files, listRecordings } = await renderRecord();
    jest.spyOn(files, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    await recordAudio(stethoscope, 2);
    await pressControl('Stop');
    await screen.findByText(/storage is full/);

    await pressControl('Save again');

    await screen.findByText('Rex · Mitral · 2 s');
    expect(await listRecordings()).toHaveLength(1);
  });

  it('restarts the stream on Reconnect after a phone call', async () => {
    const { stethoscope } = await renderRecord();
    await waitForSignal(stethoscope);
    await act(() => stethoscope.endStream('interrupted'));
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();

    await pressControl('Reconnect');

    await waitForSignal(stethoscope);
  });

  it('reconnects automatically when the stethoscope is switched on again', async () => {
    const { stethoscope } = await renderRecord();
    await act(() => stethoscope.setAvailable(false));
    await screen.findByText('Stethoscope disconnected');

    await act(() => stethoscope.setAvailable(true));

    await waitForSignal(stethoscope);
  });
});

describe('before a capture', () => {
  it('names the dog by its ID and owner', async () => {
    const patient = createPatientFixture({ practiceId: '10482', ownerLabel: 'Whitaker' });

    await renderRecord({ patients: [patient] });

    expect(await screen.findByText(/^ID 10482 · Whitaker/)).toBeOnTheScreen();
  });

  it('marks recorded sites, but not one whose only take is under 5 s', async () => {
    const visit = createExamFixture([['mitral', 3]], { date: new Date().toISOString() });
    visit.recordings.push(createRecordingFixture({ site: 'pulmonic', durationSec: 3 }));

    await renderRecord({ visits: [visit], params: { visitId: visit.id } });

    expect(await screen.findByRole('radio', { name: 'Mitral, recorded' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Pulmonic' })).toBeChecked();
  });

  it('shows the times of a site’s takes', async () => {
    const visit = createExamFixture(
      [
        ['mitral', 3],
        ['mitral', 2],
      ],
      { date: new Date().toISOString() },
    );

    await renderRecord({ visits: [visit], params: { visitId: visit.id, site: 'mitral' } });

    expect(await screen.findByText(/^Recorded at \d+:\d\d.*, \d+:\d\d/)).toBeOnTheScreen();
  });

  it('records into the visit that Exam findings created, and shows its weight', async () => {
    const { stethoscope, listVisits } = await renderRecord();
    await pressControl(/^Exam findings/);
    await fireEvent.changeText(await screen.findByLabelText('Today’s weight'), '9,4');
    await pressControl(/^Save/);
    await screen.findByRole('button', { name: 'Exam findings, weight today 9.4 kg' });

    await recordAudio(stethoscope, 15);

    await screen.findByText('Rex · Mitral · 15 s');
    expect(await listVisits()).toMatchObject([{ weightKg: 9.4, recordings: [{ site: 'mitral' }] }]);
  });

  it('goes back only on a swipe from the edge, so that the slider can be dragged', async () => {
    await renderRecord();

    await screen.findByLabelText('Gain');

    expect(String(getNativeScreenProps().fullScreenSwipeEnabled)).toBe('false');
  });

  it('connects a first input only when the user confirms it', async () => {
    const { stethoscope } = await renderRecord({ preferences: {} });
    await screen.findByText('Is this your stethoscope?');
    expect(stethoscope.getState().status).toBe('disconnected');

    await pressControl('Connect');

    await waitForSignal(stethoscope);
  });

  it('draws silence and reports that there is no signal', async () => {
    const { stethoscope } = await renderRecord();
    await fireEvent(await screen.findByLabelText('Live waveform'), 'layout', {
      nativeEvent: { layout: { width: 348, height: 96 } },
    });

    stethoscope.setPreset('silence');

    await emitUntilText(stethoscope, 'No signal');
  });

  it('acceptance check 11: explains a denied microphone, opens Settings and recovers', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
    audioHardware.microphoneStatus = 'undetermined';
    audioHardware.microphoneResponse = 'denied';
    const services = { ...createTestServices(createUserFixture()), permissions: devicePermissions };
    await renderRecord({ services });
    await screen.findByText(/Thrum needs it to hear your stethoscope/);

    await pressControl('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    audioHardware.microphoneStatus = 'granted';
    await setAppState('active');
    await waitForSignal(services.stethoscope);
  });
});

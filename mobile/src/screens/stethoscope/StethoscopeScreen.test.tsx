import { act, screen } from '@testing-library/react-native';
import { createPatientFixture, createUserFixture } from '@thrum/core/testing';
import { createDeviceStethoscope } from '@/services/stethoscope/createDeviceStethoscope';
import { FAKE_INPUT } from '../../../../dev/src/stethoscope/FakeStethoscope';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { audioHardware, BLUETOOTH_INPUT, BUILT_IN_INPUT } from '../../../test/native/audioHardware';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';
import { setAppState } from '../../../test/setAppState';

let services;

function renderPairing(preferences = {}) {
  return renderApp({ services, preferences, routes: [{ name: 'Stethoscope' }] });
}

/** Opens pairing above Record, on the real adapter, and connects the built-in input. */
async function connectBuiltInInput(preferences = {}) {
  services.stethoscope = createDeviceStethoscope();
  const app = await renderApp({
    services,
    preferences,
    patients: [createPatientFixture()],
    routes: [{ name: 'Record', params: { patientId: 'patient-1' } }, { name: 'Stethoscope' }],
  });
  await pressControl(/Phone microphone/, 'radio');
  await screen.findByRole('radio', { name: /Phone microphone.*Built in/, checked: true });
  return app;
}

beforeEach(() => {
  services = createTestServices(createUserFixture());
});

afterEach(() => audioHardware.reset());

describe('StethoscopeScreen', () => {
  it('connects the chosen input, shows its battery and stores its id', async () => {
    const { repositories } = await renderPairing();

    await pressControl(/Simulated stethoscope/, 'radio');

    await screen.findByText('Battery 76%');
    expect((await repositories.preferences.getPreferences()).lastInputId).toBe(FAKE_INPUT.id);
  });

  it('reconnects the stored input automatically', async () => {
    await renderPairing({ lastInputId: FAKE_INPUT.id });

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('does not fall back to the phone’s microphone when the stored input is missing', async () => {
    audioHardware.inputs = [BUILT_IN_INPUT];
    services.stethoscope = createDeviceStethoscope();

    await renderPairing({ lastInputId: BLUETOOTH_INPUT.id });

    await screen.findByText('No stethoscope found');
    await screen.findByText('Not connected');
    expect(screen.getByRole('radio', { name: /Phone microphone/ })).not.toBeChecked();
  });

  it('shows an error when the selected input fails to connect', async () => {
    jest.spyOn(services.stethoscope, 'connectInput').mockResolvedValue(false);
    await renderPairing();

    await pressControl(/Simulated stethoscope/, 'radio');

    expect(await screen.findByText(/Couldn’t connect to Simulated stethoscope/)).toBeOnTheScreen();
  });

  it('shows the Bluetooth-off notice and the pairing help', async () => {
    await renderPairing();

    await act(() => services.stethoscope.setBluetoothOff(true));

    expect(await screen.findByText(/Pair it in your phone’s Bluetooth settings/)).toBeOnTheScreen();
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });

  it('requests the microphone permission, then Bluetooth', async () => {
    services.permissions.setStatus('microphone', 'undetermined');
    services.permissions.setStatus('bluetooth', 'undetermined');
    const requestPermission = jest.spyOn(services.permissions, 'requestAccess');

    await renderPairing();

    await screen.findByText('Choose your stethoscope below');
    expect(requestPermission.mock.calls).toEqual([['microphone'], ['bluetooth']]);
  });

  it('still connects when the Bluetooth permission request fails', async () => {
    services.permissions.setStatus('bluetooth', 'undetermined');
    jest.spyOn(services.permissions, 'requestAccess').mockRejectedValue(new Error('no activity'));

    await renderPairing({ lastInputId: FAKE_INPUT.id });

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it.each([
    ['microphone', 'Microphone access is off'],
    ['bluetooth', 'Bluetooth access is off'],
  ])('explains a denied %s permission until it is granted in Settings', async (name, title) => {
    services.permissions.setStatus(name, 'denied');
    await renderPairing();
    await screen.findByText(title);

    await pressControl('Open Settings');
    services.permissions.setStatus(name, 'granted');
    await setAppState('active');

    expect(services.permissions.openSettingsCount).toBe(1);
    expect(screen.queryByText(title)).toBeNull();
  });
});

describe('after the built-in input was chosen', () => {
  it('does not store it for the next launch', async () => {
    const { repositories } = await connectBuiltInInput();

    expect((await repositories.preferences.getPreferences()).lastInputId).toBeNull();
  });

  it('streams from a stethoscope that was still connecting when Done was pressed', async () => {
    await connectBuiltInInput({ lastInputId: 'earlier-input' });
    audioHardware.routingDelayMs = null;

    await pressControl(/Room 2 stethoscope/, 'radio');
    await pressControl('Done');
    Object.assign(audioHardware, { routingDelayMs: 0, routedInputId: BLUETOOTH_INPUT.id });

    await screen.findByText('Live');
    expect(screen.getByText(BLUETOOTH_INPUT.name)).toBeOnTheScreen();
  });

  it('does not return to it when a stethoscope fails to connect', async () => {
    await connectBuiltInInput();
    audioHardware.inputs = [BUILT_IN_INPUT];

    await pressControl(/Room 2 stethoscope/, 'radio');
    await screen.findByText(/Couldn’t connect/);
    await pressControl('Done');

    expect(await screen.findByText('No stethoscope connected')).toBeOnTheScreen();
  });
});

import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { audioHardware } from '../../../test/native/audioHardware';
import { bluetoothHardware, State } from '../../../test/native/blePlx';
import { setAndroidApiLevel } from '../../../test/setAndroidApiLevel';
import { createBluetoothPermission } from './bluetoothPermission';
import { devicePermissions } from './devicePermissions';

beforeEach(() => {
  audioHardware.reset();
  bluetoothHardware.reset();
});

describe('devicePermissions', () => {
  it.each(['granted', 'denied'])(
    'prompts for the microphone only on request: %s',
    async (response) => {
      audioHardware.microphoneStatus = 'undetermined';
      audioHardware.microphoneResponse = response;

      expect(await devicePermissions.getStatus('microphone')).toBe('undetermined');
      expect(await devicePermissions.requestAccess('microphone')).toBe(response);
    },
  );

  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('maps a denied microphone with canAskAgain %s to %s', async (canAskAgain, expectedStatus) => {
    audioHardware.microphoneStatus = 'denied';
    audioHardware.canAskAgain = canAskAgain;

    expect(await devicePermissions.getStatus('microphone')).toBe(expectedStatus);
  });

  it('opens the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await devicePermissions.openSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'ios') {
  describe('Bluetooth permission on iOS', () => {
    it('creates no manager for getStatus, which would show the prompt', async () => {
      expect(await createBluetoothPermission().getStatus()).toBe('undetermined');
      expect(bluetoothHardware.managerCount).toBe(0);
    });

    it.each([
      [State.PoweredOn, 'granted'],
      [State.PoweredOff, 'granted'],
      [State.Unauthorized, 'denied'],
    ])('waits for the prompt and maps %s to %s', async (state, expectedStatus) => {
      bluetoothHardware.state = State.Unknown;
      const status = createBluetoothPermission().requestAccess();

      setTimeout(() => bluetoothHardware.setState(state));

      expect(await status).toBe(expectedStatus);
    });
  });
} else {
  describe('Bluetooth permission on Android', () => {
    beforeEach(() => {
      setAndroidApiLevel(31);
      jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
      jest.spyOn(PermissionsAndroid, 'requestMultiple').mockReset().mockResolvedValue({});
    });

    it('requests only the scan and connect permissions', async () => {
      await createBluetoothPermission().requestAccess();

      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ]);
    });

    it('changes from undetermined to denied when the request is refused', async () => {
      const permission = createBluetoothPermission();

      expect(await permission.getStatus()).toBe('undetermined');
      expect(await permission.requestAccess()).toBe('denied');
      expect(await permission.getStatus()).toBe('denied');
    });

    it('recovers when the permission is granted in the system settings', async () => {
      const permission = createBluetoothPermission();
      await permission.requestAccess();

      PermissionsAndroid.check.mockResolvedValue(true);

      expect(await permission.getStatus()).toBe('granted');
    });

    it('needs no prompt before Android 12', async () => {
      setAndroidApiLevel(30);

      expect(await createBluetoothPermission().requestAccess()).toBe('granted');
      expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    });
  });
}

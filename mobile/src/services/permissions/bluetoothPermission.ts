import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import type { PermissionStatus } from '../Services';

export const ANDROID_12_API_LEVEL = 31;

const ANDROID_PERMISSIONS = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
] as const;

export interface SystemPermission {
  getStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
}

/** Android's check cannot tell a denied permission from one that was never requested. */
function createAndroidPermission(): SystemPermission {
  let wasRequested = false;

  async function getStatus(): Promise<PermissionStatus> {
    if (Number(Platform.Version) < ANDROID_12_API_LEVEL) return 'granted';
    const grants = await Promise.all(
      ANDROID_PERMISSIONS.map((permission) => PermissionsAndroid.check(permission)),
    );
    if (grants.every(Boolean)) return 'granted';
    return wasRequested ? 'denied' : 'undetermined';
  }

  async function requestAccess(): Promise<PermissionStatus> {
    if ((await getStatus()) === 'granted') return 'granted';
    await PermissionsAndroid.requestMultiple([...ANDROID_PERMISSIONS]);
    wasRequested = true;
    return getStatus();
  }

  return { getStatus, requestAccess };
}

/** iOS prompts when the first BleManager is created; its state is Unknown until the answer. */
function createIosPermission(): SystemPermission {
  let manager: BleManager | null = null;

  async function getStatus(): Promise<PermissionStatus> {
    const state = (await manager?.state()) ?? State.Unknown;
    if (state === State.Unknown) return 'undetermined';
    return state === State.Unauthorized ? 'denied' : 'granted';
  }

  function requestAccess(): Promise<PermissionStatus> {
    return new Promise((resolve) => {
      manager ??= new BleManager();
      const subscription = manager.onStateChange((state) => {
        if (state === State.Unknown) return;
        subscription.remove();
        resolve(getStatus());
      }, true);
    });
  }

  return { getStatus, requestAccess };
}

export function createBluetoothPermission(): SystemPermission {
  return Platform.OS === 'android' ? createAndroidPermission() : createIosPermission();
}

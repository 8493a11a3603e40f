import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from '../Services';
import { createBluetoothPermission, type SystemPermission } from './bluetoothPermission';

/** Android reports an expired "Only this time" grant as denied, although it prompts again. */
async function getMicrophoneStatus(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await getRecordingPermissionsAsync();
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

const systemPermissions: Record<PermissionName, SystemPermission> = {
  microphone: {
    getStatus: getMicrophoneStatus,
    requestAccess: async () => (await requestRecordingPermissionsAsync()).status,
  },
  bluetooth: createBluetoothPermission(),
};

export const devicePermissions: Permissions = {
  getStatus: (name) => systemPermissions[name].getStatus(),
  requestAccess: (name) => systemPermissions[name].requestAccess(),
  openSettings: () => Linking.openSettings(),
};

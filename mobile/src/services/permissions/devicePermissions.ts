import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import { createBluetoothPermission, type SystemPermission } from './bluetoothPermission';
import type { PermissionName, Permissions } from './Permissions';

const systemPermissions: Record<PermissionName, SystemPermission> = {
  microphone: {
    getStatus: async () => (await getRecordingPermissionsAsync()).status,
    request: async () => (await requestRecordingPermissionsAsync()).status,
  },
  bluetooth: createBluetoothPermission(),
};

export const devicePermissions: Permissions = {
  getStatus: (name) => systemPermissions[name].getStatus(),
  request: (name) => systemPermissions[name].request(),
  openSettings: () => Linking.openSettings(),
};

import { Platform } from 'react-native';
import { BleManager, State, type Device } from 'react-native-ble-plx';
import { logError } from '../diagnostics/log';
import { ANDROID_12_API_LEVEL } from '../permissions/bluetoothPermission';
import type { Permissions } from '../Services';
import { waitForMs } from '../waitForMs';

const SCAN_DURATION_MS = 3000;
const CONNECTION_TIMEOUT_MS = 5000;
const BATTERY_SERVICE_UUID = '0000180f-0000-1000-8000-00805f9b34fb';
const BATTERY_LEVEL_UUID = '00002a19-0000-1000-8000-00805f9b34fb';

function getDeviceName(device: Device): string {
  return (device.localName ?? device.name ?? '').trim();
}

async function readBatteryLevel(device: Device): Promise<number | null> {
  await device.connect({ timeout: CONNECTION_TIMEOUT_MS });
  try {
    await device.discoverAllServicesAndCharacteristics();
    const { value } = await device.readCharacteristicForService(
      BATTERY_SERVICE_UUID,
      BATTERY_LEVEL_UUID,
    );
    const batteryPct = atob(value ?? '').charCodeAt(0);
    return batteryPct <= 100 ? batteryPct : null;
  } finally {
    await device.cancelConnection();
  }
}

/**
 * Reads adapter state, nearby names and battery levels over Bluetooth Low Energy. Audio does not
 * depend on any of them, so a failure is logged and gives an empty result.
 */
export class BluetoothScanner {
  private readonly permissions: Permissions;
  private readonly onPowerChange: (isOff: boolean) => void;
  private manager: BleManager | null = null;
  /** A device stops advertising while it is connected, but stays reachable by its id. */
  private readonly lastSeenDevices = new Map<string, Device>();
  private runningScan: Promise<Device[]> | null = null;

  constructor(permissions: Permissions, onPowerChange: (isOff: boolean) => void) {
    this.permissions = permissions;
    this.onPowerChange = onPowerChange;
  }

  async listNearbyNames(): Promise<string[]> {
    const names = (await this.findDevices()).map(getDeviceName);
    return [...new Set(names)].filter((name) => name !== '');
  }

  /** Returns null unless exactly one device has deviceName and it has the battery service. */
  async readBatteryPct(deviceName: string): Promise<number | null> {
    const devices = await this.findDevices();
    const matches = devices.filter((device) => getDeviceName(device) === deviceName);
    if (matches.length > 1) this.lastSeenDevices.delete(deviceName);
    const device = this.lastSeenDevices.get(deviceName);
    if (!device) return null;
    return readBatteryLevel(device).catch((error) => {
      logError('read battery level', error);
      return null;
    });
  }

  /** The library runs one scan at a time, so concurrent callers share it. */
  private findDevices(): Promise<Device[]> {
    this.runningScan ??= this.scanDevices()
      .catch((error) => {
        logError('scan Bluetooth devices', error);
        return [];
      })
      .finally(() => (this.runningScan = null));
    return this.runningScan;
  }

  private async scanDevices(): Promise<Device[]> {
    const manager = await this.getManager();
    // Before Android 12, a scan needs the location permission.
    const canScan = Platform.OS !== 'android' || Platform.Version >= ANDROID_12_API_LEVEL;
    if (!manager || !canScan || (await manager.state()) !== State.PoweredOn) return [];
    // On Android the library lists only its own connections, and not those of the system.
    const connectedDevices =
      Platform.OS === 'ios' ? await manager.connectedDevices([BATTERY_SERVICE_UUID]) : [];
    const devicesById = new Map(connectedDevices.map((device) => [device.id, device]));
    try {
      await manager.startDeviceScan(null, null, (error, device) => {
        if (error) logError('scan Bluetooth devices', error);
        if (device) devicesById.set(device.id, device);
      });
      await waitForMs(SCAN_DURATION_MS);
    } finally {
      await manager.stopDeviceScan();
    }
    const devices = [...devicesById.values()];
    for (const device of devices) this.lastSeenDevices.set(getDeviceName(device), device);
    return devices;
  }

  /** Waits for the permission, because creating a manager shows the iOS prompt. */
  private async getManager(): Promise<BleManager | null> {
    if ((await this.permissions.getStatus('bluetooth')) !== 'granted') return null;
    if (!this.manager) {
      this.manager = new BleManager();
      this.manager.onStateChange((state) => this.onPowerChange(state === State.PoweredOff), true);
    }
    return this.manager;
  }
}

export const State = {
  Unknown: 'Unknown',
  Unauthorized: 'Unauthorized',
  PoweredOff: 'PoweredOff',
  PoweredOn: 'PoweredOn',
};

interface Peripheral {
  name: string | null;
  /** Absent when the peripheral has no battery service. */
  batteryPct?: number;
  /** The system holds a connection to it, so it does not advertise. */
  isConnected?: boolean;
}

const stateListeners = new Set<(state: string) => void>();

function createDefaults() {
  return {
    state: State.PoweredOn,
    peripherals: [] as Peripheral[],
    managerCount: 0,
    scanCount: 0,
    isScanning: false,
    openConnectionCount: 0,
  };
}

/** The state of the radio behind the simulated react-native-ble-plx. */
export const bluetoothHardware = {
  ...createDefaults(),

  setState(state: string) {
    this.state = state;
    for (const listener of stateListeners) listener(state);
  },

  reset() {
    Object.assign(this, createDefaults());
    stateListeners.clear();
  },
};

function createDevice(peripheral: Peripheral) {
  const { name } = peripheral;
  return {
    id: `peripheral-${bluetoothHardware.peripherals.indexOf(peripheral)}`,
    name,
    localName: null,
    connect: async () => bluetoothHardware.openConnectionCount++,
    cancelConnection: async () => bluetoothHardware.openConnectionCount--,
    discoverAllServicesAndCharacteristics: async () => {},
    async readCharacteristicForService(serviceUuid: string, characteristicUuid: string) {
      const { batteryPct } = peripheral;
      const isBatteryLevel =
        serviceUuid.startsWith('0000180f') && characteristicUuid.startsWith('00002a19');
      if (!isBatteryLevel || batteryPct === undefined) {
        throw new Error(`Service ${serviceUuid} not found`);
      }
      return { value: Buffer.from([batteryPct]).toString('base64') };
    },
  };
}

export class BleManager {
  constructor() {
    bluetoothHardware.managerCount++;
  }

  async state() {
    return bluetoothHardware.state;
  }

  onStateChange(listener: (state: string) => void, emitCurrentState = false) {
    stateListeners.add(listener);
    if (emitCurrentState) void this.state().then(listener);
    return { remove: () => stateListeners.delete(listener) };
  }

  /** On Android the library does not know the system's connections. */
  async connectedDevices() {
    if (process.env.EXPO_OS !== 'ios') return [];
    return bluetoothHardware.peripherals.filter(({ isConnected }) => isConnected).map(createDevice);
  }

  async startDeviceScan(
    _serviceUuids: null,
    _options: null,
    listener: (error: null, device: object) => void,
  ) {
    bluetoothHardware.scanCount++;
    bluetoothHardware.isScanning = true;
    for (const peripheral of bluetoothHardware.peripherals) {
      if (!peripheral.isConnected) listener(null, createDevice(peripheral));
    }
  }

  async stopDeviceScan() {
    bluetoothHardware.isScanning = false;
  }
}

import { concatenateSamples, getPeak, LiveProcessor } from '@thrum/core/audio';
import { Platform } from 'react-native';
import { audioHardware, BLUETOOTH_INPUT, BUILT_IN_INPUT } from '../../../test/native/audioHardware';
import { bluetoothHardware } from '../../../test/native/blePlx';
import {
  BUILT_IN_SAMPLE_VALUE,
  SIMULATED_HEART_RATE_BPM,
} from '../../../test/native/expoAudioCapture';
import { setAndroidApiLevel } from '../../../test/setAndroidApiLevel';
import {
  advanceUntilSettled,
  collectStream,
  resetSimulatedPhone,
  streamAudio,
} from '../../../test/stethoscopeDriver';
import { getLogLines } from '../diagnostics/log';
import { createDeviceStethoscope } from './createDeviceStethoscope';

let stethoscope;
const connectInput = (input = BLUETOOTH_INPUT) =>
  advanceUntilSettled(stethoscope.connectInput(input.id));

beforeEach(async () => {
  jest.useFakeTimers();
  await resetSimulatedPhone();
  stethoscope = createDeviceStethoscope();
});

afterEach(() => jest.useRealTimers());

describe('route verification', () => {
  it('is never connected when the system accepts the selection but records the built-in input', async () => {
    audioHardware.routingDelayMs = null;
    const statuses = new Set();
    stethoscope.subscribe(({ status }) => statuses.add(status));

    expect(await connectInput()).toBe(false);
    expect([...statuses]).toEqual(['searching', 'disconnected']);
  });

  it('discards built-in audio while the Bluetooth link opens', async () => {
    await connectInput();
    audioHardware.routingDelayMs = 1500;

    const stream = await streamAudio(stethoscope, 2);

    expect(stream.getDurationSec()).toBe(2);
    expect(stream.getSamples().includes(BUILT_IN_SAMPLE_VALUE)).toBe(false);
  });

  it('ends the stream when capture falls back to the built-in input with no event', async () => {
    await connectInput();
    const stream = await streamAudio(stethoscope, 2);

    audioHardware.routedInputId = null;
    await jest.advanceTimersByTimeAsync(100);

    expect(stream.endReasons).toEqual(['routeChanged']);
    expect(stream.getSamples().includes(BUILT_IN_SAMPLE_VALUE)).toBe(false);
    expect(stethoscope.getState().status).toBe('disconnected');
  });

  it('delivers nothing when a later stream cannot get the route', async () => {
    await connectInput();
    audioHardware.routingDelayMs = null;

    const stream = await streamAudio(stethoscope, 1);

    expect(stream).toMatchObject({ buffers: [], endReasons: ['routeChanged'] });
    expect(stethoscope.getState().status).toBe('disconnected');
  });

  it('records the built-in input when it is chosen', async () => {
    await connectInput(BUILT_IN_INPUT);

    const stream = await streamAudio(stethoscope, 1);

    expect(stream.getSamples()[0]).toBe(BUILT_IN_SAMPLE_VALUE);
    expect(stethoscope.getState().deviceName).toBe('Phone microphone');
  });

  it('connects the later of two inputs chosen in a row', async () => {
    const connections = [BUILT_IN_INPUT, BLUETOOTH_INPUT].map(({ id }) =>
      stethoscope.connectInput(id),
    );

    expect(await advanceUntilSettled(Promise.all(connections))).toEqual([false, true]);
    expect(stethoscope.getState().inputId).toBe(BLUETOOTH_INPUT.id);
  });

  it('stays connected while the session is configured for playback', async () => {
    await connectInput();

    audioHardware.category = 'playback';
    audioHardware.events.emit('onRouteChange');

    expect(stethoscope.getState().status).toBe('connected');
  });
});

describe('capture', () => {
  it.each([8000, 16_000, 44_100, 48_000])('keeps the heart rate at %i Hz', async (sampleRateHz) => {
    audioHardware.sampleRateHz = sampleRateHz;
    await connectInput();

    const { buffers } = await streamAudio(stethoscope, 1.6);

    const processor = new LiveProcessor(buffers[0].sampleRateHz);
    const settings = { gain: 1, filterMode: 'wide', noiseCancel: false };
    const magnitudes = concatenateSamples(
      buffers.map(({ samples }) => processor.processBuffer(samples, settings).storedSamples),
    ).map(Math.abs);
    const peak = getPeak(magnitudes);
    const peakIndices = [...magnitudes.keys()].filter((index) => peak - magnitudes[index] < 1e-5);
    const intervalSec = (peakIndices[1] - peakIndices[0]) / 4000;
    expect(60 / intervalSec).toBe(SIMULATED_HEART_RATE_BPM);
  });

  it('ends the stream when the sample rate changes', async () => {
    await connectInput();
    const stream = await streamAudio(stethoscope, 2);

    audioHardware.sampleRateHz = 48_000;
    await jest.advanceTimersByTimeAsync(1000);

    expect(stream.getDurationSec()).toBe(2);
    expect(stream.endReasons).toEqual(['routeChanged']);
  });

  it('ends the stream a second after buffers stop', async () => {
    await connectInput();
    const stream = await streamAudio(stethoscope, 1);

    audioHardware.isStalled = true;
    await jest.advanceTimersByTimeAsync(1000);

    expect(stream.endReasons).toEqual(['stalled']);
  });

  it('restarts a native stream that stops before its first buffer', async () => {
    await connectInput();
    const stream = collectStream(stethoscope);
    await jest.advanceTimersByTimeAsync(50);

    audioHardware.events.emit('sessionDeactivation');
    await jest.advanceTimersByTimeAsync(5000);

    expect(stream.endReasons).toEqual([]);
    expect(stream.getDurationSec()).toBeGreaterThan(1);
  });

  it('reports failed when the native stream cannot start', async () => {
    await connectInput();
    audioHardware.microphoneStatus = 'denied';

    expect((await streamAudio(stethoscope, 1)).endReasons).toEqual(['failed']);
  });

  it('logs the native error of a stream that cannot start', async () => {
    audioHardware.microphoneStatus = 'denied';

    await connectInput();

    expect(getLogLines().at(-2)).toMatch(/start capture: .*permission has not been granted/);
  });

  it.each([0, 50, 1000])('releases the input when stopped after %i ms', async (delayMs) => {
    await connectInput();
    const stream = collectStream(stethoscope);
    if (delayMs > 0) await jest.advanceTimersByTimeAsync(delayMs);

    stream.stopStream();
    await jest.advanceTimersByTimeAsync(2000);

    expect(audioHardware).toMatchObject({ runningStreamCount: 0, routedInputId: null });
  });

  it('resolves waitUntilInactive only after the session is inactive', async () => {
    await connectInput();
    (await streamAudio(stethoscope, 1)).stopStream();

    const sessionState = stethoscope.waitUntilInactive().then(() => ({ ...audioHardware }));

    expect(await advanceUntilSettled(sessionState)).toMatchObject({
      isSessionActive: false,
      runningStreamCount: 0,
    });
  });
});

describe('lost buffers', () => {
  it.each([
    [5, 3],
    [20, 7],
  ])('ends the stream when 1 buffer in %i is lost, within %i s', async (interval, limitSec) => {
    await connectInput();
    const stream = await streamAudio(stethoscope, 2);

    audioHardware.lostBufferInterval = interval;
    await jest.advanceTimersByTimeAsync(1000 * limitSec);

    expect(stream.endReasons).toEqual(['samplesLost']);
  });

  it('continues when buffers arrive late but complete', async () => {
    await connectInput();
    const stream = await streamAudio(stethoscope, 2);

    for (const isDelayed of [true, false, true, false, true, false]) {
      audioHardware.isDeliveryDelayed = isDelayed;
      await jest.advanceTimersByTimeAsync(isDelayed ? 800 : 100);
    }

    expect(stream.endReasons).toEqual([]);
    expect(stream.getDurationSec()).toBe(4.7);
  });
});

describe('opening the link', () => {
  it('connects when the link takes 9 s to open', async () => {
    audioHardware.routingDelayMs = 9000;

    expect(await connectInput()).toBe(true);
    expect(audioHardware.linkCount).toBe(1);
  });

  if (Platform.OS === 'android') {
    it('keeps the link from verification to streaming', async () => {
      void stethoscope.connectInput(BLUETOOTH_INPUT.id);
      await jest.advanceTimersByTimeAsync(5000);

      const stream = await streamAudio(stethoscope, 1);

      expect(stream.getDurationSec()).toBe(1);
      expect(audioHardware.linkCount).toBe(1);
    });

    it('closes a kept link before it verifies another input', async () => {
      void stethoscope.connectInput(BLUETOOTH_INPUT.id);
      await jest.advanceTimersByTimeAsync(1000);
      audioHardware.routingDelayMs = null;

      expect(await connectInput(BUILT_IN_INPUT)).toBe(true);
    });

    it.each(['refuses', 'throws'])('falls back to SCO when the system %s', async (response) => {
      audioHardware.communicationDeviceResponse = response;

      expect(await connectInput()).toBe(true);
    });
  } else {
    it('starts the stream again after a stale input format', async () => {
      audioHardware.staleFormatCount = 1;

      expect(await connectInput()).toBe(true);
    });
  }
});

describe('Bluetooth Low Energy', () => {
  const { name } = BLUETOOTH_INPUT;

  it.each([
    ['the scan finds nothing', []],
    ['the device has no battery service', [{ name }]],
    ['only another device has one', [{ name: 'Watch', batteryPct: 40 }]],
    ['two devices have the same name', [10, 90].map((batteryPct) => ({ name, batteryPct }))],
  ])('connects with no battery level when %s', async (_case, peripherals) => {
    bluetoothHardware.peripherals = peripherals;

    await connectInput();

    expect(stethoscope.getState()).toMatchObject({ status: 'connected', batteryPct: null });
    expect(bluetoothHardware).toMatchObject({ isScanning: false, openConnectionCount: 0 });
  });

  it('reads the battery level again during a search', async () => {
    bluetoothHardware.peripherals = [{ name, batteryPct: 80 }];
    await connectInput();
    bluetoothHardware.peripherals = [{ name, batteryPct: 0 }];

    await advanceUntilSettled(stethoscope.searchInputs());

    expect(stethoscope.getState().batteryPct).toBe(0);
  });

  it('reads the battery level of a device that stopped advertising once connected', async () => {
    bluetoothHardware.peripherals = [{ name, batteryPct: 80 }];
    await advanceUntilSettled(stethoscope.searchInputs());
    bluetoothHardware.peripherals[0].isConnected = true;

    await connectInput();

    expect(stethoscope.getState().batteryPct).toBe(80);
  });

  it('lists the named nearby devices that are not audio inputs', async () => {
    bluetoothHardware.peripherals = [{ name }, { name: 'New stethoscope' }, { name: null }];

    await advanceUntilSettled(stethoscope.searchInputs());

    expect(stethoscope.getState().nearbyDeviceNames).toEqual(['New stethoscope']);
  });

  if (Platform.OS === 'android') {
    it('connects without scanning on Android 11', async () => {
      setAndroidApiLevel(30);

      expect(await connectInput()).toBe(true);
      expect(bluetoothHardware.scanCount).toBe(0);
    });
  }
});

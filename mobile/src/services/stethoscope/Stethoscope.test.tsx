import { getPeak } from '@thrum/core/audio';
import { CompositeStethoscope } from '../../../../dev/src/stethoscope/CompositeStethoscope';
import { FAKE_INPUT, FakeStethoscope } from '../../../../dev/src/stethoscope/FakeStethoscope';
import { audioHardware, BLUETOOTH_INPUT, BUILT_IN_INPUT } from '../../../test/native/audioHardware';
import { bluetoothHardware, State } from '../../../test/native/blePlx';
import {
  advanceUntilSettled,
  collectStream,
  resetSimulatedPhone,
  streamAudio,
} from '../../../test/stethoscopeDriver';
import { createDeviceStethoscope } from './createDeviceStethoscope';

function createFakeSubject() {
  const fake = new FakeStethoscope();
  return {
    stethoscope: fake,
    input: FAKE_INPUT,
    setAvailable: (isAvailable) => fake.setAvailable(isAvailable),
    startPhoneCall: () => fake.endStream('interrupted'),
    turnBluetoothOff: () => fake.setBluetoothOff(true),
  };
}

function createDeviceSubject() {
  bluetoothHardware.peripherals = [{ name: BLUETOOTH_INPUT.name, batteryPct: 76 }];
  return {
    stethoscope: createDeviceStethoscope(),
    input: BLUETOOTH_INPUT,
    setAvailable: (isAvailable) =>
      audioHardware.setInputs(isAvailable ? [BUILT_IN_INPUT, BLUETOOTH_INPUT] : [BUILT_IN_INPUT]),
    startPhoneCall: () => audioHardware.startPhoneCall(),
    turnBluetoothOff: () => {
      audioHardware.inputs = [BUILT_IN_INPUT];
      bluetoothHardware.setState(State.PoweredOff);
    },
  };
}

function createCompositeSubject() {
  const subject = createFakeSubject();
  return {
    ...subject,
    stethoscope: new CompositeStethoscope(createDeviceStethoscope(), subject.stethoscope),
  };
}

describe.each([
  ['fake', createFakeSubject],
  ['device', createDeviceSubject],
  ['composite', createCompositeSubject],
])('Stethoscope contract: %s', (_name, createSubject) => {
  let subject;
  let stethoscope;
  const connectInput = () => advanceUntilSettled(stethoscope.connectInput(subject.input.id));

  beforeEach(async () => {
    jest.useFakeTimers();
    await resetSimulatedPhone();
    subject = createSubject();
    stethoscope = subject.stethoscope;
  });

  afterEach(() => jest.useRealTimers());

  it('has the status searching during a search', async () => {
    const search = stethoscope.searchInputs();
    const { status } = stethoscope.getState();
    await advanceUntilSettled(search);

    expect(status).toBe('searching');
  });

  it('lists the input after a search, without connecting it', async () => {
    await advanceUntilSettled(stethoscope.searchInputs());

    expect(stethoscope.getState().inputs).toContainEqual(subject.input);
    expect(stethoscope.getState().status).toBe('disconnected');
  });

  it('connects without a search and reports the name and battery level', async () => {
    expect(await connectInput()).toBe(true);

    expect(stethoscope.getState()).toMatchObject({
      status: 'connected',
      deviceName: subject.input.name,
      batteryPct: 76,
    });
  });

  it('resolves both of two overlapping connectInput calls', async () => {
    const connections = [1, 2].map(() => stethoscope.connectInput(subject.input.id));

    expect(await advanceUntilSettled(Promise.all(connections))).toEqual([true, true]);
  });

  it('reports pendingInputId while connectInput is pending', async () => {
    const connection = stethoscope.connectInput(subject.input.id);
    const { pendingInputId } = stethoscope.getState();
    await advanceUntilSettled(connection);

    expect(pendingInputId).toBe(subject.input.id);
  });

  it('clears pendingInputId when connectInput settles', async () => {
    await connectInput();

    expect(stethoscope.getState().pendingInputId).toBeNull();
  });

  it('does not connect an unavailable input', async () => {
    subject.setAvailable(false);

    expect(await connectInput()).toBe(false);
    expect(stethoscope.getState().status).toBe('disconnected');
  });

  it('stays connected during a search', async () => {
    await connectInput();

    void stethoscope.searchInputs();

    expect(stethoscope.getState()).toMatchObject({ status: 'connected', isSearching: true });
  });

  it('notifies a subscriber until it unsubscribes', async () => {
    const statuses = new Set();
    const unsubscribe = stethoscope.subscribe(({ status }) => statuses.add(status));

    await connectInput();
    unsubscribe();
    subject.setAvailable(false);

    expect([...statuses]).toEqual(['searching', 'connected']);
  });

  it('disconnects when Bluetooth is turned off', async () => {
    await connectInput();

    subject.turnBluetoothOff();

    expect(stethoscope.getState()).toMatchObject({
      status: 'disconnected',
      isBluetoothOff: true,
      batteryPct: null,
    });
  });

  it('does not end a stream synchronously when no input is connected', () => {
    const stream = collectStream(stethoscope);

    expect(stream.endReasons).toEqual([]);
  });

  it('ends a stream when no input is connected', async () => {
    const stream = collectStream(stethoscope);

    await jest.advanceTimersByTimeAsync(1000);

    expect(stream).toMatchObject({ buffers: [], endReasons: ['disconnected'] });
  });

  it('reports the peak of each buffer as its level', async () => {
    await connectInput();

    const { buffers } = await streamAudio(stethoscope, 1);

    expect(buffers).toHaveLength(10);
    for (const { level, samples } of buffers) expect(level).toBe(getPeak(samples));
  });

  it('reports nothing after the caller stops the stream', async () => {
    await connectInput();
    const stream = await streamAudio(stethoscope, 1);

    stream.stopStream();
    await jest.advanceTimersByTimeAsync(5000);

    expect(stream.getDurationSec()).toBe(1);
    expect(stream.endReasons).toEqual([]);
  });

  it('delivers audio within a second when a stream directly follows another', async () => {
    await connectInput();
    (await streamAudio(stethoscope, 1)).stopStream();

    const secondStream = collectStream(stethoscope);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getPeak(secondStream.getSamples())).toBeGreaterThan(0.02);
  });

  it('interrupts a stream when another one starts', async () => {
    await connectInput();
    const firstStream = await streamAudio(stethoscope, 1);

    const secondStream = await streamAudio(stethoscope, 1);

    expect(firstStream.endReasons).toEqual(['interrupted']);
    expect([firstStream.getDurationSec(), secondStream.getDurationSec()]).toEqual([1, 1]);
  });

  it('delivers 7 s, and no zeros after it, when a call arrives at 7 s', async () => {
    await connectInput();
    const stream = await streamAudio(stethoscope, 7);

    subject.startPhoneCall();
    await jest.advanceTimersByTimeAsync(8000);

    expect(stream.getDurationSec()).toBe(7);
    expect(stream.endReasons).toEqual(['interrupted']);
    expect(stethoscope.getState().status).toBe('connected');
  });

  it('ends the stream when the input disconnects', async () => {
    await connectInput();
    const stream = await streamAudio(stethoscope, 2);

    subject.setAvailable(false);
    await jest.advanceTimersByTimeAsync(5000);

    expect(stream.getDurationSec()).toBe(2);
    expect(stream.endReasons).toEqual(['disconnected']);
    expect(stethoscope.getState().status).toBe('disconnected');
  });

  it('stays disconnected when the input becomes available again', async () => {
    await connectInput();
    subject.setAvailable(false);

    subject.setAvailable(true);

    expect(stethoscope.getState().status).toBe('disconnected');
  });

  it('reconnects through the inputId that it kept', async () => {
    await connectInput();
    subject.setAvailable(false);
    subject.setAvailable(true);

    await advanceUntilSettled(stethoscope.connectInput(stethoscope.getState().inputId));

    expect((await streamAudio(stethoscope, 1)).getDurationSec()).toBe(1);
  });
});

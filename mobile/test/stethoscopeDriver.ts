import { concatenateSamples } from '@thrum/core/audio';
import { PermissionsAndroid } from 'react-native';
import { devicePermissions } from '@/services/permissions/devicePermissions';
import type {
  Stethoscope,
  StethoscopeBuffer,
  StreamEndReason,
} from '@/services/stethoscope/Stethoscope';
import { audioHardware } from './native/audioHardware';
import { bluetoothHardware } from './native/blePlx';
import { setAndroidApiLevel } from './setAndroidApiLevel';

/** Restores a current phone with a paired stethoscope and both permissions granted. */
export async function resetSimulatedPhone() {
  audioHardware.reset();
  bluetoothHardware.reset();
  setAndroidApiLevel(35);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  await devicePermissions.requestAccess('bluetooth');
}

/** Advances Jest's fake timers past every timeout of a stethoscope, and returns promise. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>) {
  await jest.advanceTimersByTimeAsync(25_000);
  return promise;
}

/** Starts a stream and collects everything that it reports. */
export function collectStream(stethoscope: Stethoscope) {
  const buffers: StethoscopeBuffer[] = [];
  const endReasons: StreamEndReason[] = [];
  const stopStream = stethoscope.startStream({
    onBuffer: (buffer) => buffers.push(buffer),
    onEnd: (reason) => endReasons.push(reason),
  });
  const getSamples = () => concatenateSamples(buffers.map(({ samples }) => samples));
  const getDurationSec = () => getSamples().length / (buffers[0]?.sampleRateHz ?? 1);
  return { buffers, endReasons, stopStream, getSamples, getDurationSec };
}

/** Starts a stream and advances Jest's fake timers until it has delivered durationSec. */
export async function streamAudio(stethoscope: Stethoscope, durationSec: number) {
  const stream = collectStream(stethoscope);
  while (stream.getDurationSec() < durationSec && stream.endReasons.length === 0) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return stream;
}

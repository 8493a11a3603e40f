import { EventEmitter } from 'node:events';
import type { AudioInput } from '../../modules/audio-route';

export const BUILT_IN_INPUT: AudioInput = { id: 'built-in', name: 'Pixel 9', kind: 'builtIn' };
export const BLUETOOTH_INPUT: AudioInput = {
  id: 'bluetooth',
  name: 'Room 2 stethoscope',
  kind: 'bluetooth',
};

function createDefaults() {
  return {
    inputs: [BUILT_IN_INPUT, BLUETOOTH_INPUT],
    /** Capture falls back to BUILT_IN_INPUT while this is null or unavailable. */
    routedInputId: null as string | null,
    /** The input whose link is opening or open. */
    selectedInputId: null as string | null,
    /** How long a selection takes to become the route; null means that it never does. */
    routingDelayMs: 0 as number | null,
    /** How Android answers a request for a Bluetooth communication device. */
    communicationDeviceResponse: 'accepts' as 'accepts' | 'refuses' | 'throws',
    /** How many times an input's link was opened. */
    linkCount: 0,
    /** How many more iOS streams meet a stale input format as they start. */
    staleFormatCount: 0,
    /** The iOS session, which mutes vibration while it is active. */
    isSessionActive: false,
    /** The stream drops every buffer whose number is a multiple of this. */
    lostBufferInterval: null as number | null,
    /** While true, buffers queue up as they do behind a busy JavaScript thread. */
    isDeliveryDelayed: false,
    sampleRateHz: 16_000,
    runningStreamCount: 0,
    isStalled: false,
    isInCall: false,
    isSpeakerOutput: true,
    /** The iOS session category. */
    category: 'playback' as 'playback' | 'record',
    microphoneStatus: 'granted' as 'granted' | 'denied' | 'undetermined',
    /** Whether a denied microphone can prompt again, as after Android's "Only this time". */
    canAskAgain: false,
    /** The user's answer to the microphone prompt. */
    microphoneResponse: 'granted' as 'granted' | 'denied',
  };
}

/** The state of the phone behind the simulated expo-audio and audio-route modules. */
export const audioHardware = {
  ...createDefaults(),
  events: new EventEmitter(),

  setInputs(inputs: AudioInput[]) {
    this.inputs = inputs;
    this.events.emit('onRouteChange');
  },

  startPhoneCall() {
    this.isInCall = true;
    this.events.emit(process.env.EXPO_OS === 'ios' ? 'onInterruption' : 'onRouteChange');
  },

  getLiveInput() {
    return this.inputs.find(({ id }) => id === this.routedInputId) ?? BUILT_IN_INPUT;
  },

  reset() {
    Object.assign(this, createDefaults());
    this.events.removeAllListeners();
  },
};

import type { AudioRouteModule } from '../../modules/audio-route';
import { audioHardware, BLUETOOTH_INPUT } from './audioHardware';

let routingTimer: ReturnType<typeof setTimeout> | undefined;

function openLink(inputId: string) {
  if (!audioHardware.inputs.some(({ id }) => id === inputId)) return false;
  if (audioHardware.selectedInputId === inputId) return true;
  audioHardware.selectedInputId = inputId;
  audioHardware.linkCount++;
  if (audioHardware.routingDelayMs === null) return true;
  routingTimer = setTimeout(() => {
    audioHardware.routedInputId = inputId;
    audioHardware.events.emit('onRouteChange');
  }, audioHardware.routingDelayMs);
  return true;
}

export const audioRoute: AudioRouteModule = {
  getRoute() {
    const { inputs, category, isInCall, isSpeakerOutput, runningStreamCount } = audioHardware;
    const liveInputId = audioHardware.getLiveInput().id;
    if (process.env.EXPO_OS === 'ios') {
      const inputRoute = category === 'record' ? { inputs, liveInputId } : {};
      return { ...inputRoute, isInputSilenced: false, isSpeakerOutput };
    }
    return {
      inputs,
      liveInputId: runningStreamCount > 0 ? liveInputId : null,
      isInputSilenced: isInCall,
      isSpeakerOutput,
    };
  },

  async listInputs() {
    audioHardware.category = 'record';
    return audioHardware.inputs;
  },

  async selectInput(inputId) {
    await audioRoute.listInputs();
    if (process.env.EXPO_OS === 'ios') {
      audioHardware.isSessionActive = true;
    } else if (inputId === BLUETOOTH_INPUT.id) {
      const response = audioHardware.communicationDeviceResponse;
      if (response === 'throws') throw new Error('invalid portID 12');
      if (response === 'refuses') return false;
    }
    return openLink(inputId);
  },

  async selectScoInput(inputId) {
    if (process.env.EXPO_OS === 'ios') throw new TypeError('selectScoInput is not a function');
    return inputId === BLUETOOTH_INPUT.id && openLink(inputId);
  },

  async releaseInput() {
    clearTimeout(routingTimer);
    audioHardware.selectedInputId = null;
    audioHardware.routedInputId = null;
  },

  addListener(eventName, listener) {
    audioHardware.events.on(eventName, listener);
    return { remove: () => audioHardware.events.off(eventName, listener) };
  },
};

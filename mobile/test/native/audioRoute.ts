import type { AudioRouteModule } from '../../modules/audio-route';
import { audioHardware } from './audioHardware';

let routingTimer: ReturnType<typeof setTimeout> | undefined;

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
    const inputs = await audioRoute.listInputs();
    if (!inputs.some(({ id }) => id === inputId)) return false;
    if (audioHardware.routingDelayMs === null) return true;
    routingTimer = setTimeout(() => {
      audioHardware.routedInputId = inputId;
      audioHardware.events.emit('onRouteChange');
    }, audioHardware.routingDelayMs);
    return true;
  },

  async releaseInput() {
    clearTimeout(routingTimer);
    audioHardware.routedInputId = null;
  },

  addListener(eventName, listener) {
    audioHardware.events.on(eventName, listener);
    return { remove: () => audioHardware.events.off(eventName, listener) };
  },
};

import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createPhoneApp } from '@/createPhoneApp';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createSimulationControls } from '../controls/controls';
import { SimulatedNetwork } from '../controls/SimulatedNetwork';
import { API_PORT } from '../ports';
import { CompositeStethoscope } from '../stethoscope/CompositeStethoscope';
import { FakeStethoscope } from '../stethoscope/FakeStethoscope';

// The server runs on the computer that serves the bundle.
const [metroHost] = Constants.expoConfig?.hostUri?.split(':') ?? ['localhost'];
const deviceServices = createDeviceServices(`http://${metroHost}:${API_PORT}`);
const fakeStethoscope = new FakeStethoscope();
const network = new SimulatedNetwork(deviceServices.network);

void registerDevMenuItems(
  createSimulationControls(fakeStethoscope, network).flatMap((control) =>
    control.options.map((option) => ({
      name: `${control.label}: ${option}`,
      callback: () => control.selectOption(option),
      shouldCollapse: true,
    })),
  ),
);

export default createPhoneApp({
  ...deviceServices,
  network,
  createHttpClient: (token) => network.interceptRequests(deviceServices.createHttpClient(token)),
  stethoscope: new CompositeStethoscope(deviceServices.stethoscope, fakeStethoscope),
});

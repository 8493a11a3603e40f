import type { ReactElement } from 'react';
import { expoNetworkMonitor } from '@/services/network/expoNetworkMonitor';
import { ThrumApp } from '@/ThrumApp';
import {
  createFailureControl,
  createPermissionControls,
  createSimulationControls,
} from '../controls/controls';
import { SimulatedNetwork } from '../controls/SimulatedNetwork';
import { FakeIncomingShares } from '../standIns/FakeIncomingShares';
import { FakePdfPrinter } from '../standIns/FakePdfPrinter';
import { FakePermissions } from '../standIns/FakePermissions';
import { FakeStethoscope } from '../stethoscope/FakeStethoscope';
import { chooseFiles } from './browserDocumentPicker';
import { BrowserShareSheet } from './BrowserShareSheet';
import { ControlPanel } from './ControlPanel';
import { createBrowserServices } from './createBrowserServices';
import { PhoneFrame } from './PhoneFrame';
import type { PreviewApi } from './previewApi';

const stethoscope = new FakeStethoscope();
const permissions = new FakePermissions();
const network = new SimulatedNetwork(expoNetworkMonitor);
const incomingShares = new FakeIncomingShares();
const pdfPrinter = new FakePdfPrinter();
const shareSheet = new BrowserShareSheet();
const services = createBrowserServices({
  stethoscope,
  permissions,
  network,
  incomingShares,
  pdfPrinter,
  shareSheet,
});

const controls = [
  ...createSimulationControls(stethoscope, network),
  // A permission changes in the system settings, after which the app returns to the foreground.
  ...createPermissionControls(permissions, () =>
    document.dispatchEvent(new Event('visibilitychange')),
  ),
  createFailureControl('Printing', pdfPrinter),
  createFailureControl('Sharing', shareSheet),
];

async function shareFiles(): Promise<void> {
  incomingShares.shareFiles(await chooseFiles(true));
}

window.thrum = {
  services,
  shareFiles,
  setControl(label, option) {
    const control = controls.find((candidate) => candidate.label === label);
    if (!control?.options.includes(option)) {
      throw new Error(`no control "${label}" with option "${option}"`);
    }
    control.selectOption(option);
  },
} satisfies PreviewApi;

export default function BrowserApp(): ReactElement {
  return (
    <>
      <PhoneFrame>
        <ThrumApp services={services} />
      </PhoneFrame>
      <ControlPanel controls={controls} onShareFiles={shareFiles} />
    </>
  );
}

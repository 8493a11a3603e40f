import { HEARTBEAT_PRESETS } from '../heartbeat';
import type { FakePermissions } from '../standIns/FakePermissions';
import { INITIAL_PRESET, type FakeStethoscope } from '../stethoscope/FakeStethoscope';
import type { SimulatedNetwork } from './SimulatedNetwork';

/** A development setting. Its first option is the initial value. */
export interface Control<TOption extends string = string> {
  label: string;
  options: readonly TOption[];
  selectOption(option: TOption): void;
}

function createControl<const TOption extends string>(
  label: string,
  options: readonly TOption[],
  selectOption: (option: TOption) => void,
): Control<TOption> {
  return { label, options, selectOption };
}

export function createSimulationControls(
  stethoscope: FakeStethoscope,
  network: SimulatedNetwork,
): Control[] {
  return [
    createControl(
      'Heartbeat',
      [INITIAL_PRESET, ...HEARTBEAT_PRESETS.filter((preset) => preset !== INITIAL_PRESET)],
      (preset) => stethoscope.setPreset(preset),
    ),
    createControl('Chestpiece', ['on the chest', 'lifted'], (option) =>
      stethoscope.setChestpieceLifted(option === 'lifted'),
    ),
    createControl('Stethoscope', ['available', 'disconnected'], (option) =>
      stethoscope.setAvailable(option === 'available'),
    ),
    createControl('Bluetooth', ['on', 'off'], (option) =>
      stethoscope.setBluetoothOff(option === 'off'),
    ),
    createControl('Airplane mode', ['off', 'on'], (option) =>
      network.setAirplaneMode(option === 'on'),
    ),
    createControl('Analysis', ['real', 'done', 'unreadable', 'delayed', 'refusal'], (option) => {
      network.analysisFixture = option === 'real' ? null : option;
    }),
  ];
}

export function createPermissionControls(
  permissions: FakePermissions,
  onChange: () => void,
): Control[] {
  const labels = { microphone: 'Microphone access', bluetooth: 'Bluetooth access' };
  return (['microphone', 'bluetooth'] as const).map((name) =>
    createControl(labels[name], ['granted', 'denied'], (status) => {
      permissions.setStatus(name, status);
      onChange();
    }),
  );
}

export function createFailureControl(label: string, standIn: { isFailing: boolean }): Control {
  return createControl(label, ['works', 'fails'], (option) => {
    standIn.isFailing = option === 'fails';
  });
}

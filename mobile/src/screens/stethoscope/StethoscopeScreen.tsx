import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { useIsShortWindow } from '@/components/hooks/windowSize';
import { ListCard } from '@/components/molecules/ListCard';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { RadioRow } from '@/components/molecules/RadioRow';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { ConnectionSummary } from '@/features/stethoscope/ConnectionSummary';
import { MicrophoneDeniedView } from '@/features/stethoscope/MicrophoneDeniedView';
import { PairingHelp } from '@/features/stethoscope/PairingHelp';
import { INPUT_KINDS } from '@/features/stethoscope/stethoscopeLabels';
import { usePairing } from '@/features/stethoscope/usePairing';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/store/contexts';

export function StethoscopeScreen({ navigation }: ScreenProps<'Stethoscope'>): ReactElement {
  const { permissions } = useServices();
  const pairing = usePairing();
  const isShortWindow = useIsShortWindow();
  const { state, connectingInput, failedInput, isNothingFound } = pairing;
  const header = <NavigationBar title="Stethoscope" onBack={navigation.goBack} />;
  const settingsAction = { label: 'Open Settings', onPress: () => permissions.openSettings() };

  if (pairing.isMicrophoneDenied) {
    return (
      <Screen header={header} footer={<Button {...settingsAction} />}>
        <MicrophoneDeniedView />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <ConnectionSummary state={state} isCompact={isShortWindow || isNothingFound} />
      {pairing.isBluetoothDenied && (
        <Notice
          tone="warning"
          icon="bluetooth"
          title="Bluetooth access is off"
          message="Thrum needs it to find a wireless stethoscope and show its battery."
          action={settingsAction}
        />
      )}
      {state.isBluetoothOff && !pairing.isBluetoothDenied && (
        <Notice
          tone="warning"
          icon="bluetooth"
          title="Bluetooth is off"
          message="Turn it on to use a wireless stethoscope."
        />
      )}
      {failedInput && (
        <Notice
          tone="danger"
          title={`Couldn’t connect to ${failedInput.name}`}
          message="Check that it is switched on and that no call or other app is using it."
        />
      )}
      {isNothingFound && <PairingHelp />}
      {isNothingFound && state.nearbyDeviceNames.length > 0 && (
        <Notice
          title="Nearby, but not paired as an audio input"
          message={state.nearbyDeviceNames.join(', ')}
        />
      )}
      {state.inputs.length > 0 && (
        <Section label="Inputs">
          <ListCard>
            {state.inputs.map((input) => (
              <RadioRow
                key={input.id}
                icon={INPUT_KINDS[input.kind].icon}
                title={input.name}
                subtitle={
                  input.id === connectingInput?.id
                    ? 'Connecting…'
                    : INPUT_KINDS[input.kind].description
                }
                isSelected={state.status === 'connected' && input.id === state.inputId}
                onPress={() => pairing.selectInput(input)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Button
        label="Search again"
        variant="text"
        icon="refresh-outline"
        isLoading={state.isSearching}
        onPress={pairing.searchInputs}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/atoms/Chip';
import { Dot } from '@/components/atoms/Dot';
import { Text } from '@/components/atoms/Text';
import type { StethoscopeState } from '@/services/stethoscope/Stethoscope';
import type { ColorName } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';
import { StethoscopeHero } from './StethoscopeHero';
import { CONNECTION_LABELS, hasLowBattery } from './stethoscopeLabels';

const DOT_COLORS: Record<StethoscopeState['status'], ColorName> = {
  disconnected: 'iconMuted',
  searching: 'accent',
  connected: 'success',
};

function getStatusDetail({ status, deviceName, inputs }: StethoscopeState): string {
  if (status === 'connected') return deviceName;
  const hasExternalInput = inputs.some(({ kind }) => kind !== 'builtIn');
  return hasExternalInput ? 'Choose your stethoscope below' : 'Switch your stethoscope on';
}

interface ConnectionSummaryProps {
  state: StethoscopeState;
  isCompact: boolean;
}

export function ConnectionSummary({ state, isCompact }: ConnectionSummaryProps): ReactElement {
  const { status, batteryPct } = state;
  const isBatteryLow = hasLowBattery(state);

  return (
    <View style={styles.summary}>
      <StethoscopeHero status={status} size={isCompact ? 132 : 208} />
      <View style={styles.status}>
        <Dot color={DOT_COLORS[status]} size={10} />
        <Text role="heading" aria-live="polite" variant="headline">
          {CONNECTION_LABELS[status]}
        </Text>
      </View>
      <Text color="textSecondary" align="center">
        {getStatusDetail(state)}
      </Text>
      <View style={[styles.battery, !isCompact && styles.reservedBattery]}>
        {batteryPct !== null && (
          <Chip
            label={`Battery ${batteryPct}%`}
            icon={isBatteryLow ? 'battery-dead' : 'battery-full'}
            tone={isBatteryLow ? 'warning' : 'success'}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  battery: { marginTop: spacing.sm },
  reservedBattery: { minHeight: sizes.chip },
});

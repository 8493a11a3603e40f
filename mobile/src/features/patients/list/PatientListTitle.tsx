import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { formatCount } from '@/formatting/text';
import { useUser } from '@/store/contexts';
import { spacing } from '@/theme/layout';

interface PatientListTitleProps {
  patientCount: number | undefined;
  onOpenSettings: () => void;
}

export function PatientListTitle({
  patientCount,
  onOpenSettings,
}: PatientListTitleProps): ReactElement {
  const { clinicName } = useUser();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          Patients
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {patientCount ? formatCount(patientCount, 'dog') : clinicName}
        </Text>
      </View>
      <IconButton
        icon="settings-outline"
        label="Settings"
        variant="outlined"
        onPress={onOpenSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  texts: { flex: 1 },
});

import { ROLE_LABELS } from '@thrum/core/clinical';
import type { Role } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/atoms/Icon';
import { Field } from '@/components/molecules/Field';
import { RadioCard } from '@/components/molecules/RadioCard';
import { spacing } from '@/theme/layout';

const ROLE_OPTIONS: { role: Role; icon: IconName; description: string }[] = [
  { role: 'vet', icon: 'medkit-outline', description: 'Records, adjusts and reviews' },
  { role: 'staff', icon: 'people-outline', description: 'Records and drafts reports' },
];

interface RoleSelectorProps {
  label: string;
  value: Role | undefined;
  error?: string;
  onChange: (role: Role) => void;
}

export function RoleSelector({ label, value, error, onChange }: RoleSelectorProps): ReactElement {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {ROLE_OPTIONS.map(({ role, icon, description }) => (
          <RadioCard
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={description}
            icon={icon}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.cardGap },
});

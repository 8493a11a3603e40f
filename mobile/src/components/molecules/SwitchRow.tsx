import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { Icon } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { SwitchIndicator } from '../atoms/SwitchIndicator';
import { Text } from '../atoms/Text';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Pick<RowContentProps, 'size' | 'subtitle'> {
  label: string;
  value: boolean;
  onChange?: (value: boolean) => void;
  /** Disables the switch and shows the reason, such as "Always on". */
  lockedLabel?: string;
}

export function SwitchRow({
  label,
  subtitle,
  value,
  onChange,
  lockedLabel,
  size = 'compact',
}: SwitchRowProps): ReactElement {
  const isLocked = lockedLabel !== undefined;

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={lockedLabel}
      disabled={isLocked}
      haptic="selection"
      feedback="opacity"
      onPress={() => onChange?.(!value)}
    >
      <RowContent
        title={label}
        subtitle={subtitle}
        size={size}
        trailing={
          <>
            {isLocked && (
              <View style={styles.lock}>
                <Icon name="lock-closed" size={14} color="textSecondary" />
                <Text
                  variant="caption"
                  color="textSecondary"
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {lockedLabel}
                </Text>
              </View>
            )}
            <SwitchIndicator isOn={value} disabled={isLocked} />
          </>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  lock: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

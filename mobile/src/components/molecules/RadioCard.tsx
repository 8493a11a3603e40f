import type { ReactElement } from 'react';
import { borderWidths, radii, sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import type { IconName } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Pressable } from '../atoms/Pressable';
import { Radio } from '../atoms/Radio';
import { RowContent } from './RowContent';

interface RadioCardProps {
  title: string;
  subtitle: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => unknown;
}

export function RadioCard({
  title,
  subtitle,
  icon,
  isSelected,
  onPress,
}: RadioCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={subtitle}
      haptic="selection"
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <RowContent
        title={title}
        titleVariant="subtitle"
        subtitle={subtitle}
        leading={<IconTile name={icon} />}
        trailing={<Radio isSelected={isSelected} />}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    justifyContent: 'center',
    minHeight: sizes.radioCard,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.card,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: spacing.cardPadding + borderWidths.regular - borderWidths.selected,
    borderWidth: borderWidths.selected,
    borderColor: colors.primary,
  },
}));

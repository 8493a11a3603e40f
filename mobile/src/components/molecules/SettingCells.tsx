import type { AudioSettings } from '@thrum/core/audio';
import { FILTER_MODE_LABELS } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { borderWidths, sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';
import { Pressable, type PressableProps } from '../atoms/Pressable';
import { Text } from '../atoms/Text';

interface SettingCellProps extends Pick<
  PressableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label'
> {
  label: string;
  value: string;
}

function SettingCell({ label, value, ...pressableProps }: SettingCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={`${label}, ${value}`}
      haptic="selection"
      feedback="opacity"
      style={styles.cell}
      {...pressableProps}
    >
      <Text variant="axisLabel" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" color="accentText" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {value}
      </Text>
    </Pressable>
  );
}

type FilterSettings = Omit<AudioSettings, 'gain'>;

interface SettingCellsProps {
  settings: FilterSettings;
  onChange: (changes: Partial<FilterSettings>) => void;
  /** The screen's own setting. */
  lastCell: SettingCellProps;
}

/** Filter, noise cancellation and one more setting in a row. Each changes with one tap. */
export function SettingCells({
  settings: { filterMode, noiseCancel },
  onChange,
  lastCell,
}: SettingCellsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      <SettingCell
        label="Filter"
        value={FILTER_MODE_LABELS[filterMode]}
        onPress={() => onChange({ filterMode: filterMode === 'heart' ? 'wide' : 'heart' })}
      />
      <View style={styles.separator} />
      <SettingCell
        role="switch"
        aria-label="Noise cancellation"
        aria-checked={noiseCancel}
        label="Noise cancellation"
        value={noiseCancel ? 'On' : 'Off'}
        onPress={() => onChange({ noiseCancel: !noiseCancel })}
      />
      <View style={styles.separator} />
      <SettingCell {...lastCell} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', paddingBottom: spacing.xs },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  separator: {
    width: borderWidths.regular,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
}));

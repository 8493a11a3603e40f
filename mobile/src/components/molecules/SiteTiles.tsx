import { SITE_LABELS } from '@thrum/core/clinical';
import { SITES, type Site } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { borderWidths, radii, sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { Text } from '../atoms/Text';

interface SiteTilesProps {
  value: Site | null;
  /** These sites get a check mark. */
  recordedSites?: readonly Site[];
  onChange: (site: Site) => unknown;
}

export function SiteTiles({ value, recordedSites = [], onChange }: SiteTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Site" style={styles.row}>
      {SITES.map((site) => {
        const isSelected = site === value;
        const isRecorded = recordedSites.includes(site);
        const radioIcon = isSelected ? 'radio-button-on' : 'radio-button-off';
        const unselectedColor = isRecorded ? 'accent' : 'iconMuted';
        return (
          <Pressable
            key={site}
            role="radio"
            aria-checked={isSelected}
            aria-label={isRecorded ? `${SITE_LABELS[site]}, recorded` : SITE_LABELS[site]}
            haptic="selection"
            onPress={() => onChange(site)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon
              name={isRecorded ? 'checkmark-circle' : radioIcon}
              size={18}
              color={isSelected ? 'onPrimary' : unselectedColor}
            />
            <Text
              variant="captionStrong"
              color={isSelected ? 'onPrimary' : 'textPrimary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {SITE_LABELS[site]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.siteTile,
    borderRadius: radii.button,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

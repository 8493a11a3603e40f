import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/theme/colors';
import { radii, sizes } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  name,
  tone = 'accent',
  size = sizes.iconTile,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon name={name} size={size / 2} color={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});

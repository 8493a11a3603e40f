import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/theme/colors';
import { radii, sizes } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';

interface StateIconProps {
  name: IconName;
  tone: Tone;
}

export function StateIcon({ name, tone }: StateIconProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.circle, styles.outer, { backgroundColor: colors[tint] }]}>
      <View style={[styles.circle, styles.inner, { backgroundColor: colors.surface }]}>
        <Icon name={name} size={sizes.stateGlyph} color={icon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outer: { width: sizes.stateOuterCircle, height: sizes.stateOuterCircle },
  inner: { width: sizes.stateInnerCircle, height: sizes.stateInnerCircle },
});

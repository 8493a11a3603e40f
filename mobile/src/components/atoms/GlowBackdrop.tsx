import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

const HEIGHT = 720;

/** The backdrop of a graded result: green when its assessment is clear, and otherwise amber. */
export function GlowBackdrop({ isClear }: { isClear: boolean }): ReactElement {
  const { colors, isDark } = useTheme();
  const idPrefix = useId();

  const gradeColor = isClear ? colors.glowNoMurmur : colors.glowMurmur;
  const glows = [
    { id: `${idPrefix}grade`, color: gradeColor, circle: { cx: 20, cy: 90, r: 330 } },
    { id: `${idPrefix}accent`, color: colors.glowAccent, circle: { cx: 400, cy: 280, r: 340 } },
  ];

  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 390 ${HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          {glows.map(({ id, color }) => (
            <RadialGradient key={id} id={id}>
              <Stop offset={0} stopColor={color} stopOpacity={isDark ? 0.16 : 0.3} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ id, circle }) => (
          <Circle key={id} {...circle} fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});

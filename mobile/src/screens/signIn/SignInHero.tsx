import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '@/components/atoms/Text';
import { radii, spacing } from '@/theme/layout';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { Logo } from './Logo';

/** Bar heights of two heartbeats with a systolic murmur. */
const SEGMENTS = [
  { isMurmur: false, heights: [6, 5, 10, 13, 6, 26, 106, 216, 86] },
  { isMurmur: true, heights: [54, 68, 94, 94, 78, 90, 48, 36, 42, 30, 88] },
  { isMurmur: false, heights: [176, 180, 72, 14, 5, 5, 6, 6, 7, 6, 6, 7, 10, 114, 180, 212, 62] },
  { isMurmur: true, heights: [78, 68, 86, 66, 74, 58, 54, 82, 86] },
  { isMurmur: false, heights: [46, 160, 228, 48, 14, 12, 6, 6, 5, 7] },
];
const BARS = SEGMENTS.flatMap(({ isMurmur, heights }) =>
  heights.map((height) => ({ isMurmur, height })),
);
const BAR_PITCH = 7;
const BAR_WIDTH = 4;
const ARTWORK_HEIGHT = 240;
/** Of the window's height, which keeps Sign in on screen on a small phone. */
const MAX_ARTWORK_FRACTION = 0.28;

export function SignInHero(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useSafeAreaFrame();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.xxxl }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id="signInGlow" cx={50} cy={48} r={52} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={colors.brandGlow} />
              <Stop offset={1} stopColor={colors.brand} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill="url(#signInGlow)" />
        </Svg>
      </View>
      <View style={styles.wordmark}>
        <Logo size={42} hasBackground={false} />
        <Text role="heading" variant="title" color="onBrand">
          Thrum
        </Text>
      </View>
      <View aria-hidden style={styles.artwork}>
        <Svg
          width="100%"
          height={Math.min(ARTWORK_HEIGHT, MAX_ARTWORK_FRACTION * windowHeight)}
          viewBox={`0 0 ${BARS.length * BAR_PITCH} ${ARTWORK_HEIGHT}`}
          preserveAspectRatio="none"
        >
          {BARS.map(({ isMurmur, height }, index) => (
            <Rect
              key={index}
              x={index * BAR_PITCH + (BAR_PITCH - BAR_WIDTH) / 2}
              y={(ARTWORK_HEIGHT - height) / 2}
              width={BAR_WIDTH}
              height={height}
              rx={BAR_WIDTH / 2}
              fill={isMurmur ? colors.brandAccent : colors.onBrand}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.tagline}>
        <Text variant="title" color="onBrand">
          Hear the murmur.{'\n'}See the grade.
        </Text>
        <Text color="onBrand" style={styles.subtitle}>
          Canine heart sounds, graded in seconds.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingBottom: spacing.xxxl,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.brand,
  },
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  artwork: { flexGrow: 1, justifyContent: 'center' },
  tagline: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  subtitle: { opacity: 0.8 },
}));

import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { Text } from '@/components/atoms/Text';
import { sizes } from '@/theme/layout';
import { animateClock } from '@/theme/motion';
import { useTheme } from '@/theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CENTER = sizes.countdownRing / 2;
const RADIUS = CENTER - sizes.countdownStroke / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: sizes.countdownStroke };

interface RecordingCountdownProps {
  lengthSec: number;
  /** Whole seconds; the ring animates toward the next second. */
  elapsedSec: number;
}

export function RecordingCountdown({
  lengthSec,
  elapsedSec,
}: RecordingCountdownProps): ReactElement {
  const { colors } = useTheme();
  const remainingSec = lengthSec - elapsedSec;
  const elapsedFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * elapsedFraction.get(),
  }));

  useEffect(() => {
    elapsedFraction.set(animateClock(Math.min(1, (elapsedSec + 1) / lengthSec), 1));
  }, [elapsedFraction, elapsedSec, lengthSec]);

  return (
    <View accessible role="timer" aria-label={`${remainingSec} seconds left`} style={styles.ring}>
      <Svg width={sizes.countdownRing} height={sizes.countdownRing} style={StyleSheet.absoluteFill}>
        <G fill="none" transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          <Circle {...RING_PROPS} stroke={colors.accentTint} />
          <AnimatedCircle
            {...RING_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      <Text variant="display" isTabular style={styles.number}>
        {remainingSec}
      </Text>
      <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1}>
        Sec left
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.countdownRing,
    height: sizes.countdownRing,
  },
  // Offsets the negative letter spacing after the last digit, which Android would clip.
  number: { paddingRight: 3 },
});

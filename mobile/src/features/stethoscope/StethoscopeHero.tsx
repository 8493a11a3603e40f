import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { radii } from '@/theme/layout';
import { durationsMs } from '@/theme/motion';
import { useTheme } from '@/theme/useTheme';

const DISC_FRACTION = 0.58;
const CONTRACTED_SCALE = 0.88;
const TUBING_PATH = 'M45 37h-5v13a12 12 0 0 0 24 0V37h-5M52 62v9a12.5 12.5 0 0 0 25 0v-5';

interface StethoscopeHeroProps {
  status: 'disconnected' | 'searching' | 'connected';
  size: number;
}

/** Gray until connected. The rings pulse while searching. */
export function StethoscopeHero({ status, size }: StethoscopeHeroProps): ReactElement {
  const { colors } = useTheme();
  const ringScale = useSharedValue(1);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: ringScale.get() }] }));
  const isConnected = status === 'connected';
  const ringColor = status === 'disconnected' ? colors.iconMuted : colors.accent;
  const glyphColor = isConnected ? colors.onBrand : colors.textSecondary;

  useEffect(() => {
    const contraction = withTiming(CONTRACTED_SCALE, { duration: durationsMs.skeletonPulse });
    ringScale.set(status === 'searching' ? withRepeat(contraction, -1, true) : withTiming(1));
  }, [status, ringScale]);

  return (
    <View aria-hidden style={[styles.hero, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <Svg width={size} height={size} viewBox="0 0 208 208">
          <Circle cx={104} cy={104} r={103} fill="none" stroke={ringColor} strokeOpacity={0.2} />
          <Circle
            cx={104}
            cy={104}
            r={81}
            fill={ringColor}
            fillOpacity={0.1}
            stroke={ringColor}
            strokeOpacity={0.35}
          />
        </Svg>
      </Animated.View>
      <LinearGradient
        colors={
          isConnected ? [colors.brandHighlight, colors.brand] : [colors.surface, colors.surface]
        }
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.disc}
      >
        <Svg width={size * DISC_FRACTION} height={size * DISC_FRACTION} viewBox="0 0 120 120">
          <G
            fill="none"
            stroke={glyphColor}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={TUBING_PATH} />
            <Circle cx={77} cy={59.5} r={6.5} />
            <Circle cx={77} cy={59.5} r={0.8} fill={glyphColor} />
          </G>
        </Svg>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.pill, overflow: 'hidden' },
});

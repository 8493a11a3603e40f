import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { BackHandler, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs } from '@/theme/motion';
import { createThemedStyles } from '@/theme/useTheme';
import { useDeduplicatedPress } from '../hooks/useDeduplicatedPress';
import { getCoverableInset } from '../molecules/Footer';
import { OverlayProgressContext, type OverlayEntry } from './overlayContexts';

interface OverlayContainerProps {
  entry: OverlayEntry;
  /** True for the topmost open layer, which alone receives input. */
  isActive: boolean;
  onExited: (id: string) => void;
}

export function OverlayContainer({
  entry,
  isActive,
  onExited,
}: OverlayContainerProps): ReactElement {
  const { id, content, isOpen, onDismiss } = entry;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleScrimPress = useDeduplicatedPress(onDismiss, true);
  const [hasLayout, setHasLayout] = useState(false);
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  // Starting after the first layout keeps the cost of mounting out of the animation.
  useEffect(() => {
    if (!hasLayout) return;
    const duration = isOpen ? durationsMs.overlayOpen : durationsMs.overlayClose;
    progress.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [hasLayout, isOpen, progress]);

  useEffect(() => {
    if (isOpen) return;
    const timeoutId = setTimeout(() => onExited(id), durationsMs.overlayClose);
    return () => clearTimeout(timeoutId);
  }, [id, isOpen, onExited]);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-getCoverableInset(insets.bottom)}
      collapsable={false}
      aria-hidden={!isActive}
      onAccessibilityEscape={onDismiss}
      onLayout={() => setHasLayout(true)}
      style={[styles.layer, { paddingTop: insets.top, pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable focusable={false} onPress={handleScrimPress} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <OverlayProgressContext value={progress}>{content}</OverlayProgressContext>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', elevation: 24 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));

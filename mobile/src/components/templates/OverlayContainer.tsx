import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOUBLE_TAP_INTERVAL_MS, durationsMs } from '@/theme/motion';
import { createThemedStyles } from '@/theme/useTheme';
import { useKeyboardOffset } from '../hooks/useKeyboardOffset';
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
  const keyboardOffset = useKeyboardOffset();
  const [hasLayout, setHasLayout] = useState(false);
  const [hasEntered, setHasEntered] = useState(false);
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  // Starting after the first layout keeps the cost of mounting out of the animation.
  useEffect(() => {
    if (!hasLayout) return;
    const duration = isOpen ? durationsMs.overlayOpen : durationsMs.overlayClose;
    progress.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [hasLayout, isOpen, progress]);

  // Touches are blocked during the entrance, so the double tap that opens a dialog cannot confirm it.
  useEffect(() => {
    if (!hasLayout) return;
    const timeoutId = setTimeout(() => setHasEntered(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [hasLayout]);

  // The layer outlasts its exit, so the double tap that closes it cannot press the screen behind it.
  useEffect(() => {
    if (isOpen) return;
    const timeoutId = setTimeout(() => onExited(id), DOUBLE_TAP_INTERVAL_MS);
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
    <View
      collapsable={false}
      aria-hidden={!isActive}
      onAccessibilityEscape={onDismiss}
      onLayout={() => setHasLayout(true)}
      style={[styles.layer, { paddingTop: insets.top, paddingBottom: keyboardOffset }]}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable focusable={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <OverlayProgressContext value={progress}>{content}</OverlayProgressContext>
      {(!hasEntered || !isOpen) && <View collapsable={false} style={styles.inputBlocker} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', elevation: 24 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  inputBlocker: { position: 'absolute', inset: 0 },
}));

import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { radii, spacing } from '@/theme/layout';
import { durationsMs } from '@/theme/motion';
import { createThemedStyles } from '@/theme/useTheme';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { Footer } from '../molecules/Footer';
import { Overlay } from '../templates/Overlay';
import { OverlayProgressContext } from '../templates/overlayContexts';

/** A downward drag closes the sheet beyond this distance (points) or velocity (points a second). */
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons pinned below the scrolling body. */
  footer?: ReactNode;
  hasDisclaimer?: boolean;
  children: ReactNode;
}

/** Open while mounted. Children render in OverlayHost, where navigation hooks are unavailable. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <Overlay onDismiss={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  hasDisclaimer = false,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const progress = useRequiredContext(OverlayProgressContext, 'OverlayProgressContext');
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);
  const { isOverflowing, measurementProps } = useScrollOverflow();

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      const shouldClose = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The panel also returns when onClose leaves the sheet open, as a discard prompt does.
      dragOffset.set(withDelay(shouldClose ? durationsMs.overlayClose : 0, withTiming(0)));
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
      style={[styles.panel, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="headline">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label="Close" variant="tinted" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        style={styles.body}
        contentContainerStyle={styles.content}
        {...measurementProps}
      >
        {children}
      </ScrollView>
      <Footer hasDisclaimer={hasDisclaimer} hasBorder={isOverflowing}>
        {footer}
      </Footer>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    marginTop: 'auto',
    maxHeight: '96%',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.iconMuted,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  // With ScrollView's default flexGrow, Yoga would stretch the panel to its maxHeight.
  body: { flexGrow: 0 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}));

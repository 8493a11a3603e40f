import { createContext, use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { Footer, getCoverableInset } from '../molecules/Footer';

/** An element that every Screen draws under the status bar, such as the offline line. */
export const StatusLineContext = createContext<ReactNode>(null);

interface ScreenProps {
  /** Usually a NavigationBar. */
  header?: ReactNode;
  /** Buttons pinned above the home bar or the keyboard. */
  footer?: ReactNode;
  hasDisclaimer?: boolean;
  /** Drawn behind everything, including the status bar. */
  backdrop?: ReactNode;
  /** A fullBleed body has no padding and is meant for a list that scrolls itself. */
  body?: 'scroll' | 'fullBleed';
  /** A scroll body decides this itself, from whether its content overflows. */
  hasFooterBorder?: boolean;
  /** Receives a scroll body's vertical offset in points. */
  onScroll?: (offsetY: number) => void;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Owns the safe area, gutters and keyboard avoidance. It must start at the top of the window. */
export function Screen({
  header,
  footer,
  hasDisclaimer = false,
  backdrop,
  body = 'scroll',
  hasFooterBorder = false,
  onScroll,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const statusLine = use(StatusLineContext);
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const [footerHeight, setFooterHeight] = useState(0);

  const hasFooter = !!footer || hasDisclaimer;
  const paddingBottom = hasFooter ? spacing.md : insets.bottom + spacing.lg;
  const coverableInset = getCoverableInset(insets.bottom);
  const heightAboveKeyboard = hasFooter ? footerHeight - coverableInset : 0;

  return (
    <View style={styles.screen}>
      {backdrop}
      <View style={{ paddingTop: insets.top }}>
        {statusLine}
        {header}
      </View>
      {body === 'scroll' ? (
        <KeyboardAwareScrollView
          bottomOffset={heightAboveKeyboard + spacing.xxl}
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
          scrollEventThrottle={16}
          onScrollBeginDrag={Keyboard.dismiss}
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
          {...measurementProps}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={heightAboveKeyboard}
          style={[styles.body, contentStyle]}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: coverableInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.footer}
        >
          <Footer
            hasDisclaimer={hasDisclaimer}
            hasBorder={body === 'scroll' ? isOverflowing : hasFooterBorder}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
}));

import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCHED_PHONE_MIN_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const COMPACT_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

/** Draws the app at phone size, with a phone's system bars and safe area. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_INSETS : COMPACT_INSETS;

  return (
    <main className="phone">
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <div aria-hidden className="system-bar status-bar" style={{ lineHeight: `${insets.top}px` }}>
        9:41
      </div>
      {insets.bottom > 0 && <div className="system-bar home-bar" />}
    </main>
  );
}

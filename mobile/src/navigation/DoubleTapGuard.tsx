import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTouchable } from './useIsTouchable';

/** Covers a screen as it appears, so that a double tap that opens it presses nothing on it. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const isTouchable = useIsTouchable();
  return (
    <>
      {children}
      {!isTouchable && (
        <View testID="input-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}

import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that let a screen reader increment and decrement a view's value. */
export function getAdjustableProps(
  onAdjust: (direction: 1 | -1) => void,
): Omit<ViewProps, 'children'> {
  return {
    accessible: true,
    // iOS derives the adjustable trait from accessibilityRole, not from role="slider".
    accessibilityRole: 'adjustable',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

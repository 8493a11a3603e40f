import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns how far the keyboard extends above the bottom safe area inset.
 * Overlays use it because KeyboardAvoidingView is unreliable in an absolute layer.
 */
export function useKeyboardOffset(): number {
  const { bottom } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setKeyboardHeight(0),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isIos]);

  // Android reports a height that already excludes its navigation bar.
  return isIos ? Math.max(0, keyboardHeight - bottom) : keyboardHeight;
}

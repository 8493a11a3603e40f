import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

/** Disables the swipe back of iOS and ignores Android's Back while isBlocked is true. */
export function useRemovalBlock(isBlocked: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isBlocked, () => {});
  useEffect(() => navigation.setOptions({ gestureEnabled: !isBlocked }), [navigation, isBlocked]);
}

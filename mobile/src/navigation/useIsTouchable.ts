import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '@/theme/motion';

/** Returns false until DOUBLE_TAP_INTERVAL_MS after the caller mounts or its screen gains focus. */
export function useIsTouchable(): boolean {
  const [isTouchable, setIsTouchable] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsTouchable(false);
      };
    }, []),
  );
  return isTouchable;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atoms/Button';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Ignores touches just after it appears. It takes the position of Analyze and Save visit, and the
 * second half of a double tap on those must not sign the visit.
 */
export function MarkReviewedButton({ onPress }: { onPress: () => unknown }): ReactElement {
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

  return (
    <View style={{ pointerEvents: isTouchable ? 'auto' : 'none' }}>
      <Button label="Mark reviewed" icon="checkmark" onPress={onPress} />
    </View>
  );
}

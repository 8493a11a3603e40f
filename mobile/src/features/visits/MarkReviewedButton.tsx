import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { useIsTouchable } from '@/navigation/useIsTouchable';

/**
 * Ignores touches just after it appears. It replaces Analyze and Retry on the same screen, and the
 * second half of a double tap on those must not sign the visit.
 */
export function MarkReviewedButton({ onPress }: { onPress: () => unknown }): ReactElement {
  const isTouchable = useIsTouchable();
  return (
    <View style={{ pointerEvents: isTouchable ? 'auto' : 'none' }}>
      <Button label="Mark reviewed" icon="checkmark" onPress={onPress} />
    </View>
  );
}

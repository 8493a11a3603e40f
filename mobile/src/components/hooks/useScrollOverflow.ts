import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { spacing } from '@/theme/layout';

/** Overflow within the content's bottom padding hides nothing. */
const OVERFLOW_TOLERANCE = spacing.md;

interface ScrollOverflow {
  isOverflowing: boolean;
  measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether the scroll view that receives measurementProps is shorter than its content. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    isOverflowing: contentHeight > viewportHeight + OVERFLOW_TOLERANCE,
    measurementProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}

import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  isOverflowing: boolean;
  measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether the scroll view that receives measurementProps is shorter than its content. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    isOverflowing: contentHeight > viewportHeight + 1,
    measurementProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}

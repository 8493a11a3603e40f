import type { Size } from '@thrum/core/waveform';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (size: Size) => ReactNode;
}

/** Takes its size from style alone, and fills it with a drawing that needs that size. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View onLayout={handleLayout} {...viewProps}>
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}

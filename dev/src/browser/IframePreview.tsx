import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HtmlPreviewProps } from '@/services/Services';
import { addPreviewFont } from './addPreviewFont';

/** An iframe ignores the viewport meta tag, so a transform does the scaling. */
export function IframePreview({ html, isInteractive }: HtmlPreviewProps): ReactElement {
  const pageWidthPx = Number(/content="width=(\d+)/.exec(html)?.[1]);
  const [{ width, height }, setLayout] = useState({ width: pageWidthPx, height: 0 });
  const scale = width / pageWidthPx;

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <iframe
        title="Report"
        sandbox="allow-same-origin"
        srcDoc={addPreviewFont(html)}
        inert={!isInteractive}
        style={{
          position: 'absolute',
          width: pageWidthPx,
          height: height && height / scale,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
          colorScheme: 'light',
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});

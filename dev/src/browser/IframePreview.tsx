import { PAGE_WIDTH_PX } from '@thrum/core/report';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HtmlPreviewProps } from '@/services/htmlPreview/HtmlPreview';
import { addPreviewFont } from './addPreviewFont';

/** An iframe ignores the viewport meta tag, so a transform does the scaling. */
export function IframePreview({ html, isInteractive }: HtmlPreviewProps): ReactElement {
  const [{ width, height }, setLayout] = useState({ width: PAGE_WIDTH_PX, height: 0 });
  const scale = width / PAGE_WIDTH_PX;

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <iframe
        title="Report"
        sandbox="allow-same-origin"
        srcDoc={addPreviewFont(html)}
        inert={!isInteractive}
        style={{
          position: 'absolute',
          width: PAGE_WIDTH_PX,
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

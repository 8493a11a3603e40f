import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../Services';

/** The address under which iOS loads source.html. */
const DOCUMENT_URL = 'about:blank';

export function WebViewPreview({ html, isInteractive }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      javaScriptEnabled={false}
      // An origin outside this list would open in the browser instead of reaching the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
      scrollEnabled={isInteractive}
      showsVerticalScrollIndicator={isInteractive}
      // An iPad's desktop mode would ignore the document's viewport.
      contentMode="mobile"
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

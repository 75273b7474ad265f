import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { FrameProps } from './frameTypes';
import { pageHtml } from '../page.generated';
import { takesFocus } from '../protocol';

const SOURCE = { html: pageHtml };

export function PageWebView({ ref, onMessage }: FrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [restarts, setRestarts] = useState(0);
  const restart = (): void => setRestarts(count => count + 1);

  useImperativeHandle(
    ref,
    () => ({
      post(message) {
        // The page cannot take the keyboard from a native field by itself.
        if (takesFocus(message)) webView.current?.requestFocus();
        webView.current?.postMessage(JSON.stringify(message));
      },
    }),
    [],
  );

  return (
    <WebView
      key={restarts}
      ref={webView}
      source={SOURCE}
      style={styles.frame}
      onMessage={event => onMessage(JSON.parse(event.nativeEvent.data))}
      // A URL outside this list would be handed to the OS, so all are let through to be refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      // The screen shrinks above the keyboard, so WKWebView must not make room for it as well.
      removeIosKeyboardObserver
      mediaPlaybackRequiresUserAction={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });

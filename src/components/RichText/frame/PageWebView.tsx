import { useCallback, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { countTap } from '../../controls/tapGuard/useTapGuard';
import type { FrameProps } from './frameTypes';
import { FullScreen } from './FullScreen';
import { pageHtml } from '../page.generated';
import { takesFocus, type FromPage, type ToPage } from '../protocol';

const SOURCE = { html: pageHtml };

export function PageWebView({ ref, onMessage }: FrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [restarts, setRestarts] = useState(0);
  const [isFullScreen, setFullScreen] = useState(false);
  const { top, left } = useSafeAreaInsets();

  function restart(): void {
    setRestarts(count => count + 1);
    setFullScreen(false);
  }

  const post = useCallback((message: ToPage) => {
    // The page cannot take the keyboard from a native field by itself.
    if (takesFocus(message)) webView.current?.requestFocus();
    webView.current?.postMessage(JSON.stringify(message));
  }, []);

  useImperativeHandle(ref, () => ({ post }), [post]);

  function receive(message: FromPage): void {
    if (message.type !== 'fullScreen') return onMessage(message);
    setFullScreen(message.isOpen);
    if (message.tap) countTap({ x: left + message.tap.x, y: top + message.tap.y });
  }

  return (
    <FullScreen isOpen={isFullScreen} onRequestClose={() => post({ type: 'leaveFullScreen' })}>
      <WebView
        key={restarts}
        ref={webView}
        source={SOURCE}
        style={styles.frame}
        onMessage={event => receive(JSON.parse(event.nativeEvent.data))}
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
    </FullScreen>
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });

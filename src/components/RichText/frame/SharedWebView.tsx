import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, PortalHost, PortalProvider } from 'react-native-teleport';
import type { FrameProps } from './frameTypes';
import { FullScreenHost } from './FullScreen';
import { createLending, type Lending } from './lending';
import { PageWebView } from './PageWebView';

// A WebView is slow to start, so one is started early and moved into each view or card.

/** Long enough for the first screen to be drawn without it. */
const WARM_UP_DELAY_MS = 1000;

const LendingContext = createContext<Lending<string> | null>(null);

export function SharedWebViewRoot({ children }: PropsWithChildren): ReactNode {
  const [host, setHost] = useState<string>();
  const [started, setStarted] = useState(false);
  const [lending] = useState(() => createLending<string>(setHost));
  const { attach, receive } = lending;
  if (host && !started) setStarted(true);

  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <PortalProvider>
      <FullScreenHost>
        <View aria-hidden style={styles.parking}>
          <Portal hostName={host} style={styles.fill}>
            {started && <PageWebView ref={attach} onMessage={receive} />}
          </Portal>
        </View>
        <LendingContext value={lending}>{children}</LendingContext>
      </FullScreenHost>
    </PortalProvider>
  );
}

export function BorrowedWebView({ ref, onMessage }: FrameProps): ReactNode {
  const lending = use(LendingContext);
  const name = useId();
  const receive = useEffectEvent(onMessage);

  useImperativeHandle(ref, () => ({ post: message => lending?.post(name, message) }));
  useLayoutEffect(() => lending?.hold(name, message => receive(message)), [lending, name]);

  return <PortalHost name={name} style={styles.fill} />;
}

const styles = StyleSheet.create({
  parking: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  fill: { flex: 1 },
});

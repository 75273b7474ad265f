import {
  createContext,
  use,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal, PortalHost } from 'react-native-teleport';
import { useColors } from '../../theme';

// Not a Modal: that is another window on Android, and shows its content only once it has opened.

const HOST = 'full-screen';

const OpenContext = createContext<(isOpen: boolean) => void>(() => undefined);

/** Keeps a place over the whole app, clear of the status bar and the home bar. */
export function FullScreenHost({ children }: PropsWithChildren): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { paper } = useColors();
  return (
    <OpenContext value={setOpen}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <View
        testID={HOST}
        aria-modal={isOpen}
        collapsable={false}
        style={[StyleSheet.absoluteFill, isOpen ? { backgroundColor: paper } : styles.closed]}
      >
        <PortalHost name={HOST} style={[styles.host, { top, bottom, left, right }]} />
      </View>
    </OpenContext>
  );
}

interface Props extends PropsWithChildren {
  isOpen: boolean;
  /** For Android's back button. */
  onRequestClose(): void;
}

/** While it is open its children's views, which go on running, are in that place. */
export function FullScreen({ isOpen, onRequestClose, children }: Props): ReactNode {
  const setOpen = use(OpenContext);
  const close = useEffectEvent(onRequestClose);

  useLayoutEffect(() => {
    if (!isOpen) return;
    setOpen(true);
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      back.remove();
      setOpen(false);
    };
  }, [isOpen, setOpen]);

  return (
    <View style={styles.fill}>
      <Portal hostName={isOpen ? HOST : undefined} style={styles.fill}>
        {children}
      </Portal>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closed: { pointerEvents: 'none' },
  host: { position: 'absolute' },
});

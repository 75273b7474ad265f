import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal, PortalHost } from 'react-native-teleport';

// iOS presents and dismisses one thing at a time, and drops what it is asked for meanwhile, which
// can leave an empty layer over the app. So one Modal serves all sheets, and finishes each move.

const HOST = 'sheets';

/** A move that iOS dropped, as while a file dialog is still closing, reports nothing at all. */
const DROPPED_MS = 1000;

type Phase = 'closed' | 'opening' | 'shown' | 'closing';

interface Entry {
  close(): void;
}

const ShownContext = createContext(false);
/** Gives the function that takes the sheet out again. */
const EntryContext = createContext<(sheet: Entry) => () => void>(() => () => undefined);

export const SheetHost: (props: PropsWithChildren) => ReactNode = ({ children }) => {
  const [sheets, setSheets] = useState<Entry[]>([]);
  const [phase, setPhase] = useState<Phase>('closed');
  const [drops, setDrops] = useState(0);
  const top = sheets.at(-1);
  if (phase === 'closed' && top) setPhase('opening');
  // Only iOS reports a dismissal.
  if (phase === 'shown' && !top) setPhase(Platform.OS === 'ios' ? 'closing' : 'closed');

  const enter = useCallback((sheet: Entry) => {
    setSheets(others => [...others, sheet]);
    return () => setSheets(all => all.filter(other => other !== sheet));
  }, []);

  useEffect(() => {
    if (phase !== 'opening' && phase !== 'closing') return;
    const timer = setTimeout(() => {
      setPhase('closed');
      setDrops(drops + 1);
    }, DROPPED_MS);
    return () => clearTimeout(timer);
  }, [phase, drops]);

  return (
    <EntryContext value={enter}>
      <ShownContext value={phase === 'shown'}>{children}</ShownContext>
      {phase !== 'closed' && (
        <Modal
          key={drops}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          visible={phase !== 'closing'}
          onShow={() => setPhase('shown')}
          onDismiss={() => setPhase('closed')}
          onRequestClose={() => top?.close()}
        >
          <PortalHost name={HOST} style={StyleSheet.absoluteFill} />
        </Modal>
      )}
    </EntryContext>
  );
};

interface Props extends PropsWithChildren {
  label: string;
  /** For Android's back button, and Escape. */
  onRequestClose(): void;
}

/** Shows its children over the whole app. Only their views move, so they keep their contexts. */
export const SheetLayer: (props: Props) => ReactNode = ({ label, onRequestClose, children }) => {
  const enter = use(EntryContext);
  const close = useEffectEvent(onRequestClose);
  useLayoutEffect(() => enter({ close: () => close() }), [enter]);

  if (!use(ShownContext)) return null;
  return (
    <Portal hostName={HOST}>
      <View
        aria-modal
        aria-label={label}
        style={StyleSheet.absoluteFill}
        // A touch must not go on to the control that the sheet is written in.
        onStartShouldSetResponder={() => true}
      >
        {children}
      </View>
    </Portal>
  );
};

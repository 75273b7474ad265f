import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, space } from '../../shared/theme';
import { useAnnouncement } from '../accessibility';
import { Text } from '../Text';
import { themedStyles } from '../theme';

const VISIBLE_MS = 4000;
const ABOVE_BUTTONS = 96;

const ToastContext = createContext<(message: string) => void>(() => undefined);

/** Gives the function that shows a short message, which outlives the screen that shows it. */
export const useToast = (): ((message: string) => void) => use(ToastContext);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [message, setMessage] = useState<string>();
  useAnnouncement(message);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(undefined), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      <View aria-live="polite" style={[styles.layer, { bottom: bottom + ABOVE_BUTTONS }]}>
        {message && (
          <Text tone="paper" style={styles.toast}>
            {message}
          </Text>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles(colors => ({
  layer: {
    position: 'absolute',
    start: space.l,
    end: space.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
}));

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { DOUBLE_TAP_MS } from '../../../components/controls/tapGuard/tap';
import { useTapGuard } from '../../../components/controls/tapGuard/useTapGuard';

// A tap anywhere on a card reveals it. The second half of a double tap must not.

interface Props extends PropsWithChildren {
  style: StyleProp<ViewStyle>;
  onTap(): void;
}

/** Not a button: screen readers read what is inside, and they and keyboards have "Show answer". */
export function TapArea({ onTap, ...props }: Props): ReactNode {
  const { onPress } = useTapGuard(null, onTap);
  return (
    <Pressable accessible={false} tabIndex={-1} aria-live="polite" onPress={onPress} {...props} />
  );
}

/**
 * The page reports a tap without its place, so this guard goes by time. Only a control of another
 * screen can have been where the page now is.
 */
export function usePageTap(onTap: () => void): () => void {
  const isSettled = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isSettled.current = false;
      const timer = setTimeout(() => (isSettled.current = true), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }, []),
  );
  return () => void (isSettled.current && onTap());
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../shared/theme';
import { useAnnouncement } from '../accessibility';
import { bringIntoView } from '../bringIntoView';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  message: string | undefined;
  kind?: 'problem' | 'info';
}

/**
 * A line beside the thing it is about. It shows nothing without a message, and one that comes
 * later than the first render is scrolled into view.
 */
export function Notice({ message, kind = 'problem' }: Props): ReactNode {
  useAnnouncement(message);
  const isProblem = kind === 'problem';

  const box = useRef<ComponentRef<typeof View>>(null);
  const previous = useRef(message);
  useEffect(() => {
    // A note that only follows the learner's choices must not pull them away from those.
    const isNews = isProblem ? message !== previous.current : !previous.current;
    previous.current = message;
    if (isNews && box.current) bringIntoView(box.current);
  }, [message, isProblem]);

  if (!message) return null;
  const tone = isProblem ? 'danger' : 'accent';
  return (
    <View ref={box} role={isProblem ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
      <Icon glyph={isProblem ? CircleAlert : Info} size={20} tone={tone} />
      <Text variant="small" tone={tone} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s, paddingVertical: space.xs },
  text: { flex: 1 },
});

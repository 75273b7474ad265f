import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../shared/theme';
import { useAnnouncement } from '../accessibility';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  message: string | undefined;
  kind?: 'problem' | 'info';
}

/** A line beside the thing it is about. It shows nothing without a message. */
export function Notice({ message, kind = 'problem' }: Props): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  const isProblem = kind === 'problem';
  const tone = isProblem ? 'danger' : 'accent';
  return (
    <View role={isProblem ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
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

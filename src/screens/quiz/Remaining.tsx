import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/Text';
import { space } from '../../shared/theme';

export interface NextStep {
  text: string;
  label: string;
  onPress(): void;
}

/** How things stand, and the way on. */
export const Remaining = ({ text, ...button }: NextStep & { disabled?: boolean }): ReactNode => (
  <View style={styles.remaining}>
    <Text variant="aside" tone="pencil" style={styles.text}>
      {text}
    </Text>
    <Button kind="quiet" accessibilityHint={text} style={styles.button} {...button} />
  </View>
);

const styles = StyleSheet.create({
  remaining: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  text: { flexGrow: 1, flexShrink: 1 },
  button: { marginEnd: -space.m },
});

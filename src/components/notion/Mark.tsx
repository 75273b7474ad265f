import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../shared/theme';
import { Icon, type Glyph } from '../Icon';
import { Text, type Tone } from '../Text';

interface Props {
  glyph: Glyph;
  word: string;
  tone?: Tone;
  /** For what is usual or plain. The others add their word, as a small icon is easy to misread. */
  isIconOnly?: boolean;
}

/** A small sign of a notion's state. */
export const Mark = ({ glyph, word, tone = 'pencil', isIconOnly }: Props): ReactNode => (
  <View role="img" aria-label={word} style={styles.mark}>
    <Icon glyph={glyph} size={16} tone={tone} />
    {!isIconOnly && (
      <Text variant="caption" tone={tone}>
        {word}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

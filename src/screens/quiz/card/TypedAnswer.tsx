import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../components/accessibility';
import { Input } from '../../../components/controls/Field';
import { AS_TYPED } from '../../../components/controls/typing';
import { Text, type Tone } from '../../../components/Text';
import type { Comparison, Letters } from '../../../models/cards/typedAnswer';
import { strings } from '../../../shared/strings';

const words = strings.cards;

/** Far more than any answer that is typed, and it keeps the comparison quick. */
const MAX_LENGTH = 200;

/** It holds its own text, since setting that would break off a keyboard's composition. */
export const AnswerField = (props: {
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}): ReactNode => (
  <Input
    {...props}
    label={words.yourAnswer}
    placeholder={words.yourAnswer}
    autoFocus
    {...AS_TYPED}
    spellCheck={false}
    importantForAutofill="no"
    enterKeyHint="done"
    maxLength={MAX_LENGTH}
  />
);

const textOf = (letters: Letters[]): string => letters.map(({ text }) => text).join('');

const marked = (letters: Letters[], tone: Tone, style: object): ReactNode =>
  letters.map(({ text, differs }, at) =>
    differs ? (
      <Text key={at} variant="heading" tone={tone} style={style}>
        {text}
      </Text>
    ) : (
      text
    ),
  );

/** Strikes out the letters that were wrong, and underlines those that were missing. */
export function Differences({ verdict, typed, expected }: Comparison): ReactNode {
  const label = words.compared(words.verdicts[verdict], textOf(typed), textOf(expected));
  useAnnouncement(label);
  return (
    <ScrollView tabIndex={0} role="status" aria-label={label} style={styles.box}>
      <Text variant="aside" tone={verdict === 'wrong' ? 'danger' : 'accent'} centered>
        {words.verdicts[verdict]}
      </Text>
      <Text variant="heading" centered>
        {marked(typed, 'danger', styles.wrong)}
        {verdict !== 'right' && ' → '}
        {verdict !== 'right' && marked(expected, 'accent', styles.missing)}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 0, maxHeight: '25%' },
  wrong: { textDecorationLine: 'line-through' },
  missing: { textDecorationLine: 'underline' },
});

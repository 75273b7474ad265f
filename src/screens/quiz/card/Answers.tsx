import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { KeyHint } from '../../../components/controls/KeyHint';
import { Text } from '../../../components/Text';
import type { AnswerResult } from '../../../models/quiz';
import { strings } from '../../../shared/strings';
import { space, TOUCH_TARGET } from '../../../shared/theme';

interface Props {
  revealed: boolean;
  /** The result that fits what was typed. It comes first. */
  fitting: AnswerResult | undefined;
  keys: string;
  onReveal(): void;
  onAnswer(result: AnswerResult): void;
  /** For a card that lacks a file. Skip then stands in the place of Forgot. */
  onSkip?(): void;
}

/** Below the card, so that a whole quiz is within reach of one thumb. */
export function Answers({ revealed, fitting, keys, onReveal, onAnswer, onSkip }: Props): ReactNode {
  const results: AnswerResult[] = fitting === 'knew' ? ['knew', 'forgot'] : ['forgot', 'knew'];
  return (
    <View style={styles.box}>
      {onSkip && (
        <Text variant="aside" tone="pencil" centered>
          {strings.pictures.cardLacksFile}
        </Text>
      )}
      <View style={styles.buttons}>
        {onSkip && (
          <Button
            kind="secondary"
            label={strings.pictures.skip}
            onPress={onSkip}
            style={styles.button}
          />
        )}
        {revealed ? (
          results
            .filter(result => result === 'knew' || !onSkip)
            .map(result => (
              <Button
                key={result}
                kind={result === (fitting ?? 'knew') ? 'primary' : 'secondary'}
                label={strings.quiz[result]}
                onPress={() => onAnswer(result)}
                style={styles.button}
              />
            ))
        ) : (
          <Button label={strings.quiz.showAnswer} onPress={onReveal} style={styles.button} />
        )}
      </View>
      <KeyHint>{keys}</KeyHint>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.s },
  buttons: { flexDirection: 'row', gap: space.m, minHeight: TOUCH_TARGET + space.m },
  button: { flex: 1, paddingHorizontal: space.s },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { KeyHint } from '../../../components/controls/KeyHint';
import type { AnswerResult } from '../../../models/quiz';
import { strings } from '../../../shared/strings';
import { space, TOUCH_TARGET } from '../../../shared/theme';

interface Props {
  revealed: boolean;
  onReveal(): void;
  onAnswer(result: AnswerResult): void;
}

/** Below the card, so that a whole quiz is within reach of one thumb. */
export function Answers({ revealed, onReveal, onAnswer }: Props): ReactNode {
  const { forgot, keys, knew, showAnswer } = strings.quiz;
  return (
    <View style={styles.box}>
      <View style={styles.buttons}>
        {revealed && (
          <Button
            kind="secondary"
            label={forgot}
            onPress={() => onAnswer('forgot')}
            style={styles.button}
          />
        )}
        {revealed && <Button label={knew} onPress={() => onAnswer('knew')} style={styles.button} />}
        {!revealed && <Button label={showAnswer} onPress={onReveal} style={styles.button} />}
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

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useQuizStart, type QuizRequest } from '../api/hooks/useQuizStart';
import { Button } from '../components/controls/Button';
import { Notice } from '../components/feedback/Notice';
import { strings } from '../shared/strings';
import { space } from '../shared/theme';
import type { TabProps } from './routes';

/** With less room than this for the line, the button goes below it. */
const ABOUT_WIDTH = 230;

interface Props extends PropsWithChildren, TabProps {
  /** Without it there is nothing to quiz, and no button. */
  of: QuizRequest | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A line about some notions, with the button that quizzes them at its end or below it. */
export function QuizThese({ of, navigation, style, children }: Props): ReactNode {
  const { start, problem } = useQuizStart(id => navigation.navigate('Quiz', { id }));
  return (
    <View style={style}>
      <View style={styles.row}>
        <View style={styles.about}>{children}</View>
        {of && (
          <Button
            kind="quiet"
            label={strings.quiz.these}
            onPress={() => start(of)}
            style={styles.button}
          />
        )}
      </View>
      <Notice message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  about: { flexGrow: 1, flexShrink: 1, flexBasis: ABOUT_WIDTH },
  button: { marginStart: 'auto', marginEnd: -space.m },
});

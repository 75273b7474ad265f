import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayReview } from '../../api/hooks/calendar';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Text } from '../../components/Text';
import { isDayDone } from '../../models/cards/review';
import { answeredIn, type Quiz } from '../../models/quiz';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

function verdictOn({ forgot, notAsked }: Quiz): string {
  if (forgot > 0) return strings.quiz.forgotCount(forgot);
  return notAsked > 0 ? strings.quiz.answersKept : strings.quiz.allKnown;
}

/** What a quiz achieved, and then how it went. */
export function Score({ quiz, review }: { quiz: Quiz; review: DayReview }): ReactNode {
  const { knew, notAsked } = quiz;
  const answered = answeredIn(quiz);
  if (answered === 0) return <Text variant="title">{strings.quiz.noneAnswered}</Text>;
  return (
    <View style={styles.score}>
      <Text variant="title" level={2}>
        {isDayDone(review) ? strings.quiz.dayDone : strings.quiz.reviewed(answered)}
      </Text>
      <Text variant="display" tone="accent">
        {strings.quiz.score(knew, answered)}
        {notAsked > 0 && (
          <Text variant="heading" tone="pencil">
            {strings.quiz.notAsked(notAsked)}
          </Text>
        )}
      </Text>
      <ProgressBar label={strings.quiz.knew} fraction={knew / (answered + notAsked)} />
      <Text tone="pencil">{verdictOn(quiz)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ score: { gap: space.m, paddingVertical: space.m } });

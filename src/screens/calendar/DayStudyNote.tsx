import Brain from 'lucide-react-native/icons/brain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayStudy } from '../../api/hooks/calendar';
import { Icon, type Glyph } from '../../components/Icon';
import { BodyHeader } from '../../components/layout/BodyHeader';
import { Text } from '../../components/Text';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { QuizThese } from '../QuizThese';
import type { TabProps } from '../routes';

const Fact = ({
  glyph,
  text,
  detail,
}: {
  glyph: Glyph;
  text: string;
  detail?: string;
}): ReactNode => (
  <View accessible style={styles.fact}>
    <Icon glyph={glyph} tone="accent" />
    <View style={styles.words}>
      <Text variant="label">{text}</Text>
      {detail && (
        <Text variant="small" tone="pencil">
          {detail}
        </Text>
      )}
    </View>
  </View>
);

/** What was reviewed on a day, and what remains of what was learned on it. */
export function DayStudyNote({
  answers,
  knew,
  retention,
  hasCards,
  day,
  navigation,
}: DayStudy & TabProps & { day: Day }): ReactNode {
  const { estimate, known, notQuizzed, remembered, reviewed } = strings.calendar;
  if (answers === 0 && !hasCards) return null;
  return (
    <BodyHeader>
      {answers > 0 && <Fact glyph={Check} text={reviewed(answers)} detail={known(knew)} />}
      {hasCards && (
        <QuizThese of={{ filter: { day } }} navigation={navigation}>
          <Fact
            glyph={Brain}
            text={retention ? remembered(retention.percent) : notQuizzed}
            detail={retention ? estimate(retention.quizzed, retention.cards) : undefined}
          />
        </QuizThese>
      )}
    </BodyHeader>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.m, paddingVertical: space.s },
  words: { flex: 1 },
});

import Brain from 'lucide-react-native/icons/brain';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayStudy } from '../../api/hooks/calendar';
import { Icon, type Glyph } from '../../components/Icon';
import { BodyHeader } from '../../components/layout/BodyHeader';
import { Text } from '../../components/Text';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

const Fact = ({
  glyph,
  text,
  detail,
}: {
  glyph: Glyph;
  text: string;
  detail: string;
}): ReactNode => (
  <View accessible style={styles.fact}>
    <Icon glyph={glyph} tone="accent" />
    <View style={styles.words}>
      <Text variant="label">{text}</Text>
      <Text variant="small" tone="pencil">
        {detail}
      </Text>
    </View>
  </View>
);

/** What was reviewed on a day, and what remains of what was learned on it. */
export function DayStudyNote({ answers, knew, retention }: DayStudy): ReactNode {
  const { estimate, known, remembered, reviewed } = strings.calendar;
  if (answers === 0 && !retention) return null;
  return (
    <BodyHeader>
      {answers > 0 && <Fact glyph={Layers} text={reviewed(answers)} detail={known(knew)} />}
      {retention && (
        <Fact
          glyph={Brain}
          text={remembered(retention.percent)}
          detail={estimate(retention.quizzed, retention.cards)}
        />
      )}
    </BodyHeader>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.m, paddingBottom: space.m },
  words: { flex: 1 },
});

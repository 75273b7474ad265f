import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayReview } from '../../api/hooks/calendar';
import { ADD_BUTTON_CLEARANCE } from '../../components/controls/AddButton';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { isDayDone } from '../../models/cards/review';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';

interface Props extends DayReview {
  /** The "+" floats at the end of its line. */
  isCrowded: boolean;
  onReview(): void;
}

/** The day's main action, or word that there is none. */
export function Review({ due, done, canKeepGoing, isCrowded, onReview }: Props): ReactNode {
  const { allReviewed, nothingDue, review } = strings.calendar;
  const style = [styles.line, isCrowded && styles.besideAdd];
  if (due > 0)
    return <Button label={review(due)} glyph={Layers} onPress={onReview} style={style} />;
  return (
    <View style={[style, styles.row, styles.wrapping]}>
      <View style={[styles.row, styles.done]}>
        <Icon glyph={CircleCheck} tone="accent" />
        <Text style={styles.text}>{isDayDone({ due, done }) ? allReviewed : nothingDue}</Text>
      </View>
      {canKeepGoing && (
        <Button kind="secondary" label={strings.quiz.keepGoing} onPress={onReview} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET + space.s },
  besideAdd: { marginEnd: ADD_BUTTON_CLEARANCE - space.l - space.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', paddingVertical: space.xs },
  done: { flexGrow: 1, flexShrink: 1 },
  text: { flexShrink: 1 },
});

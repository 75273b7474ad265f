import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '../../components/controls/AddButton';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';

/** In a lower window, the line below the month is where the "+" floats. */
const ROOMY_HEIGHT = 820;

interface Props {
  due: number;
  hasAnsweredToday: boolean;
  onReview(): void;
}

/** The day's main action, or word that there is none. */
export function Review({ due, hasAnsweredToday, onReview }: Props): ReactNode {
  const { allReviewed, nothingDue, review } = strings.calendar;
  const isCrowded = useWindowDimensions().height < ROOMY_HEIGHT;
  const style = [styles.line, isCrowded && styles.besideAdd];
  if (due > 0)
    return <Button label={review(due)} glyph={Layers} onPress={onReview} style={style} />;
  return (
    <View style={[style, styles.done]}>
      <Icon glyph={CircleCheck} tone="accent" />
      <Text style={styles.text}>{hasAnsweredToday ? allReviewed : nothingDue}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET + space.s },
  besideAdd: { marginEnd: ADD_BUTTON_CLEARANCE - space.l - space.s },
  done: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  text: { flex: 1 },
});

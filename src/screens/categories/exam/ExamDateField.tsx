import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../api/hooks/useToday';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/Text';
import { EXAM_DAYS } from '../../../models/cards/exam';
import { strings } from '../../../shared/strings';
import { space } from '../../../shared/theme';
import { DatePicker, type DatePickerProps } from './DatePicker';

const words = strings.categories.exam;

export function ExamDateField(props: Pick<DatePickerProps, 'value' | 'onChange'>): ReactNode {
  const today = useToday();
  const isPast = props.value !== null && props.value < today;
  return (
    <View style={styles.field}>
      <Text variant="small" tone="pencil">
        {words.date}
      </Text>
      <View style={styles.row}>
        <DatePicker {...props} label={words.date} today={today} />
        {props.value !== null && (
          <Button kind="quiet" label={words.remove} onPress={() => props.onChange(null)} />
        )}
      </View>
      <Text variant="small" tone="pencil">
        {isPast ? words.past : words.about(EXAM_DAYS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
});

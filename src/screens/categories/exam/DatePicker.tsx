import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useColors, useScheme } from '../../../components/theme';
import { dayLabels } from '../../../shared/dayLabels';
import type { Day } from '../../../shared/days';
import { strings } from '../../../shared/strings';

export interface DatePickerProps {
  label: string;
  value: Day | null;
  today: Day;
  onChange(day: Day | null): void;
}

/** iOS has a control that sits in the row, and cannot be empty. Android has a dialog. */
export function DatePicker({ label, value, today, onChange }: DatePickerProps): ReactNode {
  const { accent } = useColors();
  const scheme = useScheme();
  // The pickers deal in instants. In this zone no clock ever changes.
  const picker = {
    mode: 'date',
    timeZoneName: 'GMT',
    value: new Date(`${value ?? today}T12:00:00Z`),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(0, 10)),
  } as const;
  const isInline = Platform.OS === 'ios';

  if (isInline && value !== null) {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={accent}
        themeVariant={scheme}
      />
    );
  }
  const shown = value === null ? strings.categories.exam.choose : dayLabels.date(value);
  return (
    <Button
      kind="secondary"
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={() => (isInline ? onChange(today) : DateTimePickerAndroid.open(picker))}
    />
  );
}

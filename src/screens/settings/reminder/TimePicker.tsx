import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { Button } from '../../../components/controls/Button';
import { useColors, useScheme } from '../../../components/theme';
import { strings } from '../../../shared/strings';
import { timeLabel } from '../../../shared/timeLabel';
import type { Time } from '../../../shared/times';
import { TimeRow } from './TimeRow';

export interface TimePickerProps {
  value: Time;
  onChange(time: Time): void;
}

/** The pickers deal in instants. In this zone no clock ever changes. */
const ZONE = 'GMT';

/** iOS has a control that sits in the row. Android has a dialog. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { accent } = useColors();
  const scheme = useScheme();
  const picker = {
    mode: 'time',
    timeZoneName: ZONE,
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <TimeRow>
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={strings.reminder.time}
          accentColor={accent}
          themeVariant={scheme}
        />
      </TimeRow>
    );
  }

  const is24Hour = uses24HourClock();
  const shown = timeLabel(value);
  return (
    <TimeRow>
      <Button
        kind="secondary"
        label={shown}
        aria-label={strings.reminder.timeIs(shown)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })}
      />
    </TimeRow>
  );
}

import { PickerInput } from '../../../components/controls/PickerInput.web';
import { strings } from '../../../shared/strings';
import type * as Twin from './TimePicker';
import { TimeRow } from './TimeRow';

export const TimePicker: typeof Twin.TimePicker = ({ value, onChange }) => (
  <TimeRow>
    <PickerInput
      type="time"
      required
      label={strings.reminder.time}
      value={value}
      onChange={time => time && onChange(time)}
    />
  </TimeRow>
);

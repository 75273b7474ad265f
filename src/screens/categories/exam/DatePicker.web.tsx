import { PickerInput } from '../../../components/controls/PickerInput.web';
import { isDay } from '../../../shared/days';
import type * as Twin from './DatePicker';

export const DatePicker: typeof Twin.DatePicker = ({ label, value, onChange }) => (
  <PickerInput
    type="date"
    label={label}
    // Without it, the year takes six digits.
    max="9999-12-31"
    value={value ?? ''}
    onChange={typed => onChange(isDay(typed) ? typed : null)}
  />
);

import { TextField } from '../../src/components/ui/TextField';
import { toLocalDate, toTimeOfDay } from '../../src/domain/dates';
import type { DateTimePicker, DateTimePickerProps } from '../../src/services/device/dateTimePicker';
import { PICKER_LABEL } from './pickerLabel';

/** Takes the local time as `YYYY-MM-DD HH:mm` in every mode. */
function TextPicker({ value, onChange }: DateTimePickerProps) {
  function changeText(text: string) {
    const time = new Date(text.replace(' ', 'T'));
    if (!Number.isNaN(time.getTime())) onChange(time);
  }
  return (
    <TextField
      label={PICKER_LABEL}
      defaultValue={`${toLocalDate(value)} ${toTimeOfDay(value)}`}
      onChangeText={changeText}
    />
  );
}

export const fakeDateTimePicker: DateTimePicker = { isDialog: false, View: TextPicker };

import { useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import type { DateTimePickerProps } from '../../services/device/dateTimePicker';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface DateTimeDialogProps extends DateTimePickerProps {
  label: string;
}

/** The platform's picker, open while mounted. `onDismiss` also follows `onChange`. */
export function DateTimeDialog({ label, onChange, ...pickerProps }: DateTimeDialogProps) {
  const { dateTimePicker } = useRuntime();
  const [draftValue, setDraftValue] = useState(pickerProps.value);

  function confirmValue(value: Date) {
    onChange(value);
    pickerProps.onDismiss();
  }

  if (dateTimePicker.isDialog)
    return <dateTimePicker.View {...pickerProps} onChange={confirmValue} />;
  return (
    <Sheet title={label} onClose={pickerProps.onDismiss}>
      <dateTimePicker.View {...pickerProps} value={draftValue} onChange={setDraftValue} />
      <Button label="決定" onPress={() => confirmValue(draftValue)} />
    </Sheet>
  );
}

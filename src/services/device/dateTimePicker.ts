import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * True when `View` opens system dialogs on mount and calls `onChange` or `onDismiss` once
   * (Android). Otherwise `View` is inline and calls `onChange` for every adjustment (iOS).
   */
  isDialog: boolean;
  View: ComponentType<DateTimePickerProps>;
}

import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

/** The spinner is the only iOS display that honors `locale`. */
function IosSpinner({ onChange, onDismiss, ...props }: DateTimePickerProps) {
  return (
    <NativePicker
      {...props}
      display="spinner"
      locale="ja-JP"
      themeVariant="light"
      onValueChange={(_event, value) => onChange(value)}
      style={styles.spinner}
    />
  );
}

type DialogOptions = Pick<DateTimePickerProps, 'value' | 'minimumDate' | 'maximumDate'>;

/** Resolves to `undefined` when the user cancels. Each dialog keeps the other part of `value`. */
const openAndroidDialog = (mode: 'date' | 'time', options: DialogOptions) =>
  new Promise<Date | undefined>((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...options,
      mode,
      is24Hour: true,
      positiveButton: { label: '決定' },
      negativeButton: { label: 'キャンセル' },
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(undefined),
      onError: reject,
    }),
  );

/** Android has no `datetime` mode, and its time dialog ignores the minimum and the maximum. */
async function requestAndroidValue({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  const date =
    mode === 'time' ? value : await openAndroidDialog('date', { value, minimumDate, maximumDate });
  if (!date) return undefined;
  const time = mode === 'date' ? date : await openAndroidDialog('time', { value: date });
  if (time && minimumDate && time < minimumDate) return minimumDate;
  if (time && maximumDate && time > maximumDate) return maximumDate;
  return time;
}

/** The library's own component reopens its dialog whenever a callback changes. */
function AndroidDialogs(props: DateTimePickerProps) {
  const reportValue = useEffectEvent((value?: Date) =>
    value ? props.onChange(value) : props.onDismiss(),
  );
  const requestValue = useEffectEvent(() => requestAndroidValue(props));
  useEffect(() => {
    requestValue().then(
      (value) => reportValue(value),
      () => reportValue(undefined),
    );
  }, []);
  return null;
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { isDialog: true, View: AndroidDialogs }
    : { isDialog: false, View: IosSpinner };

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });

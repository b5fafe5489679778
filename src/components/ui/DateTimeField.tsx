import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing } from '../../constants/theme';
import { formatRelativeDateTime, formatRelativeDay, formatTime } from '../../domain/dateFormat';
import { toLocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useRuntime } from '../../hooks/useRuntime';
import { AppText } from './AppText';
import { DateTimeDialog, type DateTimeDialogProps } from './DateTimeDialog';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DateTimeFieldProps extends Pick<
  DateTimeDialogProps,
  'label' | 'value' | 'onChange' | 'minimumDate' | 'maximumDate'
> {
  mode?: DateTimeDialogProps['mode'];
  isLabelHidden?: boolean;
  /** Limits the picker to the time at which it opens. */
  isPastOnly?: boolean;
  error?: string;
  trailing?: ReactNode;
}

export function DateTimeField({
  mode = 'datetime',
  isLabelHidden,
  isPastOnly,
  error,
  trailing,
  ...dialog
}: DateTimeFieldProps) {
  const { clock } = useRuntime();
  const today = useToday();
  const [openedAt, setOpenedAt] = useState<Date>();
  const text = {
    date: formatRelativeDay(toLocalDate(dialog.value), today),
    time: formatTime(dialog.value),
    datetime: formatRelativeDateTime(dialog.value, today),
  }[mode];

  function openDialog() {
    Keyboard.dismiss();
    setOpenedAt(clock.now());
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="secondary" isMuted>
          {dialog.label}
        </AppText>
      )}
      <Touchable
        aria-label={`${dialog.label} ${text}`}
        onPress={openDialog}
        style={[styles.box, !isLabelHidden && styles.labeled, !!error && styles.invalid]}
      >
        <Icon
          name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
          size={sizes.iconMedium}
        />
        <AppText isBold style={styles.text}>
          {text}
        </AppText>
        {trailing}
        <Icon name="chevron-right" size={sizes.iconMedium} />
      </Touchable>
      <FieldError message={error} />
      {openedAt && (
        <DateTimeDialog
          {...dialog}
          mode={mode}
          maximumDate={isPastOnly ? openedAt : dialog.maximumDate}
          onDismiss={() => setOpenedAt(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: borderWidths.thin,
    borderRadius: radii.card,
  },
  labeled: {
    paddingHorizontal: spacing.md,
    borderColor: colors.inputBorder,
    borderWidth: borderWidths.medium,
    borderRadius: radii.control,
  },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorTint },
  text: { flex: 1 },
});

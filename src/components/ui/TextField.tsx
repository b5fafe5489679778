import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing } from '../../constants/theme';
import type { TextVariant } from '../../constants/typography';
import { AppText, useTextStyle } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'maxLength' | 'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** For a field under a heading that repeats `label`. Screen readers still announce it. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field without a message, when a message below covers several fields. */
  isInvalid?: boolean;
  /** For a multiline field that usually holds one sentence. */
  isShort?: boolean;
  variant?: TextVariant;
  leading?: ReactNode;
  unit?: string;
}

/**
 * Uncontrolled, because on iOS `value` and `maxLength` interrupt Japanese composition.
 * `defaultValue` is read once: change the field's `key` to replace its text.
 */
export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid,
  isShort,
  variant,
  leading,
  unit,
  defaultValue,
  ...props
}: TextFieldProps) {
  const [initialText] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = useTextStyle({ variant });
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="secondary" isMuted>
          {label}
        </AppText>
      )}
      <View
        style={[styles.box, isFocused && styles.focused, (isInvalid || !!error) && styles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          defaultValue={initialText}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            textStyle,
            props.multiline && [styles.multiline, { lineHeight }],
            props.multiline && !isShort && styles.textArea,
          ]}
          {...props}
        />
        {!!unit && (
          <AppText variant="secondary" isMuted>
            {unit}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function NumberField({ isDecimal, ...props }: TextFieldProps & { isDecimal?: boolean }) {
  return <TextField variant="numeric" inputMode={isDecimal ? 'decimal' : 'numeric'} {...props} />;
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderWidth: borderWidths.medium,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorTint },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  textArea: { minHeight: sizes.textArea },
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
});

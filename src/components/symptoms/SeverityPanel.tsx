import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { useIsNarrow } from '../../hooks/useFontScale';
import { useRuntime } from '../../hooks/useRuntime';
import { recordLimits } from '../../types/recordLimits';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { Touchable } from '../ui/Touchable';

const severities = Array.from({ length: recordLimits.severity.max + 1 }, (_, severity) => severity);

interface SeverityPanelProps {
  label: string;
  severity: number | undefined;
  /** Whether a missing severity is shown as an error. */
  isRequiredShown: boolean;
  onChange(severity: number): void;
  children?: ReactNode;
}

export function SeverityPanel({
  label,
  severity,
  isRequiredShown,
  onChange,
  children,
}: SeverityPanelProps) {
  const { haptics } = useRuntime();
  const isNarrow = useIsNarrow();
  const title = `${label}の強さ`;

  function selectSeverity(value: number) {
    haptics.signalSelection();
    onChange(value);
  }

  return (
    <Card style={styles.panel}>
      <View style={styles.heading}>
        <AppText isBold style={styles.title}>
          {title}
        </AppText>
        <AppText aria-hidden variant="title" color={tones.symptom.color}>
          {severity ?? ' '}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {severities.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={`${title} ${value}`}
            aria-checked={value === severity}
            onPress={() => selectSeverity(value)}
            style={[
              styles.choice,
              isNarrow && styles.narrowChoice,
              value === severity && styles.checked,
            ]}
          >
            <AppText
              variant="heading"
              maxScale={MAX_COMPACT_FONT_SCALE}
              color={value === severity ? colors.onBrand : colors.text}
            >
              {value}
            </AppText>
          </Touchable>
        ))}
      </View>
      <AppText variant="secondary" isMuted>
        0 なし 〜 10 これ以上ないほどつらい
      </AppText>
      <FieldError
        message={isRequiredShown && severity === undefined ? '強さを選んでください' : undefined}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, borderColor: tones.symptom.color, borderWidth: borderWidths.medium },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  choice: {
    width: '15%',
    maxWidth: sizes.button,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  narrowChoice: { width: '23%', maxWidth: sizes.tile },
  checked: { backgroundColor: tones.symptom.color },
});

import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors } from '../../constants/theme';
import { fontFamilies, textVariants, type TextVariant } from '../../constants/typography';
import { useFontScale } from '../../hooks/useFontScale';

interface TextOptions {
  variant?: TextVariant;
  isBold?: boolean;
  color?: string;
  maxScale?: number;
}

/** The returned sizes include the system's font scale: set `allowFontScaling` to false. */
export function useTextStyle({
  variant = 'body',
  isBold,
  color = colors.text,
  maxScale,
}: TextOptions) {
  const scale = useFontScale(maxScale);
  const metrics = textVariants[variant];
  return {
    color,
    fontFamily: (isBold ?? metrics.isBold) ? fontFamilies.bold : fontFamilies.regular,
    fontSize: Math.round(metrics.fontSize * scale),
    lineHeight: Math.round(metrics.lineHeight * scale),
    includeFontPadding: false,
  } satisfies TextStyle;
}

interface AppTextProps extends TextProps, TextOptions {
  align?: TextStyle['textAlign'];
  /** Shorthand for the secondary text color. */
  isMuted?: boolean;
}

export function AppText({
  variant,
  isBold,
  color,
  maxScale,
  align,
  isMuted,
  style,
  ...props
}: AppTextProps) {
  const textStyle = useTextStyle({
    variant,
    isBold,
    maxScale,
    color: isMuted ? colors.textSecondary : color,
  });
  return (
    <Text allowFontScaling={false} style={[textStyle, { textAlign: align }, style]} {...props} />
  );
}

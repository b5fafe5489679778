/** One family per weight: Android selects the system font when `fontWeight` is set. */
export const fontFamilies = {
  regular: 'NotoSansJP_400Regular',
  bold: 'NotoSansJP_700Bold',
} as const;

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 18, isBold: false },
  secondary: { fontSize: 14, lineHeight: 21, isBold: false },
  body: { fontSize: 16, lineHeight: 24, isBold: false },
  heading: { fontSize: 18, lineHeight: 26, isBold: true },
  title: { fontSize: 24, lineHeight: 32, isBold: true },
  numeric: { fontSize: 28, lineHeight: 36, isBold: true },
} as const;

export type TextVariant = keyof typeof textVariants;

export const fontScales = { standard: 1, large: 1.15, extraLarge: 1.3 } as const;

export type FontSize = keyof typeof fontScales;

/** Upper limit of the product of the app's font scale and the system's. */
export const MAX_FONT_SCALE = 2;

/** Upper limit for labels in fixed-width columns: the tab bar, the week strip and calendars. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

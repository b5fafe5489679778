export const colors = {
  brand: '#22364F',
  brandRaised: '#41526A',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#D3DAE3',
  onBrandAccent: '#8FE0BF',
  onBrandSunday: '#FFC9C0',
  primary: '#1F7A5A',
  primaryTint: '#E6F4EE',
  primaryBorder: '#B9DDCD',
  background: '#F4F5F7',
  surface: '#FFFFFF',
  control: '#EBEDF1',
  border: '#E4E7EB',
  controlBorder: '#CDD3DB',
  inputBorder: '#8A94A1',
  text: '#1C2530',
  textSecondary: '#5A6572',
  error: '#C62828',
  errorTint: '#FDF1F1',
  scrim: 'rgba(16, 24, 36, 0.55)',
  transparent: 'transparent',
} as const;

/** A foreground color with the tint that it is drawn on. Every pair has a contrast of 4.5 or more. */
export const tones = {
  symptom: { color: '#B4402F', tint: '#FCECE8' },
  medicine: { color: '#1B62B5', tint: '#E7F0FB' },
  meal: { color: '#9A5B00', tint: '#FDF1DE' },
  vital: { color: '#6B46B0', tint: '#F0EBFA' },
  visit: { color: '#0F6E84', tint: '#E2F3F7' },
  primary: { color: colors.primary, tint: colors.primaryTint },
  neutral: { color: colors.textSecondary, tint: colors.control },
  error: { color: colors.error, tint: colors.errorTint },
} as const;

export type Tone = keyof typeof tones;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  small: 8,
  control: 12,
  button: 14,
  card: 16,
  header: 24,
  pill: 999,
} as const;

export const borderWidths = { thin: 1, medium: 1.5, thick: 2 } as const;

export const sizes = {
  dot: 8,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  iconLarge: 28,
  avatar: 28,
  badge: 36,
  badgeLarge: 52,
  touchTarget: 44,
  input: 52,
  button: 56,
  row: 56,
  tile: 88,
  textArea: 112,
  illustration: 128,
  toastOffset: 92,
  profileChip: 148,
  dialog: 400,
  content: 600,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(28, 37, 48, 0.05)',
  floating: '0 4px 12px rgba(28, 37, 48, 0.22)',
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const durations = { transition: 180, toast: 3500, toastWithAction: 8000 } as const;

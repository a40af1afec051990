export const lightColors = {
  page: '#F4F6FB',
  card: '#FFFFFF',
  line: '#E3E8F2',
  text: '#111A33',
  secondaryText: '#56637D',
  accent: '#2B50D6',
  accentTint: '#E3EAFF',
  onAccent: '#FFFFFF',
  header: '#2B50D6',
  onHeader: '#FFFFFF',
  notice: '#9A5200',
  noticeTint: '#FFF1DC',
  danger: '#B42318',
  dangerTint: '#FDECEA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#0B1222',
  card: '#161F35',
  line: '#27334F',
  text: '#F1F4FB',
  secondaryText: '#9DAAC4',
  accent: '#8FAAFF',
  accentTint: '#202F5A',
  onAccent: '#0B1222',
  header: '#1F3AA3',
  onHeader: '#FFFFFF',
  notice: '#FFC163',
  noticeTint: '#3A2B12',
  danger: '#FF9C92',
  dangerTint: '#40202A',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { tile: 12, field: 14, card: 24, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;

/** Each value is the font's file name without its extension. */
export const fontFamilies = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
} as const;

export type ColorSchemeName = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F0F4F8',
  card: '#FFFFFF',
  input: '#F8FAFC',
  border: '#E2E6EC',
  borderStrong: '#C3CBD7',
  scrim: '#0B112099',
  text: '#0B1120',
  textSecondary: '#334155',
  textMuted: '#526077',
  /** Text on a solid accent, success or error fill. */
  textOnAccent: '#FFFFFF',
  success: '#047857',
  warning: '#92400E',
  error: '#B91C1C',
  timber: '#F3D9A9',
  timberEdge: '#8A5A1F',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  background: '#0B1120',
  card: '#1A2540',
  input: '#0F1829',
  border: '#2F3A54',
  borderStrong: '#47536E',
  scrim: '#000000B3',
  text: '#F0F4FF',
  textSecondary: '#CBD5E1',
  textMuted: '#9AA8BF',
  textOnAccent: '#0B1120',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#F87171',
  timber: '#8A6A3B',
  timberEdge: '#F3D9A9',
};

export const COLORS: Record<ColorSchemeName, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** A gradient runs from `deep` to `light` in both schemes, and carries white text. */
export const ACCENTS = {
  brand: { light: '#C2410C', dark: '#FB923C', deep: '#7C2D12' },
  stairs: { light: '#4F46E5', dark: '#A5B4FC', deep: '#312E81' },
  wall: { light: '#0369A1', dark: '#7DD3FC', deep: '#0C4A6E' },
  concrete: { light: '#475569', dark: '#CBD5E1', deep: '#1E293B' },
  cutlist: { light: '#7E22CE', dark: '#D8B4FE', deep: '#4C1D95' },
  deck: { light: '#945A06', dark: '#FCD34D', deep: '#713F12' },
  flooring: { light: '#0F766E', dark: '#5EEAD4', deep: '#134E4A' },
  triangle: { light: '#BE185D', dark: '#F9A8D4', deep: '#831843' },
  level: { light: '#3F6212', dark: '#BEF264', deep: '#1A2E05' },
  rafter: { light: '#1D4ED8', dark: '#93C5FD', deep: '#1E3A8A' },
  spacing: { light: '#0E7490', dark: '#67E8F9', deep: '#164E63' },
  timber: { light: '#166534', dark: '#86EFAC', deep: '#052E16' },
} as const;

export type AccentName = keyof typeof ACCENTS;

export const COLOR_ON_GRADIENT = '#FFFFFF';

export const FONTS = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  semibold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** The smallest side of anything that can be tapped with a glove. */
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 860;
export const MIN_REGULAR_PHONE_WIDTH = 360;
export const MIN_TABLET_WIDTH = 600;

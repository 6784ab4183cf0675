import { COLOR_ON_GRADIENT } from '@/constants/theme';

import { useTheme } from './theme';

/** The role of a foreground colour. */
export type Tone =
  'default' | 'secondary' | 'muted' | 'accent' | 'success' | 'warning' | 'error' | 'onAccent' | 'onGradient';

const COLOR_TOKENS = {
  default: 'text',
  secondary: 'textSecondary',
  muted: 'textMuted',
  success: 'success',
  warning: 'warning',
  error: 'error',
  onAccent: 'textOnAccent',
} as const;

export function useToneColor(tone: Tone): string {
  const { colors, accent } = useTheme();
  if (tone === 'accent') return accent;
  if (tone === 'onGradient') return COLOR_ON_GRADIENT;
  return colors[COLOR_TOKENS[tone]];
}

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { ACCENTS, COLORS, type AccentName, type ColorSchemeName, type ThemeColors } from '@/constants/theme';

export interface Theme {
  scheme: ColorSchemeName;
  colors: ThemeColors;
  /** The current tool's colour, or the brand's outside a tool. */
  accent: string;
  gradient: readonly [string, string];
}

export const ColorSchemeContext = createContext<ColorSchemeName>('light');
export const AccentContext = createContext<AccentName>('brand');

const themes = new Map<string, Theme>();

/** Returns the same object for the same arguments, so that a theme can key a cache. */
function getTheme(scheme: ColorSchemeName, accentName: AccentName): Theme {
  const key = `${scheme}:${accentName}`;
  const shades = ACCENTS[accentName];
  const theme = themes.get(key) ?? {
    scheme,
    colors: COLORS[scheme],
    accent: shades[scheme],
    gradient: [shades.deep, shades.light],
  };
  themes.set(key, theme);
  return theme;
}

export function useTheme(): Theme {
  return getTheme(use(ColorSchemeContext), use(AccentContext));
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

/** Appends an alpha channel to `hexColor` (`#RRGGBB`). `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

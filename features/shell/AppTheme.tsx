import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/components/theme';
import { COLORS } from '@/constants/theme';
import { useThemePreference } from '@/features/preferences/theme-store';
import { useServices } from '@/features/services/services-context';

/** Applies the chosen colour scheme to the design kit, the navigators and the system's own views. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = useServices();
  const preference = useThemePreference();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const { background } = COLORS[scheme];

  useEffect(() => appearance.setColorScheme(preference), [appearance, preference]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [scheme, background]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}

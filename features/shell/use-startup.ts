import Ionicons from '@expo/vector-icons/Ionicons';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { FONTS } from '@/constants/theme';
import { loadThemePreference } from '@/features/preferences/theme-store';
import { useServices } from '@/features/services/services-context';
import type { SessionManager } from '@/features/session/session-manager';

const FONT_FILES = {
  [FONTS.regular]: SpaceGrotesk_400Regular,
  [FONTS.medium]: SpaceGrotesk_500Medium,
  [FONTS.semibold]: SpaceGrotesk_600SemiBold,
  [FONTS.bold]: SpaceGrotesk_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts, the theme and the stored session, all from the phone, then hides the splash screen. */
export function useStartup(manager: SessionManager): { isReady: boolean } {
  const { orientation } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isRestored = useStore(manager.store, (state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    // Neither is essential: a tablet may refuse the lock, and the theme defaults to the system's.
    void Promise.allSettled([orientation.setRotationAllowed(false), loadThemePreference()]);
  }, [orientation]);

  useEffect(() => {
    void manager.restore();
    return () => void manager.close();
  }, [manager]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return { isReady };
}

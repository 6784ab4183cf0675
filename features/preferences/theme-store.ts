import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { showError } from '@/components/flash';
import type { ThemePreference } from '@/lib/services/core-services';

const STORAGE_KEY = 'theme';

/** The theme belongs to the device, not the account, so that it also applies to Sign-in. */
export const useThemePreference = create<ThemePreference>(() => 'system');

export async function loadThemePreference(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  useThemePreference.setState(stored === 'light' || stored === 'dark' ? stored : 'system');
}

export function setThemePreference(preference: ThemePreference): void {
  useThemePreference.setState(preference);
  AsyncStorage.setItem(STORAGE_KEY, preference).catch(() =>
    showError('The theme could not be saved. Free up some storage and try again.'),
  );
}

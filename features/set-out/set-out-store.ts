import { router } from 'expo-router';
import { create } from 'zustand';

import type { AccentName } from '@/constants/theme';
import type { MarkList } from '@/lib/reports/report';

export interface SetOut extends MarkList {
  /** The calculation's name. */
  title: string;
  accent: AccentName;
}

/** Holds the marks, which are too many for a route parameter. */
export const useSetOutStore = create<{ setOut: SetOut | undefined }>(() => ({ setOut: undefined }));

export function openSetOut(setOut: SetOut): void {
  useSetOutStore.setState({ setOut });
  router.push('/set-out');
}

import { useIsWindowShort } from '@/components/use-is-window-short';
import { SPACING } from '@/constants/theme';

/** The space above and between the parts of a calculator's list. */
export function useListGap(): number {
  return useIsWindowShort() ? SPACING.sm : SPACING.md;
}

import { useCallback } from 'react';
import { useStore } from 'zustand';

import { showError } from '@/components/flash';
import { useAccount } from '@/features/session/use-account';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** Returns the same object until a preference changes. */
export function useUnits(): UnitPreferences {
  return useStore(useAccount().unitStore, (state) => state.units);
}

export function useSetUnits(): (changes: Partial<UnitPreferences>) => void {
  const { unitStore } = useAccount();
  return useCallback(
    (changes) => {
      unitStore
        .update(changes)
        .catch(() => showError('Your units could not be saved. Free up some storage and try again.'));
    },
    [unitStore],
  );
}

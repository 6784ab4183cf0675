import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { ApiClient } from '@/lib/api/api-client';
import type { ApiResult } from '@/lib/api/api-failure';
import type { User } from '@/lib/api/api-types';
import { getAccountKey } from '@/lib/session/storage-keys';
import { FRACTION_DENOMINATORS, UNIT_SYSTEMS, type UnitPreferences } from '@/lib/units/unit-preferences';

import { readStoredJson, writeStoredJson } from './stored-json';

interface UnitState {
  units: UnitPreferences;
  /** True while the account on the server lacks a change made on this phone. */
  isPending: boolean;
}

const unitStateSchema: z.ZodType<UnitState> = z.object({
  units: z.object({
    unitSystem: z.enum(UNIT_SYSTEMS),
    fractionDenominator: z.literal(FRACTION_DENOMINATORS),
    isInchesOnly: z.boolean(),
  }),
  isPending: z.boolean(),
});

/** One account's unit preferences. `isInchesOnly` stays on the phone; the others follow the account. */
export interface UnitStore extends Omit<StoreApi<UnitState>, 'setState'> {
  /** Applies `changes` at once, and resolves when they are stored. */
  update(changes: Partial<UnitPreferences>): Promise<void>;
  /** Sends a pending change, or else adopts the server's values. Calls must not overlap. */
  sync(api: ApiClient): Promise<ApiResult<User>>;
}

function getAccountUnits(user: User): UnitPreferences {
  return { unitSystem: user.units, fractionDenominator: user.fractionDenominator };
}

export async function loadUnitStore(user: User): Promise<UnitStore> {
  const key = getAccountKey(user.id, 'units');
  const initialState = (await readStoredJson(key, unitStateSchema)) ?? {
    units: { ...getAccountUnits(user), isInchesOnly: false },
    isPending: false,
  };
  const { setState, ...store } = createStore<UnitState>(() => initialState);

  async function saveChanges(changes: Partial<UnitPreferences>, isPending: boolean): Promise<void> {
    const previous = store.getState();
    const units = { ...previous.units, ...changes };
    const next = { units: shallow(units, previous.units) ? previous.units : units, isPending };
    if (shallow(next, previous)) return;
    setState(next);
    await writeStoredJson(key, next);
  }

  return {
    ...store,
    update(changes) {
      const isAccountChange = 'unitSystem' in changes || 'fractionDenominator' in changes;
      return saveChanges(changes, isAccountChange || store.getState().isPending);
    },
    async sync(api) {
      const { units, isPending } = store.getState();
      const result = await (isPending
        ? api.updatePreferences({ units: units.unitSystem, fractionDenominator: units.fractionDenominator })
        : api.getAccount());
      // A change made during the request is newer than the response.
      if (result.ok && store.getState().units === units)
        await saveChanges(getAccountUnits(result.value), false);
      return result;
    },
  };
}

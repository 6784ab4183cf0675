import { useCallback } from 'react';

import { showError } from '@/components/flash';
import type { LocalDatabase } from '@/lib/database/local-database';
import { createFailure, createSuccess, type Result } from '@/lib/result';
import { describeWriteError } from '@/lib/session/describe-failure';

import { useAccount } from './use-account';

export type RunWrite = <Value>(
  write: (database: LocalDatabase) => Promise<Value>,
) => Promise<Result<Value, unknown>>;

/** Returns a function that runs a write and never rejects: a failure is shown to the user and returned. */
export function useLocalWrite(): RunWrite {
  const { database } = useAccount();
  return useCallback(
    async (write) => {
      try {
        return createSuccess(await write(database));
      } catch (error) {
        showError(describeWriteError(error));
        return createFailure(error);
      }
    },
    [database],
  );
}

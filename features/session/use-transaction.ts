import { useCallback } from 'react';

import type { WriteTransaction } from '@/lib/database/local-database';
import type { Result } from '@/lib/result';

import { useLocalWrite } from './use-local-write';

export type RunTransaction = <Value>(
  operation: (transaction: WriteTransaction) => Promise<Value>,
) => Promise<Result<Value, unknown>>;

/** `useLocalWrite` for a write that is exactly one transaction. */
export function useTransaction(): RunTransaction {
  const runWrite = useLocalWrite();
  return useCallback((operation) => runWrite((database) => database.write(operation)), [runWrite]);
}

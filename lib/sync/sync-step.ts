import type { ApiClient } from '@/lib/api/api-client';
import type { LocalDatabase } from '@/lib/database/local-database';

import type { BatchSize } from './batch-size';

/** What the push and pull steps work with. */
export interface SyncStepContext {
  database: LocalDatabase;
  api: Pick<ApiClient, 'pushMutations' | 'pullRows'>;
  signal: AbortSignal;
  pushSize: BatchSize;
  pullSize: BatchSize;
}

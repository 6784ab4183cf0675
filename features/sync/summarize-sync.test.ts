import { DatabaseError } from '@/lib/database/database-error';
import { createSyncStatusStore } from '@/lib/sync/sync-status';

import { summarizeSync } from './summarize-sync';

function createStatus(facts) {
  const store = createSyncStatusStore();
  store.update(facts);
  return store.getState();
}

test.each([
  [{}, 'Synced'],
  [{ pendingCount: 2 }, 'Syncing'],
  [{ isOnline: false }, 'Offline'],
  [{ isOnline: false, pendingCount: 3 }, 'Offline · 3'],
  [{ isOnline: false, pendingCount: 120 }, 'Offline · 99+'],
  [{ failedCount: 1 }, 'Sync failed'],
])('%j is labelled %s', (facts, label) => {
  expect(summarizeSync(createStatus(facts), true).label).toBe(label);
});

test('an account without a session is never labelled as synced', () => {
  expect(summarizeSync(createStatus({}), false).label).toBe('Signed out');
});

test('a full disk is named as the cause of a failure', () => {
  const failure = { kind: 'local', message: '', cause: new DatabaseError('disk_full', '') };
  expect(summarizeSync(createStatus({ failure }), true).detail).toMatch('out of storage');
});

test('a rate limit says how long to wait', () => {
  const failure = { kind: 'server', code: 'rate_limited', status: 429, retryAfterSeconds: 130 };
  expect(summarizeSync(createStatus({ failure }), true).detail).toMatch('Wait 3 minutes');
});

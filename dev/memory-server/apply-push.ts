import type { MutationResult, PushResponse } from '@/lib/api/api-types';
import { getConflictTarget, type SyncRow, type SyncTableName, type TimeEntry } from '@/lib/database/rows';

import { ApiError } from './api-error';
import { mergeRow } from './merge-row';
import { parseMutation, type ValidMutation } from './parse-mutation';
import { getRowKey, type Account, type ServerContext } from './server-context';

const MINUTES_PER_DAY = 1440;

export function applyPush(server: ServerContext, account: Account, mutations: unknown[]): PushResponse {
  const results = mutations.map((value): MutationResult => {
    const sentId = (value as { mutationId?: unknown } | null)?.mutationId;
    const mutationId = typeof sentId === 'string' ? sentId : '';
    try {
      applyMutation(server, account, parseMutation(value));
      return { mutationId, status: 200 };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { mutationId, status: error.status, code: error.code, message: error.message };
    }
  });
  stopEarlierTimers(server, account);
  account.loggedHeadVersions.add(account.headVersion);
  server.events.notifyUser(account.user.id);
  return { headVersion: account.headVersion, results };
}

function applyMutation(server: ServerContext, account: Account, mutation: ValidMutation): void {
  const { table } = mutation;
  const stored = account.rows.get(getRowKey(table, mutation.payload.id))?.row;
  if (account.appliedMutationIds.has(mutation.mutationId)) {
    if (stored) writeRow(server, account, table, stored);
    return;
  }
  account.appliedMutationIds.add(mutation.mutationId);

  const now = server.getNow().toISOString();
  const payload =
    mutation.payload.updatedAt > now ? { ...mutation.payload, updatedAt: now } : mutation.payload;
  if (!stored) return writeRow(server, account, table, payload);

  const { merged, conflicts } = mergeRow(stored, { ...mutation, payload });
  const target = getConflictTarget(table, merged);
  // Conflicts come first, so that no page replaces a value without delivering its conflict.
  for (const conflict of conflicts) {
    const row = { id: server.createId(), ...target, ...conflict, updatedAt: now, deletedAt: null };
    writeRow(server, account, 'conflicts', row);
  }
  writeRow(server, account, table, merged);
}

function writeRow(server: ServerContext, account: Account, table: SyncTableName, row: SyncRow): void {
  const version = Math.max(server.lastIssuedVersion + 1, server.getNow().getTime() * 1000);
  server.lastIssuedVersion = version;
  account.headVersion = version;
  const key = getRowKey(table, row.id);
  // Inserting the key again keeps the map in version order.
  account.rows.delete(key);
  account.rows.set(key, { table, row, version });
}

function stopEarlierTimers(server: ServerContext, account: Account): void {
  const timers = [...account.rows.values()]
    .filter(({ row }) => row.running === true && row.deletedAt === null)
    .map(({ row }) => row as TimeEntry & { startAt: string })
    .sort((left, right) => (left.startAt + left.id < right.startAt + right.id ? -1 : 1));
  timers.forEach((timer, index) => {
    const endAt = timers[index + 1]?.startAt;
    if (endAt === undefined) return;
    const elapsedMinutes = (Date.parse(endAt) - Date.parse(timer.startAt)) / 60_000;
    const minutes =
      elapsedMinutes > MINUTES_PER_DAY ? 0 : Math.max(0, Math.round(elapsedMinutes) - timer.breakMinutes);
    writeRow(server, account, 'time_entries', { ...timer, endAt, minutes, running: false });
  });
}

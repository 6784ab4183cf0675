import { and, eq, isNull } from 'drizzle-orm';

import type { WriteTransaction } from '@/lib/database/local-database';
import { SYNC_TABLES, type Calculation, type Job, type RowValues } from '@/lib/database/rows';
import { stopSupersededTimers, stopTimer } from '@/lib/time/timer';

import type { JobValues } from './job-draft';

/** The tables whose rows are deleted and restored with their job. */
const CHILD_TABLES = ['time_entries', 'calculations'] as const;

/** An existing job, or the name of one to create. */
export type JobTarget = { id: string } | { name: string };

/** `baseJob` is the row as the editor loaded it, or null to create the job. */
export async function saveJob(
  transaction: WriteTransaction,
  baseJob: Job | null,
  { job, newClient }: JobValues,
): Promise<Job> {
  const clientId = newClient ? (await transaction.insert('clients', newClient)).id : job.clientId;
  if (baseJob) return updateJob(transaction, baseJob, { ...job, clientId });
  return transaction.insert('jobs', { ...job, clientId, notes: '' });
}

/** If another device deleted the job meanwhile, the edit restores it with its hours and calculations. */
export async function updateJob(
  transaction: WriteTransaction,
  baseJob: Job,
  changes: Partial<RowValues<'jobs'>>,
): Promise<Job> {
  await restoreJob(transaction, baseJob.id);
  return transaction.update('jobs', baseJob, changes);
}

/** Deletes the job with its hours and calculations, after stopping its timer. */
export async function deleteJob(transaction: WriteTransaction, jobId: string): Promise<void> {
  if ((await stopSupersededTimers(transaction))?.jobId === jobId) await stopTimer(transaction);
  for (const table of CHILD_TABLES) {
    for (const id of await listChildIds(transaction, table, jobId, null))
      await transaction.softDelete(table, id);
  }
  await transaction.softDelete('jobs', jobId);
}

/**
 * Undoes `deleteJob`, on any device: the rows that were deleted with the job share its `deletedAt`.
 * Does nothing to a job that is not deleted.
 */
export async function restoreJob(transaction: WriteTransaction, jobId: string): Promise<void> {
  const deletedAt = (await transaction.findRow('jobs', jobId))?.deletedAt;
  if (!deletedAt) return;
  await transaction.restore('jobs', jobId);
  for (const table of CHILD_TABLES) {
    for (const id of await listChildIds(transaction, table, jobId, deletedAt))
      await transaction.restore(table, id);
  }
}

export async function saveCalculationToJob(
  transaction: WriteTransaction,
  target: JobTarget,
  values: Omit<RowValues<'calculations'>, 'jobId'>,
): Promise<Calculation & { jobId: string }> {
  const { id: jobId } =
    'id' in target
      ? target
      : await transaction.insert('jobs', {
          name: target.name,
          clientId: null,
          siteAddress: null,
          status: 'active',
          notes: '',
        });
  await restoreJob(transaction, jobId);
  return { ...(await transaction.insert('calculations', { ...values, jobId })), jobId };
}

async function listChildIds(
  transaction: WriteTransaction,
  table: (typeof CHILD_TABLES)[number],
  jobId: string,
  deletedAt: string | null,
): Promise<string[]> {
  const source = SYNC_TABLES[table];
  const hasDeletedAt = deletedAt === null ? isNull(source.deletedAt) : eq(source.deletedAt, deletedAt);
  const rows = await transaction.queries
    .select({ id: source.id })
    .from(source)
    .where(and(eq(source.jobId, jobId), hasDeletedAt));
  return rows.map((row) => row.id);
}

import { and, desc, eq, inArray, isNull, or } from 'drizzle-orm';

import type { LocalDatabase } from '@/lib/database/local-database';
import { selectRows } from '@/lib/database/row-store';
import type { Conflict, SyncRow } from '@/lib/database/rows';
import { conflicts, jobs } from '@/lib/database/schema';

export interface ConflictWithRow extends Conflict {
  /** The row as it is now, to show beside `losingValues`. It may be deleted. */
  currentRow: SyncRow;
}

/**
 * The open conflicts of a job, its client, calculations and time entries, newest first. Without
 * `jobId` it lists all, including those of deleted jobs and of rows that belong to no job.
 */
export function listConflicts(database: LocalDatabase, jobId?: string): Promise<ConflictWithRow[]> {
  return database.read(async (queries) => {
    const belongsToJob =
      jobId === undefined
        ? undefined
        : or(
            eq(conflicts.jobId, jobId),
            inArray(
              conflicts.rowId,
              queries.select({ id: jobs.clientId }).from(jobs).where(eq(jobs.id, jobId)),
            ),
          );
    const openConflicts = await queries
      .select()
      .from(conflicts)
      .where(and(isNull(conflicts.deletedAt), belongsToJob))
      .orderBy(desc(conflicts.updatedAt), conflicts.id);

    const listed: ConflictWithRow[] = [];
    for (const conflict of openConflicts) {
      const [currentRow] = await selectRows(queries, conflict.table, conflict.rowId);
      // The row is absent while a later page of a pull is outstanding.
      if (currentRow) listed.push({ ...conflict, currentRow });
    }
    return listed;
  });
}

/** Saves the losing values onto the row, undeletes the row, and dismisses the conflict. */
export function restoreConflict(database: LocalDatabase, conflictId: string): Promise<void> {
  return database.write(async (transaction) => {
    const conflict = await transaction.findRow('conflicts', conflictId);
    if (!conflict || conflict.deletedAt !== null) return;
    const row = await transaction.restore(conflict.table, conflict.rowId);
    await transaction.update(conflict.table, row, conflict.losingValues);
    await transaction.softDelete('conflicts', conflictId);
  });
}

export async function dismissConflict(database: LocalDatabase, conflictId: string): Promise<void> {
  await database.write((transaction) => transaction.softDelete('conflicts', conflictId));
}

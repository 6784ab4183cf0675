import { showSuccess, showUndo } from '@/components/flash';
import { useLocalWrite } from '@/features/session/use-local-write';
import { pickFields } from '@/lib/database/field-groups';
import type { WriteTransaction } from '@/lib/database/local-database';
import { restoreJob } from '@/lib/jobs/job-mutations';
import { dismissConflict, restoreConflict, type ConflictWithRow } from '@/lib/sync/conflicts';

interface ConflictActions {
  restoreValues: () => Promise<void>;
  dismissValues: () => Promise<void>;
}

/** Puts back the values that a restore replaced, and reopens the conflict. */
async function revertRestore(transaction: WriteTransaction, conflict: ConflictWithRow): Promise<void> {
  const { table, currentRow, losingValues } = conflict;
  const restoredRow = { ...currentRow, ...losingValues };
  await transaction.update(table, restoredRow as never, pickFields(currentRow, Object.keys(losingValues)));
  await transaction.restore('conflicts', conflict.id);
}

export function useConflictActions(conflict: ConflictWithRow): ConflictActions {
  const runWrite = useLocalWrite();

  function offerUndo(message: string, undo: (transaction: WriteTransaction) => Promise<unknown>): void {
    showUndo(message, () => void runWrite((database) => database.write(undo)));
  }

  return {
    async restoreValues() {
      const { jobId } = conflict;
      const result = await runWrite(async (database) => {
        // The values would be out of reach in a job that stays deleted.
        if (jobId !== null) await database.write((transaction) => restoreJob(transaction, jobId));
        await restoreConflict(database, conflict.id);
      });
      if (!result.ok) return;
      if (conflict.reason === 'deleted') showSuccess('Restored');
      else offerUndo('Restored', (transaction) => revertRestore(transaction, conflict));
    },
    async dismissValues() {
      const result = await runWrite((database) => dismissConflict(database, conflict.id));
      if (result.ok) offerUndo('Dismissed', (transaction) => transaction.restore('conflicts', conflict.id));
    },
  };
}

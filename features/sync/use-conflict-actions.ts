import { showSuccess, showUndo } from '@/components/flash';
import { useLocalWrite } from '@/features/session/use-local-write';
import { pickFields } from '@/lib/database/field-groups';
import type { WriteTransaction } from '@/lib/database/local-database';
import { restoreJob } from '@/lib/jobs/job-mutations';
import { dismissConflicts, restoreConflict } from '@/lib/sync/conflicts';

import type { ListedConflict } from './use-conflicts';

interface ConflictActions {
  restoreValues: () => Promise<void>;
  dismissValues: () => Promise<void>;
}

async function reopenConflict(
  transaction: WriteTransaction,
  { id, draftIds }: ListedConflict,
): Promise<void> {
  for (const conflictId of [id, ...draftIds]) await transaction.restore('conflicts', conflictId);
}

/** Puts back the values that a restore replaced, and reopens the conflict. */
async function revertRestore(transaction: WriteTransaction, conflict: ListedConflict): Promise<void> {
  const { table, currentRow, losingValues } = conflict;
  const restoredRow = { ...currentRow, ...losingValues };
  await transaction.update(table, restoredRow as never, pickFields(currentRow, Object.keys(losingValues)));
  await reopenConflict(transaction, conflict);
}

export function useConflictActions(conflict: ListedConflict): ConflictActions {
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
        await dismissConflicts(database, conflict.draftIds);
      });
      if (!result.ok) return;
      if (conflict.reason === 'deleted') showSuccess('Restored');
      else offerUndo('Restored', (transaction) => revertRestore(transaction, conflict));
    },
    async dismissValues() {
      const result = await runWrite((database) =>
        dismissConflicts(database, [conflict.id, ...conflict.draftIds]),
      );
      if (result.ok) offerUndo('Dismissed', (transaction) => reopenConflict(transaction, conflict));
    },
  };
}

import { MAX_TASK_LENGTH } from '@/constants/limits';
import type { RowValues, TimeEntry } from '@/lib/database/rows';
import { createFailure, createSuccess, type Result } from '@/lib/result';
import { getLengthError } from '@/lib/text-fields';

import type { EntryDraft } from './entry-draft';
import { resolveEntryTimes, type EntryErrors } from './resolve-times';

/** `original` is the entry being edited, or null for a new one. */
export function validateEntryDraft(
  draft: EntryDraft,
  original: TimeEntry | null,
  now: Date,
): Result<RowValues<'time_entries'>, EntryErrors> {
  const { jobId } = draft;
  const task = draft.task.trim();
  const taskError = getLengthError(task, MAX_TASK_LENGTH);
  const times = resolveEntryTimes(draft, original, now);
  if (times.ok && jobId !== null && !taskError) return createSuccess({ ...times.value, jobId, task });
  return createFailure({
    ...(times.ok ? {} : times.error),
    ...(jobId === null ? { jobId: 'Choose the job that these hours are for.' } : {}),
    ...(taskError ? { task: taskError } : {}),
  });
}

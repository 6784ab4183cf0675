import type { ReactElement } from 'react';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { useEditor } from '@/components/editor/use-editor';
import { showSuccess, showUndo } from '@/components/flash';
import { IconButton } from '@/components/IconButton';
import { useGate } from '@/features/entitlement/use-gate';
import { useLogHoursAction } from '@/features/entitlement/use-gated-actions';
import { useTransaction } from '@/features/session/use-transaction';
import { useTimeFormatter } from '@/features/time/use-time-formatter';
import type { TimeEntry } from '@/lib/database/rows';
import { formatDuration } from '@/lib/time/duration';
import type { EntryDraft } from '@/lib/time/entry-draft';
import { restoreTimeEntry, updateTimeEntry } from '@/lib/time/entry-mutations';
import { validateEntryDraft } from '@/lib/time/validate-entry';

import { JobAndDateFields } from './JobAndDateFields';
import { TaskField } from './TaskField';
import { TimeFields } from './TimeFields';
import { TimerNotice } from './TimerNotice';

interface Props {
  /** The row as it was loaded, or null for a new entry. */
  baseEntry: TimeEntry | null;
  initialDraft: EntryDraft;
}

export function EntryEditor({ baseEntry, initialDraft }: Props): ReactElement {
  const runTransaction = useTransaction();
  const formatter = useTimeFormatter();
  const { requireAccess } = useGate();
  const getLogHoursAction = useLogHoursAction();
  const editor = useEditor({
    initialDraft,
    validate: (draft) => validateEntryDraft(draft, baseEntry, new Date()),
    async save(values) {
      if (baseEntry) return runTransaction((transaction) => updateTimeEntry(transaction, baseEntry, values));
      if (!requireAccess(getLogHoursAction(values.jobId))) return null;
      const result = await runTransaction((transaction) => transaction.insert('time_entries', values));
      if (result.ok)
        showSuccess(`${formatDuration(values.minutes)} added on ${formatter.formatDate(values.date)}`);
      return result;
    },
  });
  const { draft, validation } = editor;

  async function deleteEntry(id: string): Promise<void> {
    const result = await runTransaction((transaction) => transaction.softDelete('time_entries', id));
    if (!result.ok) return;
    editor.close();
    showUndo('Time entry deleted', () => runTransaction((transaction) => restoreTimeEntry(transaction, id)));
  }

  // An end that was chosen is checked at once, without waiting for Save.
  const endError = !validation.ok && draft.endTime !== null ? validation.error.endTime : undefined;
  const fieldProps = { draft, errors: { endTime: endError, ...editor.errors }, onChange: editor.updateDraft };
  const hasTotal = validation.ok && !validation.value.running;
  return (
    <EditorScreen
      title={baseEntry ? 'Edit hours' : 'Add hours'}
      saveLabel={hasTotal ? `Save ${formatDuration(validation.value.minutes)}` : 'Save'}
      editor={editor}
      headerAction={
        baseEntry && (
          <IconButton icon="trash-outline" label="Delete entry" onPress={() => deleteEntry(baseEntry.id)} />
        )
      }
    >
      {baseEntry && <TimerNotice entry={baseEntry} />}
      <JobAndDateFields {...fieldProps} />
      <TimeFields {...fieldProps} />
      <TaskField {...fieldProps} />
    </EditorScreen>
  );
}

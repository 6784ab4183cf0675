import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { RowLoader } from '@/components/RowLoader';
import { Screen } from '@/components/Screen';
import { useBaseRow } from '@/features/session/use-base-row';
import { useDefaultJob } from '@/features/time/use-default-job';
import { getCalendarDate, isCalendarDate } from '@/lib/time/calendar-date';
import { createEmptyEntryDraft, createEntryDraft } from '@/lib/time/entry-draft';
import { getTimeEntry } from '@/lib/time/entry-queries';

import { EntryEditor } from './EntryEditor';

export function NewEntryScreen(): ReactElement {
  const { jobId, date } = useLocalSearchParams<{ jobId?: string; date?: string }>();
  const defaultJobQuery = useDefaultJob();
  const defaultJob = defaultJobQuery.data;
  if (defaultJob === undefined) {
    return (
      <Screen title="Add hours" navigation="close">
        <QueryFallback query={defaultJobQuery} subject="your jobs" />
      </Screen>
    );
  }
  const initialDate = date !== undefined && isCalendarDate(date) ? date : getCalendarDate(new Date());
  return (
    <EntryEditor
      baseEntry={null}
      initialDraft={createEmptyEntryDraft(jobId ?? defaultJob?.id ?? null, initialDate)}
    />
  );
}

export function EditEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RowLoader query={useBaseRow(id, getTimeEntry)} name="Time entry">
      {(entry) => <EntryEditor key={entry.id} baseEntry={entry} initialDraft={createEntryDraft(entry)} />}
    </RowLoader>
  );
}

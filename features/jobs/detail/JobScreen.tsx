import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { LeaveGuard } from '@/components/editor/LeaveGuard';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { RowLoader } from '@/components/RowLoader';
import { Screen } from '@/components/Screen';
import { useJob } from '@/features/jobs/use-job-queries';
import type { JobWithClient } from '@/lib/jobs/job-queries';
import type { NotesAutosaver } from '@/lib/jobs/notes-autosaver';

import { DeletedJob } from './DeletedJob';
import { DeleteJobSheet } from './DeleteJobSheet';
import { JobContents } from './JobContents';
import { JobMenu } from './JobMenu';
import { useJobTotals } from './use-job-contents';
import { useNotesAutosaver } from './use-notes-autosaver';

export function JobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RowLoader query={useJob(id)} name="Job">
      {({ job, client }) => <LoadedJob key={job.id} job={job} client={client} />}
    </RowLoader>
  );
}

/** Owns the notes, so that unsaved text outlives a deletion on another device. */
function LoadedJob({ job, client }: JobWithClient): ReactElement {
  const notesAutosaver = useNotesAutosaver(job);
  const hasUnsavableNotes = useStore(
    notesAutosaver.store,
    ({ lengthError, hasFailedSave }) => lengthError !== undefined || hasFailedSave,
  );
  return (
    <>
      {job.deletedAt ? (
        <DeletedJob job={job} />
      ) : (
        <JobDetail job={job} client={client} notesAutosaver={notesAutosaver} />
      )}
      <LeaveGuard isEnabled={hasUnsavableNotes} />
    </>
  );
}

interface JobDetailProps extends JobWithClient {
  notesAutosaver: NotesAutosaver;
}

function JobDetail({ job, client, notesAutosaver }: JobDetailProps): ReactElement {
  const totals = useJobTotals(job.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);

  function openMenu(): void {
    Keyboard.dismiss();
    setOpenSheet('menu');
  }

  return (
    <Screen
      title={job.name}
      headerAction={<IconButton icon="ellipsis-horizontal" label="Job options" onPress={openMenu} />}
    >
      {totals.data ? (
        <JobContents
          job={job}
          client={client}
          minutes={totals.data.minutes}
          notesAutosaver={notesAutosaver}
        />
      ) : (
        <QueryFallback query={totals} subject="the job" />
      )}
      {openSheet === 'menu' && (
        <JobMenu job={job} onDelete={() => setOpenSheet('delete')} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'delete' && totals.data && (
        <DeleteJobSheet
          job={job}
          totals={totals.data}
          flushNotes={notesAutosaver.flush}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

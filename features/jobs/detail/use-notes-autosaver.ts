import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useTransaction } from '@/features/session/use-transaction';
import type { Job } from '@/lib/database/rows';
import { updateJob } from '@/lib/jobs/job-mutations';
import { createNotesAutosaver, type NotesAutosaver } from '@/lib/jobs/notes-autosaver';

/** Also flushes when the screen is left or covered, and when the app leaves the foreground. */
export function useNotesAutosaver(job: Job): NotesAutosaver {
  const runTransaction = useTransaction();
  const [autosaver] = useState(() =>
    createNotesAutosaver(job.notes, async (baseText, notes) => {
      const result = await runTransaction((transaction) =>
        updateJob(transaction, { ...job, notes: baseText }, { notes }),
      );
      return result.ok;
    }),
  );

  useEffect(() => autosaver.receiveStoredText(job.notes), [autosaver, job.notes]);
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', autosaver.flush);
      return () => {
        subscription.remove();
        void autosaver.flush();
      };
    }, [autosaver]),
  );
  return autosaver;
}

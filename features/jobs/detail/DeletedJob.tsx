import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useTransaction } from '@/features/session/use-transaction';
import type { Job } from '@/lib/database/rows';
import { restoreJob } from '@/lib/jobs/job-mutations';

export function DeletedJob({ job }: { job: Job }): ReactElement {
  const runTransaction = useTransaction();
  return (
    <Screen title={job.name}>
      <ScreenScrollView>
        <EmptyState
          icon="trash-outline"
          title="This job was deleted"
          hint="Restoring it brings back its notes, hours and calculations."
          action={{
            label: 'Restore job',
            icon: 'arrow-undo-outline',
            onPress: () => runTransaction((transaction) => restoreJob(transaction, job.id)),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

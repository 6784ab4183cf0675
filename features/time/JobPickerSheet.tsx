import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';
import { useGate } from '@/features/entitlement/use-gate';
import { useLogHoursAction } from '@/features/entitlement/use-gated-actions';
import { JobOptions } from '@/features/jobs/JobOptions';

interface Props {
  title: string;
  selectedJobId: string | null | undefined;
  onSelect: (jobId: string) => void;
  onClose: () => void;
}

/** Chooses a job to log hours on. A locked job opens the Paywall. */
export function JobPickerSheet({ title, selectedJobId, onSelect, onClose }: Props): ReactElement {
  const { isAllowed, requireAccess } = useGate();
  const getLogHoursAction = useLogHoursAction();
  return (
    <Sheet title={title} onClose={onClose}>
      <JobOptions
        selectedJobId={selectedJobId}
        isJobLocked={(jobId) => !isAllowed(getLogHoursAction(jobId))}
        onSelect={({ id }) => {
          if (id === selectedJobId) return onClose();
          if (!requireAccess(getLogHoursAction(id))) return;
          onClose();
          onSelect(id);
        }}
      />
    </Sheet>
  );
}

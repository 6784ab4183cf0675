import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SelectField } from '@/components/SelectField';
import { useJob } from '@/features/jobs/use-job-queries';
import { JobPickerSheet } from '@/features/time/JobPickerSheet';

import { DateTimeField } from './DateTimeField';
import type { EntryFieldProps } from './entry-field-props';

export function JobAndDateFields({ draft, errors, onChange }: EntryFieldProps): ReactElement {
  const { data, isPending } = useJob(draft.jobId);
  const job = data?.job;
  const [isChoosingJob, setIsChoosingJob] = useState(false);
  return (
    <Card>
      <SelectField
        label="Job"
        value={job?.name}
        placeholder={isPending ? 'Loading…' : 'Choose'}
        error={errors.jobId}
        onPress={() => setIsChoosingJob(true)}
      />
      {job?.deletedAt && (
        <Notice
          tone="warning"
          message="This job was deleted. Choose another, or restore it from the Time tab."
        />
      )}
      <DateTimeField
        mode="date"
        label="Date"
        value={draft.date}
        defaultValue={draft.date}
        onChange={(date) => onChange({ date })}
      />
      {isChoosingJob && (
        <JobPickerSheet
          title="Choose a job"
          selectedJobId={draft.jobId}
          onSelect={(jobId) => onChange({ jobId })}
          onClose={() => setIsChoosingJob(false)}
        />
      )}
    </Card>
  );
}

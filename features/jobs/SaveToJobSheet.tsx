import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/editor/FormSheet';
import { Field } from '@/components/Field';
import { showSuccess } from '@/components/flash';
import { playSuccessHaptic } from '@/components/haptics';
import { QueryFallback } from '@/components/QueryFallback';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useGate } from '@/features/entitlement/use-gate';
import { useTransaction } from '@/features/session/use-transaction';
import type { RowValues } from '@/lib/database/rows';
import { calculationTitleSchema, jobNameSchema } from '@/lib/jobs/job-draft';
import { saveCalculationToJob } from '@/lib/jobs/job-mutations';
import type { JobReference } from '@/lib/jobs/job-queries';

import { openJob } from './job-routes';
import { JobOptions } from './JobOptions';
import { useLatestJobQuery } from './use-job-queries';

const DESTINATIONS = [
  { value: 'existing', label: 'Existing job' },
  { value: 'new', label: 'New job' },
] as const;

interface Props {
  calculation: Pick<RowValues<'calculations'>, 'kind' | 'inputs' | 'results' | 'unitsAtSave'>;
  defaultTitle: string;
  onClose: () => void;
}

/** Names a calculation and saves it to a job. The job that was last worked on is preselected. */
export function SaveToJobSheet({ calculation, defaultTitle, onClose }: Props): ReactElement | null {
  const runTransaction = useTransaction();
  const { requireAccess } = useGate();
  const latestJobQuery = useLatestJobQuery('current');
  const latestJob = latestJobQuery.data;
  const [title, setTitle] = useState(defaultTitle);
  const [destination, setDestination] = useState<'existing' | 'new'>('existing');
  const [chosenJob, setChosenJob] = useState<JobReference | null>(null);
  const [newJobName, setNewJobName] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  if (latestJobQuery.isPending) return null;
  if (latestJob === undefined) {
    return (
      <Sheet title="Save to job" onClose={onClose}>
        <QueryFallback query={latestJobQuery} subject="your jobs" />
      </Sheet>
    );
  }

  const existingJob = destination === 'existing' ? (chosenJob ?? latestJob) : null;
  const parsedTitle = calculationTitleSchema.safeParse(title);
  const parsedJobName = jobNameSchema.safeParse(newJobName);

  async function save(): Promise<void> {
    setWasSubmitted(true);
    const target = existingJob ?? (parsedJobName.success ? { name: parsedJobName.data } : null);
    if (!parsedTitle.success || !target || !requireAccess({ type: 'saveCalculation' })) return;
    const values = { ...calculation, title: parsedTitle.data };
    const result = await runTransaction((transaction) => saveCalculationToJob(transaction, target, values));
    if (!result.ok) return;
    playSuccessHaptic();
    showSuccess(`Saved to ${target.name}`, { label: 'Open job', onPress: () => openJob(result.value.jobId) });
    onClose();
  }

  return (
    <FormSheet
      title="Save to job"
      hasUnsavedText={title !== defaultTitle || newJobName !== ''}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        label="Calculation name"
        value={title}
        onChangeText={setTitle}
        selectTextOnFocus
        error={wasSubmitted ? parsedTitle.error?.issues[0]?.message : undefined}
      />
      {latestJob && (
        <Field label="Save to">
          <SegmentedControl
            label="Save to"
            options={DESTINATIONS}
            value={destination}
            onChange={setDestination}
          />
        </Field>
      )}
      {existingJob ? (
        <JobOptions selectedJobId={existingJob.id} onSelect={setChosenJob} />
      ) : (
        <TextField
          label="Job name"
          placeholder="Name the new job"
          value={newJobName}
          onChangeText={setNewJobName}
          error={wasSubmitted ? parsedJobName.error?.issues[0]?.message : undefined}
        />
      )}
    </FormSheet>
  );
}

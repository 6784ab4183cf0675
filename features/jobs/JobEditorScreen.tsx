import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { useEditor } from '@/components/editor/use-editor';
import { Field } from '@/components/Field';
import { RowLoader } from '@/components/RowLoader';
import { TextField } from '@/components/TextField';
import { JobClientFields } from '@/features/clients/JobClientFields';
import { useGate } from '@/features/entitlement/use-gate';
import { useCreateJobAction } from '@/features/entitlement/use-gated-actions';
import { useBaseRow } from '@/features/session/use-base-row';
import { useTransaction } from '@/features/session/use-transaction';
import type { Job } from '@/lib/database/rows';
import { createJobDraft, validateJobDraft, type JobDraft } from '@/lib/jobs/job-draft';
import { saveJob } from '@/lib/jobs/job-mutations';
import { getJobWithClient } from '@/lib/jobs/job-queries';

import { STATUS_OPTIONS } from './job-status';

export function NewJobScreen(): ReactElement {
  const { clientId = null } = useLocalSearchParams<{ clientId?: string }>();
  return <JobEditor baseJob={null} initialDraft={{ ...createJobDraft(null), clientId }} />;
}

export function EditJobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RowLoader query={useBaseRow(id, getJobWithClient)} name="Job">
      {({ job }) => <JobEditor key={job.id} baseJob={job} initialDraft={createJobDraft(job)} />}
    </RowLoader>
  );
}

function openNewJob({ id }: Job): void {
  router.replace({ pathname: '/jobs/[id]', params: { id } });
}

function JobEditor({ baseJob, initialDraft }: { baseJob: Job | null; initialDraft: JobDraft }): ReactElement {
  const runTransaction = useTransaction();
  const { requireAccess } = useGate();
  const createJobAction = useCreateJobAction();
  const editor = useEditor({
    initialDraft,
    validate: validateJobDraft,
    async save(values) {
      if (!baseJob && !requireAccess(createJobAction)) return null;
      return runTransaction((transaction) => saveJob(transaction, baseJob, values));
    },
    onSaved: baseJob ? undefined : openNewJob,
  });
  const { draft, errors, updateDraft } = editor;
  const statusOptions = STATUS_OPTIONS.filter(({ value }) => baseJob !== null || value !== 'archived');

  return (
    <EditorScreen title={baseJob ? 'Edit job' : 'New job'} saveLabel="Save job" editor={editor}>
      <Card>
        <TextField
          label="Job name"
          placeholder="e.g. Back deck"
          autoFocus={!baseJob}
          value={draft.name}
          onChangeText={(name) => updateDraft({ name })}
          error={errors.name}
        />
        <TextField
          label="Site address"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
          value={draft.siteAddress}
          onChangeText={(siteAddress) => updateDraft({ siteAddress })}
          error={errors.siteAddress}
        />
        <Field label="Status">
          <ChipRow>
            {statusOptions.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === draft.status}
                onPress={() => updateDraft({ status: value })}
              />
            ))}
          </ChipRow>
        </Field>
      </Card>
      <JobClientFields draft={draft} errors={errors.newClient ?? {}} onChange={updateDraft} />
    </EditorScreen>
  );
}

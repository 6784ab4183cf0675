import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { showUndo } from '@/components/flash';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigate-back';
import { QueryFallback } from '@/components/QueryFallback';
import { RowLoader } from '@/components/RowLoader';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { SectionedList } from '@/components/SectionedList';
import { JobRow } from '@/features/jobs/JobRow';
import { useJobs } from '@/features/jobs/use-job-queries';
import { useNewJobButton } from '@/features/jobs/use-new-job-button';
import { useTransaction } from '@/features/session/use-transaction';
import type { Client } from '@/lib/database/rows';

import { ContactCard } from './ContactCard';
import { useClient } from './use-client-queries';

export function ClientScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RowLoader query={useClient(id)} name="Client">
      {(client) => <ClientDetail key={client.id} client={client} />}
    </RowLoader>
  );
}

function ClientDetail({ client }: { client: Client }): ReactElement {
  const { id, name, phone, email } = client;
  const runTransaction = useTransaction();
  const newJobButton = useNewJobButton(id);
  const jobs = useJobs({ status: 'all', clientId: id });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function openEditor(): void {
    router.navigate({ pathname: '/clients/[id]/edit', params: { id } });
  }

  // Jobs keep their `clientId`, so restoring the client links them again.
  async function deleteClient(): Promise<void> {
    setIsConfirmingDelete(false);
    navigateBack();
    const result = await runTransaction((transaction) => transaction.softDelete('clients', id));
    if (result.ok)
      showUndo('Client deleted', () => runTransaction((transaction) => transaction.restore('clients', id)));
  }

  const details = [phone, email].filter(Boolean).join('\n') || 'Tap to add a phone number or an email.';
  const jobRows = jobs.rows?.map((job) => <JobRow key={job.id} job={job} showsClient={false} />);
  const emptyRow = (
    <EmptyState
      key="empty"
      isCompact
      icon="briefcase-outline"
      title="No jobs for this client"
      hint="Add one with New job."
    />
  );
  return (
    <Screen
      title="Client"
      headerAction={
        <>
          <IconButton icon="create-outline" label="Edit client" onPress={openEditor} />
          <IconButton
            icon="trash-outline"
            label="Delete client"
            onPress={() => setIsConfirmingDelete(true)}
          />
        </>
      }
      footer={<Button {...newJobButton} style={SCREEN_STYLES.fill} />}
    >
      {jobRows ? (
        <SectionedList
          header={<ContactCard title={name} details={details} client={client} onPress={openEditor} />}
          sections={[{ key: 'jobs', title: 'Jobs', rows: jobRows.length > 0 ? jobRows : [emptyRow] }]}
          onEndReached={jobs.loadNextPage}
        />
      ) : (
        <QueryFallback query={jobs} subject="the client" />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          message="Their jobs and hours are kept."
          confirmLabel="Delete client"
          onConfirm={deleteClient}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

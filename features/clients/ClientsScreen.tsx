import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ListToolbar } from '@/components/ListToolbar';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { SectionedList } from '@/components/SectionedList';
import { useGate } from '@/features/entitlement/use-gate';
import { useCreateClientAction } from '@/features/entitlement/use-gated-actions';
import { openClient } from '@/features/jobs/job-routes';
import { LATEST_JOB_COUNT, type ClientListItem } from '@/lib/clients/client-queries';

import { useClientCount, useClients } from './use-client-queries';

function describeJobs({ jobCount, latestJobNames }: ClientListItem): string {
  if (latestJobNames === null) return 'No jobs';
  return jobCount > LATEST_JOB_COUNT
    ? `${latestJobNames} and ${jobCount - LATEST_JOB_COUNT} more`
    : latestJobNames;
}

export function ClientsScreen(): ReactElement {
  const { isAllowed, requireAccess } = useGate();
  const createClientAction = useCreateClientAction();
  const clientCount = useClientCount();
  const newClientButton = {
    label: 'New client',
    icon: 'add',
    isLocked: !isAllowed(createClientAction),
    onPress() {
      if (requireAccess(createClientAction)) router.navigate('/clients/new');
    },
  } as const;
  return (
    <Screen
      title="Clients"
      footer={clientCount ? <Button {...newClientButton} style={SCREEN_STYLES.fill} /> : null}
    >
      {clientCount === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon="people-outline"
            title="No clients yet"
            hint="Add a client once, then call or email them from any job."
            action={newClientButton}
          />
        </ScreenScrollView>
      ) : (
        <ClientList />
      )}
    </Screen>
  );
}

function ClientList(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const clients = useClients(searchText);
  if (!clients.rows) return <QueryFallback query={clients} subject="your clients" />;

  const rows = clients.rows.map((client) => (
    <ListRow
      key={client.id}
      title={client.name}
      subtitle={describeJobs(client)}
      icon="person-outline"
      onPress={() => openClient(client.id)}
    />
  ));
  return (
    <>
      <ListToolbar>
        <SearchField placeholder="Search clients" value={searchText} onChangeText={setSearchText} />
      </ListToolbar>
      <SectionedList
        key={searchText}
        sections={[{ key: 'clients', rows }]}
        emptyState={
          <EmptyState
            icon="search-outline"
            title="No matching clients"
            hint="Check the spelling, or try fewer letters."
          />
        }
        onEndReached={clients.loadNextPage}
      />
    </>
  );
}

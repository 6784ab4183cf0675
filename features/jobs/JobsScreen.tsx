import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListToolbar } from '@/components/ListToolbar';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { SectionedList } from '@/components/SectionedList';
import type { StatusFilter } from '@/lib/jobs/job-queries';

import { JobRow } from './JobRow';
import { StatusFilterChips } from './StatusFilterChips';
import { useJobCount, useJobs } from './use-job-queries';
import { useNewJobButton } from './use-new-job-button';

export function JobsScreen(): ReactElement {
  const jobCount = useJobCount();
  const newJobButton = useNewJobButton();
  return (
    <Screen
      title="Jobs"
      navigation="none"
      hasBottomInset={false}
      headerAction={
        <Button
          label="Clients"
          icon="people-outline"
          variant="tinted"
          onPress={() => router.navigate('/clients')}
          style={SCREEN_STYLES.headerButton}
        />
      }
      footer={jobCount ? <Button {...newJobButton} style={SCREEN_STYLES.fill} /> : null}
    >
      {jobCount === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon="briefcase-outline"
            title="No jobs yet"
            hint="A job keeps a client’s details, your hours, notes and calculations together."
            action={newJobButton}
          />
        </ScreenScrollView>
      ) : (
        <JobList />
      )}
    </Screen>
  );
}

function JobList(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<StatusFilter>('current');
  const jobs = useJobs({ status, searchText });
  if (!jobs.rows) return <QueryFallback query={jobs} subject="your jobs" />;

  const rows = jobs.rows.map((job) => <JobRow key={job.id} job={job} />);
  const emptyState =
    searchText.trim() === '' ? (
      <EmptyState
        icon="file-tray-outline"
        title={`No ${status} jobs`}
        hint="Choose another status above, or add a new job."
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title="No matching jobs"
        hint="Check the spelling, or try fewer words."
        action={{
          label: 'Clear search and filter',
          onPress() {
            setSearchText('');
            setStatus('current');
          },
        }}
      />
    );
  return (
    <>
      <ListToolbar>
        <SearchField placeholder="Search jobs" value={searchText} onChangeText={setSearchText} />
        <StatusFilterChips status={status} onChange={setStatus} />
      </ListToolbar>
      <SectionedList
        // A new filter starts at the top of its list.
        key={`${status}:${searchText}`}
        sections={[{ key: 'jobs', rows }]}
        emptyState={emptyState}
        onEndReached={jobs.loadNextPage}
      />
    </>
  );
}

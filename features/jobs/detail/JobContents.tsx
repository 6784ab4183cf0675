import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProBadge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionedList, type ListItem } from '@/components/SectionedList';
import { SPACING } from '@/constants/theme';
import { useGate } from '@/features/entitlement/use-gate';
import { useLogHoursAction } from '@/features/entitlement/use-gated-actions';
import { JobConflicts } from '@/features/sync/JobConflicts';
import { EntryRow } from '@/features/time/EntryRow';
import type { Calculation } from '@/lib/database/rows';
import type { JobWithClient } from '@/lib/jobs/job-queries';
import type { NotesAutosaver } from '@/lib/jobs/notes-autosaver';

import { CalculationMenu } from './CalculationMenu';
import { CalculationRow } from './CalculationRow';
import { JobClientCard } from './JobClientCard';
import { JobNotes } from './JobNotes';
import { JobTimeCard } from './JobTimeCard';
import { RenameCalculationSheet } from './RenameCalculationSheet';
import { useJobCalculations, useJobEntries } from './use-job-contents';

interface Props extends JobWithClient {
  minutes: number;
  notesAutosaver: NotesAutosaver;
}

/** The scrolling body of a job's screen. */
export function JobContents({ job, client, minutes, notesAutosaver }: Props): ReactElement {
  const { isAllowed, requireAccess } = useGate();
  const logHoursAction = useLogHoursAction()(job.id);
  const calculations = useJobCalculations(job.id);
  const entries = useJobEntries(job.id);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const summaryHeightRef = useRef(0);
  const [menuTarget, setMenuTarget] = useState<Calculation | null>(null);
  const [renameTarget, setRenameTarget] = useState<Calculation | null>(null);
  if (!calculations.rows) return <QueryFallback query={calculations} subject="the job" />;
  if (!entries.rows) return <QueryFallback query={entries} subject="the job" />;

  function addHours(): void {
    if (requireAccess(logHoursAction))
      router.navigate({ pathname: '/time-entries/new', params: { jobId: job.id } });
  }

  function scrollToNotes(): void {
    listRef.current?.scrollToOffset({ offset: summaryHeightRef.current + SPACING.md, animated: true });
  }

  const calculationRows = calculations.rows.map((calculation) => (
    <CalculationRow
      key={calculation.id}
      calculation={calculation}
      onOpenMenu={() => setMenuTarget(calculation)}
    />
  ));
  if (calculations.hasNextPage) {
    calculationRows.push(
      <ListRow
        key="more"
        title="Show older"
        icon="chevron-down"
        trailing={null}
        onPress={calculations.loadNextPage}
      />,
    );
  }
  if (calculationRows.length === 0) {
    calculationRows.push(
      <ListRow
        key="empty"
        title="None saved yet"
        subtitle="Tap Save to job in any tool."
        icon="calculator-outline"
        onPress={() => router.dismissTo('/')}
      />,
    );
  }
  const entryRows = [
    <ListRow
      key="add"
      title="Add hours"
      icon="add-circle"
      tone="accent"
      trailing={isAllowed(logHoursAction) ? null : <ProBadge />}
      onPress={addHours}
    />,
    ...entries.rows.map((entry) => <EntryRow key={entry.id} entry={entry} />),
  ];

  const header = (
    <View style={styles.stack}>
      <View
        style={styles.stack}
        onLayout={(event) => (summaryHeightRef.current = event.nativeEvent.layout.height)}
      >
        <JobConflicts jobId={job.id} />
        <JobClientCard job={job} client={client} />
        <JobTimeCard jobId={job.id} minutes={minutes} />
      </View>
      <JobNotes autosaver={notesAutosaver} onFocus={scrollToNotes} />
    </View>
  );
  return (
    <>
      <SectionedList
        ref={listRef}
        header={header}
        sections={[
          { key: 'calculations', title: 'Saved calculations', rows: calculationRows },
          { key: 'entries', title: 'Time entries', rows: entryRows },
        ]}
        onEndReached={entries.loadNextPage}
      />
      {menuTarget && (
        <CalculationMenu
          calculation={menuTarget}
          onRename={() => setRenameTarget(menuTarget)}
          onClose={() => setMenuTarget(null)}
        />
      )}
      {renameTarget && (
        <RenameCalculationSheet calculation={renameTarget} onClose={() => setRenameTarget(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.md } });

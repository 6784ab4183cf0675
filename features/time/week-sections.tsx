import { EmptyState } from '@/components/EmptyState';
import type { ListSection } from '@/components/SectionedList';
import { Text } from '@/components/Text';
import { formatDuration } from '@/lib/time/duration';
import type { EntryWithJob } from '@/lib/time/entry-queries';
import type { TimeFormatter } from '@/lib/time/time-formatter';
import type { WeekSummary } from '@/lib/time/week-summary';

import { EntryRow } from './EntryRow';
import { JobTotalRow, UNSYNCED_JOB_NAME } from './JobTotalRow';

function createEntryRows(entries: EntryWithJob[], showsDate: boolean): ListSection['rows'] {
  return entries.map((entry) => (
    <EntryRow
      key={entry.id}
      entry={entry}
      jobName={entry.jobName ?? UNSYNCED_JOB_NAME}
      showsDate={showsDate}
    />
  ));
}

/** The Time tab's list: timers of any week that need an end, the totals by job, then each day, newest first. */
export function createWeekSections(
  week: WeekSummary,
  uncountedEntries: EntryWithJob[],
  formatter: TimeFormatter,
): ListSection[] {
  const daySections = week.days.map((day) => ({
    key: day.date,
    title: formatter.formatDate(day.date),
    action: (
      <Text variant="control" tone="muted">
        {formatDuration(day.minutes)}
      </Text>
    ),
    rows: createEntryRows(day.entries, false),
  }));
  const jobRows = week.jobs.map((job) => <JobTotalRow key={job.jobId} job={job} />);
  const emptyRow = (
    <EmptyState
      key="empty"
      isCompact
      icon="time-outline"
      title="No hours on these days"
      hint="Start the timer, or add hours you’ve already worked."
    />
  );
  const sections: ListSection[] = [
    { key: 'uncounted', title: 'Not counted yet', rows: createEntryRows(uncountedEntries, true) },
    { key: 'jobs', title: 'By job', rows: jobRows.length > 0 ? jobRows : [emptyRow] },
    ...daySections.reverse(),
  ];
  return sections.filter((section) => section.rows.length > 0);
}

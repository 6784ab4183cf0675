import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useServices } from '@/features/services/services-context';
import { useLocalQuery } from '@/features/session/use-local-query';
import { UNSYNCED_JOB_NAME } from '@/features/time/JobTotalRow';
import type { JobWithClient } from '@/lib/jobs/job-queries';
import { listDetails } from '@/lib/sharing/document';
import { createDocumentFormatter } from '@/lib/sharing/document-formatter';
import { listAllJobEntries } from '@/lib/sharing/job-rows';
import type { TimesheetFormat } from '@/lib/sharing/timesheet-document';
import { getCalendarDate, getWeekStart, isCalendarDate } from '@/lib/time/calendar-date';
import { listWeekEntries } from '@/lib/time/entry-queries';

import { LiveJobLoader } from './LiveJobLoader';
import { ProScreenGate } from './ProScreenGate';
import { TimesheetView } from './TimesheetView';

/** Shows the job `jobId`, or else the week from `weekStart`, or else the current week. */
export function ShareTimesheetScreen(): ReactElement {
  const { jobId, weekStart = '' } = useLocalSearchParams<{ jobId?: string; weekStart?: string }>();
  const { getDateTimeSettings } = useServices();
  const format = useMemo((): TimesheetFormat => {
    const settings = getDateTimeSettings();
    return { formatter: createDocumentFormatter(settings), weekStartsOn: settings.weekStartsOn };
  }, [getDateTimeSettings]);
  const currentWeekStart = getWeekStart(getCalendarDate(new Date()), format.weekStartsOn);
  return (
    <ProScreenGate screenTitle="Timesheet" actionType="share">
      {jobId === undefined ? (
        <WeekTimesheet weekStart={isCalendarDate(weekStart) ? weekStart : currentWeekStart} format={format} />
      ) : (
        <LiveJobLoader jobId={jobId}>{(row) => <JobTimesheet {...row} format={format} />}</LiveJobLoader>
      )}
    </ProScreenGate>
  );
}

function WeekTimesheet({ weekStart, format }: { weekStart: string; format: TimesheetFormat }): ReactElement {
  const query = useLocalQuery({
    key: ['week-timesheet', weekStart],
    tables: ['time_entries', 'jobs'],
    query: (database) => database.read((queries) => listWeekEntries(queries, weekStart)),
  });
  const entries = query.data
    ?.map((entry) => ({ ...entry, jobName: entry.jobName ?? UNSYNCED_JOB_NAME }))
    .reverse();
  const title = format.formatter.formatWeek(weekStart);
  return (
    <TimesheetView
      query={query}
      format={format}
      timesheet={entries && { scope: 'week', title, details: [], entries }}
    />
  );
}

function JobTimesheet({ job, client, format }: JobWithClient & { format: TimesheetFormat }): ReactElement {
  const query = useLocalQuery({
    key: ['job-timesheet', job.id],
    tables: ['time_entries'],
    query: (database) => database.read((queries) => listAllJobEntries(queries, job.id)),
  });
  const entries = query.data?.map((entry) => ({ ...entry, jobName: job.name }));
  const details = listDetails({ Client: client?.name, Site: job.siteAddress });
  return (
    <TimesheetView
      query={query}
      format={format}
      timesheet={entries && { scope: 'job', title: job.name, details, entries }}
    />
  );
}

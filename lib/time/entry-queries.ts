import { and, between, count, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';

import type { Queries } from '@/lib/database/local-database';
import { PAGE_SIZE } from '@/lib/database/page';
import type { TimeEntry } from '@/lib/database/rows';
import { jobs, timeEntries } from '@/lib/database/schema';

import { getWeekEnd } from './calendar-date';
import { IS_RUNNING } from './timer';
import { needsEndTime } from './worked-time';

export interface EntryWithJob extends TimeEntry {
  /** Null while the job's row has not been pulled yet. */
  jobName: string | null;
  /** Set if another device deleted the job without having seen this entry. */
  jobDeletedAt: string | null;
}

export interface JobTimeTotal {
  minutes: number;
  entryCount: number;
}

const RECENT_ENTRY_COUNT = 100;
const IS_LIVE = isNull(timeEntries.deletedAt);

/** An entry without a start sorts last within its date. */
const START_SORT_KEY = sql`coalesce(${timeEntries.startAt}, '')`;
const NEWEST_FIRST = [desc(timeEntries.date), desc(START_SORT_KEY), desc(timeEntries.id)];

/** Also finds a deleted entry. */
export async function getTimeEntry(queries: Queries, id: string): Promise<TimeEntry | null> {
  const [entry] = await queries.select().from(timeEntries).where(eq(timeEntries.id, id));
  return entry ?? null;
}

export async function hasAnyEntry(queries: Queries): Promise<boolean> {
  const rows = await queries.select({ id: timeEntries.id }).from(timeEntries).where(IS_LIVE).limit(1);
  return rows.length > 0;
}

export async function getRunningTimer(queries: Queries): Promise<EntryWithJob | null> {
  const [timer] = await listEntriesWithJobs(queries, IS_RUNNING, [
    desc(timeEntries.startAt),
    desc(timeEntries.id),
  ]);
  return timer ?? null;
}

/** The seven days from `weekStart`, newest first, including the entries of deleted jobs. */
export function listWeekEntries(queries: Queries, weekStart: string): Promise<EntryWithJob[]> {
  const isInWeek = between(timeEntries.date, weekStart, getWeekEnd(weekStart));
  return listEntriesWithJobs(queries, and(IS_LIVE, isInWeek), NEWEST_FIRST);
}

/** Covers every week. */
export async function listEntriesNeedingEndTime(queries: Queries): Promise<EntryWithJob[]> {
  // The literal lets SQLite use the partial index `time_entries_without_minutes`.
  const hasNoMinutes = sql`${timeEntries.minutes} = 0`;
  return (await listEntriesWithJobs(queries, and(IS_LIVE, hasNoMinutes), NEWEST_FIRST)).filter(needsEndTime);
}

/** One page, newest first. */
export async function listJobEntries(
  queries: Queries,
  jobId: string,
  lastRow: TimeEntry | null,
): Promise<TimeEntry[]> {
  const isAfterLastRow = lastRow
    ? sql`${timeEntries.date} <= ${lastRow.date} and (${timeEntries.date}, ${START_SORT_KEY}, ${timeEntries.id})
        < (${lastRow.date}, ${lastRow.startAt ?? ''}, ${lastRow.id})`
    : undefined;
  return queries
    .select()
    .from(timeEntries)
    .where(and(IS_LIVE, eq(timeEntries.jobId, jobId), isAfterLastRow))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE);
}

export async function getJobTimeTotal(queries: Queries, jobId: string): Promise<JobTimeTotal> {
  const [total] = await queries
    .select({ minutes: sql<number>`total(${timeEntries.minutes})`, entryCount: count() })
    .from(timeEntries)
    .where(and(IS_LIVE, eq(timeEntries.jobId, jobId)));
  return total ?? { minutes: 0, entryCount: 0 };
}

/** Tasks of the latest entries, those of `jobId` first. They may repeat. */
export async function listRecentTasks(queries: Queries, jobId: string | null): Promise<string[]> {
  async function listTasks(condition?: SQL): Promise<string[]> {
    const rows = await queries
      .select({ task: timeEntries.task })
      .from(timeEntries)
      .where(and(IS_LIVE, condition))
      .orderBy(desc(timeEntries.date), desc(timeEntries.startAt))
      .limit(RECENT_ENTRY_COUNT);
    return rows.map((row) => row.task).filter(Boolean);
  }
  const jobTasks = jobId === null ? [] : await listTasks(eq(timeEntries.jobId, jobId));
  return [...jobTasks, ...(await listTasks())];
}

async function listEntriesWithJobs(
  queries: Queries,
  condition: SQL | undefined,
  order: SQL[],
): Promise<EntryWithJob[]> {
  return queries
    .select({ ...getTableColumns(timeEntries), jobName: jobs.name, jobDeletedAt: jobs.deletedAt })
    .from(timeEntries)
    .leftJoin(jobs, eq(jobs.id, timeEntries.jobId))
    .where(condition)
    .orderBy(...order);
}

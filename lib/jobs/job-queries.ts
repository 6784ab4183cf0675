import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { Queries } from '@/lib/database/local-database';
import { matchEveryWord } from '@/lib/database/match-every-word';
import { PAGE_SIZE } from '@/lib/database/page';
import type { Client, Job, JobStatus } from '@/lib/database/rows';
import { clients, jobs, timeEntries } from '@/lib/database/schema';

/** `current` is every status but archived. */
export type StatusFilter = JobStatus | 'current' | 'all';

export interface JobFilter {
  status: StatusFilter;
  /** Each word must occur in the job's name, its address or its client's name. */
  searchText?: string;
  clientId?: string;
}

export type JobReference = Pick<Job, 'id' | 'name'>;

export interface JobListItem extends Pick<Job, 'id' | 'name' | 'siteAddress' | 'status' | 'updatedAt'> {
  clientName: string | null;
  minutes: number;
}

export interface JobWithClient {
  job: Job;
  /** Null also if the client is deleted. */
  client: Client | null;
}

const IS_LIVE = isNull(jobs.deletedAt);
const IS_JOB_CLIENT = and(eq(clients.id, jobs.clientId), isNull(clients.deletedAt));

const JOB_MINUTES = sql<number>`(select total(${timeEntries.minutes}) from ${timeEntries}
  where ${timeEntries.jobId} = ${jobs.id} and ${timeEntries.deletedAt} is null)`;

/** One page, most recently updated first. */
export async function listJobs(
  queries: Queries,
  filter: JobFilter,
  lastRow: JobListItem | null,
): Promise<JobListItem[]> {
  return queries
    .select({
      id: jobs.id,
      name: jobs.name,
      siteAddress: jobs.siteAddress,
      status: jobs.status,
      updatedAt: jobs.updatedAt,
      clientName: clients.name,
      minutes: JOB_MINUTES,
    })
    .from(jobs)
    .leftJoin(clients, IS_JOB_CLIENT)
    .where(
      and(
        IS_LIVE,
        matchStatus(filter.status),
        matchEveryWord(filter.searchText ?? '', matchJobOrClient),
        filter.clientId === undefined ? undefined : eq(jobs.clientId, filter.clientId),
        lastRow ? sql`(${jobs.updatedAt}, ${jobs.id}) < (${lastRow.updatedAt}, ${lastRow.id})` : undefined,
      ),
    )
    .orderBy(desc(jobs.updatedAt), desc(jobs.id))
    .limit(PAGE_SIZE);
}

/** Also finds a deleted job, so that its screen can offer to restore it. */
export async function getJobWithClient(queries: Queries, id: string): Promise<JobWithClient | null> {
  const [row] = await queries
    .select({ job: jobs, client: clients })
    .from(jobs)
    .leftJoin(clients, IS_JOB_CLIENT)
    .where(eq(jobs.id, id));
  return row ?? null;
}

/** Archived jobs count, and deleted ones do not. */
export async function countJobs(queries: Queries): Promise<number> {
  return queries.$count(jobs, IS_LIVE);
}

/**
 * The job with the latest time entry, or else the most recently updated one. With `status` `all`, it is
 * the one job on which a free user logs hours.
 */
export async function getLatestJob(queries: Queries, status: StatusFilter): Promise<JobReference | null> {
  const isCandidate = and(IS_LIVE, matchStatus(status));
  // A cross join makes SQLite walk the entries by date and stop at the first match.
  const [workedJob] = await queries
    .select({ id: jobs.id, name: jobs.name })
    .from(timeEntries)
    .crossJoin(jobs)
    .where(and(isNull(timeEntries.deletedAt), eq(jobs.id, timeEntries.jobId), isCandidate))
    .orderBy(desc(timeEntries.date), desc(timeEntries.startAt))
    .limit(1);
  if (workedJob) return workedJob;
  const [updatedJob] = await queries
    .select({ id: jobs.id, name: jobs.name })
    .from(jobs)
    .where(isCandidate)
    .orderBy(desc(jobs.updatedAt), desc(jobs.id))
    .limit(1);
  return updatedJob ?? null;
}

function matchStatus(status: StatusFilter): SQL | undefined {
  if (status === 'all') return undefined;
  // The literal lets SQLite use the partial index `jobs_current`.
  return status === 'current' ? sql`${jobs.status} <> 'archived'` : eq(jobs.status, status);
}

function matchJobOrClient(word: string): SQL {
  return sql`instr(${jobs.searchText}, ${word}) or ${jobs.clientId} in
    (select id from ${clients} where deleted_at is null and instr(search_text, ${word}))`;
}

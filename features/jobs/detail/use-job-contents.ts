import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/features/session/use-local-query';
import { usePagedQuery, type PagedQuery } from '@/features/session/use-paged-query';
import type { Calculation, TimeEntry } from '@/lib/database/rows';
import { countJobCalculations, listJobCalculations } from '@/lib/jobs/calculation-queries';
import { getJobTimeTotal, listJobEntries, type JobTimeTotal } from '@/lib/time/entry-queries';

export interface JobTotals extends JobTimeTotal {
  calculationCount: number;
}

export function useJobTotals(jobId: string): UseQueryResult<JobTotals> {
  return useLocalQuery({
    key: ['job-totals', jobId],
    tables: ['time_entries', 'calculations'],
    query: (database) =>
      database.read(async (queries) => ({
        ...(await getJobTimeTotal(queries, jobId)),
        calculationCount: await countJobCalculations(queries, jobId),
      })),
  });
}

export function useJobCalculations(jobId: string): PagedQuery<Calculation> {
  return usePagedQuery<Calculation>({
    key: ['job-calculation-pages', jobId],
    tables: ['calculations'],
    query: (queries, lastRow) => listJobCalculations(queries, jobId, lastRow),
  });
}

export function useJobEntries(jobId: string): PagedQuery<TimeEntry> {
  return usePagedQuery<TimeEntry>({
    key: ['job-entry-pages', jobId],
    tables: ['time_entries'],
    query: (queries, lastRow) => listJobEntries(queries, jobId, lastRow),
  });
}

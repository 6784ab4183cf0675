import type { Queries } from '@/lib/database/local-database';
import { PAGE_SIZE } from '@/lib/database/page';
import type { Calculation, TimeEntry } from '@/lib/database/rows';
import { listJobCalculations } from '@/lib/jobs/calculation-queries';
import { listJobEntries } from '@/lib/time/entry-queries';

/** Reads every page of a newest-first query, and returns the rows oldest first. */
async function readAllPages<Row>(readPage: (lastRow: Row | null) => Promise<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  let page: Row[];
  do {
    page = await readPage(rows.at(-1) ?? null);
    rows.push(...page);
  } while (page.length === PAGE_SIZE);
  return rows.reverse();
}

export function listAllJobCalculations(queries: Queries, jobId: string): Promise<Calculation[]> {
  return readAllPages((lastRow) => listJobCalculations(queries, jobId, lastRow));
}

export function listAllJobEntries(queries: Queries, jobId: string): Promise<TimeEntry[]> {
  return readAllPages((lastRow) => listJobEntries(queries, jobId, lastRow));
}

import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Queries } from '@/lib/database/local-database';
import { PAGE_SIZE } from '@/lib/database/page';
import type { Calculation } from '@/lib/database/rows';
import { calculations } from '@/lib/database/schema';

const IS_LIVE = isNull(calculations.deletedAt);

/** Null if the calculation does not exist or is deleted. */
export async function getCalculation(queries: Queries, id: string): Promise<Calculation | null> {
  const [calculation] = await queries
    .select()
    .from(calculations)
    .where(and(IS_LIVE, eq(calculations.id, id)));
  return calculation ?? null;
}

/** One page, newest first. */
export async function listJobCalculations(
  queries: Queries,
  jobId: string,
  lastRow: Calculation | null,
): Promise<Calculation[]> {
  const isAfterLastRow = lastRow
    ? sql`(${calculations.createdAt}, ${calculations.id}) < (${lastRow.createdAt}, ${lastRow.id})`
    : undefined;
  return queries
    .select()
    .from(calculations)
    .where(and(IS_LIVE, eq(calculations.jobId, jobId), isAfterLastRow))
    .orderBy(desc(calculations.createdAt), desc(calculations.id))
    .limit(PAGE_SIZE);
}

export async function countJobCalculations(queries: Queries, jobId: string): Promise<number> {
  return queries.$count(calculations, and(IS_LIVE, eq(calculations.jobId, jobId)));
}

import { and, asc, eq, isNull, sql } from 'drizzle-orm';

import type { Queries } from '@/lib/database/local-database';
import { matchEveryWord } from '@/lib/database/match-every-word';
import { PAGE_SIZE } from '@/lib/database/page';
import type { Client } from '@/lib/database/rows';
import { clients } from '@/lib/database/schema';

export const LATEST_JOB_COUNT = 2;

export interface ClientListItem extends Pick<Client, 'id' | 'name' | 'phone' | 'email'> {
  searchText: string;
  jobCount: number;
  /** The names of the `LATEST_JOB_COUNT` most recently updated jobs, joined by commas. */
  latestJobNames: string | null;
}

const IS_LIVE = isNull(clients.deletedAt);

// Drizzle omits table names from the selection of a single-table query, so this subquery spells them out.
const CLIENT_JOBS = sql`from jobs where jobs.client_id = clients.id and jobs.deleted_at is null`;

/** One page in alphabetical order. Each word of `searchText` must occur in the name. */
export async function listClients(
  queries: Queries,
  searchText: string,
  lastRow: ClientListItem | null,
): Promise<ClientListItem[]> {
  const isAfterLastRow = lastRow
    ? sql`(${clients.searchText}, ${clients.id}) > (${lastRow.searchText}, ${lastRow.id})`
    : undefined;
  return queries
    .select({
      id: clients.id,
      name: clients.name,
      phone: clients.phone,
      email: clients.email,
      searchText: clients.searchText,
      jobCount: sql<number>`(select count(*) ${CLIENT_JOBS})`,
      latestJobNames: sql<string | null>`(select group_concat(name, ', ') from
        (select jobs.name ${CLIENT_JOBS} order by jobs.updated_at desc limit ${LATEST_JOB_COUNT}))`,
    })
    .from(clients)
    .where(
      and(
        IS_LIVE,
        matchEveryWord(searchText, (word) => sql`instr(${clients.searchText}, ${word})`),
        isAfterLastRow,
      ),
    )
    .orderBy(asc(clients.searchText), asc(clients.id))
    .limit(PAGE_SIZE);
}

/** Null if the client does not exist or is deleted. */
export async function getClient(queries: Queries, id: string): Promise<Client | null> {
  const [client] = await queries
    .select()
    .from(clients)
    .where(and(IS_LIVE, eq(clients.id, id)));
  return client ?? null;
}

export async function countClients(queries: Queries): Promise<number> {
  return queries.$count(clients, IS_LIVE);
}

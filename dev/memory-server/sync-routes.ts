import { Hono } from 'hono';
import { z } from 'zod';

import { authenticateCaller } from './accounts';
import { ApiError, MEBIBYTE, parseValue, readBody } from './api-error';
import { applyPush } from './apply-push';
import type { Account, ServerContext, StoredRow } from './server-context';

const MAX_MUTATION_COUNT = 500;
const MAX_PUSH_BYTES = 8 * MEBIBYTE;
const MAX_PAGE_BYTES = 4 * MEBIBYTE;

const pushSchema = z.object({ lastHeadVersion: z.int().min(0), mutations: z.array(z.unknown()) });
const pullSchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  lastHeadVersion: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(5000).default(2000),
});

export function createSyncRoutes(server: ServerContext): Hono {
  const routes = new Hono();

  routes.post('/sync/push', async (http) => {
    const { account } = authenticateCaller(server, http);
    const { lastHeadVersion, mutations } = await readBody(http, pushSchema, MAX_PUSH_BYTES);
    if (mutations.length > MAX_MUTATION_COUNT) {
      throw new ApiError(413, 'too_many_mutations', `mutations exceeds ${MAX_MUTATION_COUNT} items`);
    }
    verifyHeadVersion(account, lastHeadVersion);
    return http.json(applyPush(server, account, mutations));
  });

  routes.get('/sync/pull', (http) => {
    const { account } = authenticateCaller(server, http);
    const { since, lastHeadVersion, limit } = parseValue(pullSchema, http.req.query());
    verifyHeadVersion(account, lastHeadVersion);
    const newRows = [...account.rows.values()].filter(({ version }) => version > since);
    const page = takePage(newRows, limit);
    return http.json({
      rows: page.map(({ table, row }) => ({ table, row })),
      cursor: page.at(-1)?.version ?? since,
      hasMore: page.length < newRows.length,
      headVersion: account.headVersion,
    });
  });

  return routes;
}

function verifyHeadVersion(account: Account, lastHeadVersion: number): void {
  if (lastHeadVersion !== 0 && !account.loggedHeadVersions.has(lastHeadVersion)) {
    throw new ApiError(409, 'unknown_sync_version', `lastHeadVersion ${lastHeadVersion} was never issued`);
  }
}

function takePage(rows: StoredRow[], limit: number): StoredRow[] {
  const page: StoredRow[] = [];
  let byteCount = 0;
  for (const stored of rows) {
    if (page.length === limit || byteCount >= MAX_PAGE_BYTES) break;
    page.push(stored);
    byteCount += Buffer.byteLength(JSON.stringify(stored.row));
  }
  return page;
}

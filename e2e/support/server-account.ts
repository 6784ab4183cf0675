import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { createApiClient } from '@/lib/api/api-client';
import type { Entitlement, Preferences } from '@/lib/api/api-types';
import type { RowByTable, RowValues, SyncTableName } from '@/lib/database/rows';
import { getValue, signUpTestAccount, type TestAccount } from '@/test/api/test-account';

import { API_URL, INBOX_URL } from './environment';

export interface AccountOptions {
  /** Defaults to `pro`. */
  tier?: Entitlement['tier'];
  /** Further fields of `PUT /dev/entitlement`; see server/dev/README.md. */
  entitlement?: Partial<Entitlement>;
  units?: Preferences['units'];
}

/** An account as the server sees it. */
export interface ServerAccount extends TestAccount {
  setEntitlement(entitlement: Partial<Entitlement>): Promise<void>;
  /** Pushes a new row, as another device would. `values` may set the `id` and the timestamps. */
  insertRow<Table extends SyncTableName>(
    table: Table,
    values: RowValues<Table> & Partial<RowByTable[Table]>,
  ): Promise<RowByTable[Table]>;
  /** Includes deleted rows. */
  listRows<Table extends SyncTableName>(table: Table): Promise<RowByTable[Table][]>;
}

export const anonymousApi = createApiClient({ baseUrl: API_URL });

export async function createServerAccount(options: AccountOptions = {}): Promise<ServerAccount> {
  const { tier = 'pro', entitlement, units = 'metric' } = options;
  const { api, token, credentials } = await signUpTestAccount(anonymousApi);
  const account: ServerAccount = {
    api,
    token,
    credentials,
    user: await getValue(api.updatePreferences({ units, fractionDenominator: 16 })),
    async setEntitlement(body) {
      await axios.put(`${API_URL}/dev/entitlement`, body, { headers: { Authorization: `Bearer ${token}` } });
    },
    async insertRow(table, values) {
      const now = new Date().toISOString();
      const payload = { id: randomUUID(), createdAt: now, updatedAt: now, deletedAt: null, ...values };
      const mutation = {
        mutationId: randomUUID(),
        table,
        rowId: payload.id,
        op: 'upsert',
        payload,
        baseValues: null,
      };
      const { results } = await getValue(
        api.pushMutations({ lastHeadVersion: 0, mutations: [mutation as never] }),
      );
      if (results[0]?.status !== 200)
        throw new Error(`The ${table} row was rejected: ${results[0]?.message}`);
      return payload as never;
    },
    async listRows(table) {
      const { rows } = await getValue(api.pullRows({}));
      return rows.filter((pulled) => pulled.table === table).map(({ row }) => row as never);
    },
  };
  await account.setEntitlement({ tier, ...entitlement });
  return account;
}

/** The app path that the latest sign-in link mailed to `email` opens. */
export async function getMagicLinkPath(email: string): Promise<string> {
  const { data: links } = await axios.get<string[]>(`${INBOX_URL}/links`, { params: { email } });
  const link = links.at(-1);
  if (!link) throw new Error(`The mail sink has no link for ${email}`);
  return `/magic${new URL(link).search}`;
}

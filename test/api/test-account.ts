import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/lib/api/api-client';
import type { ApiResult } from '@/lib/api/api-failure';
import type { Session } from '@/lib/api/api-types';

export interface TestAccount extends Session {
  credentials: { email: string; password: string };
  /** Authenticated with `token`. */
  api: ApiClient;
}

/** Throws if the request failed. */
export async function getValue<Value>(request: Promise<ApiResult<Value>>): Promise<Value> {
  const result = await request;
  if (!result.ok) throw new Error(`The request failed: ${JSON.stringify(result.error)}`);
  return result.value;
}

export function createCredentials(): TestAccount['credentials'] {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export async function signUpTestAccount(api: ApiClient): Promise<TestAccount> {
  const credentials = createCredentials();
  const session = await getValue(api.signUp(credentials));
  return { ...session, credentials, api: api.withToken(session.token) };
}

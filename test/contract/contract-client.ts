import { randomUUID } from 'node:crypto';

import { createCredentials } from '@/test/api/test-account';
import { SAMPLE_JOB } from '@/test/database/sample-values';

import { validateResponse } from './openapi';

export interface ContractServer {
  url: string;
  getMagicLinkToken(email: string): string | undefined;
}

/** Sends raw requests, and validates every response against the OpenAPI file. */
export class ContractClient {
  constructor(
    readonly server: ContractServer,
    readonly token?: string,
  ) {}

  /** `route` is a method and a path. A `body` that is not a string or a form is sent as JSON. */
  async send(
    route: string,
    body?: unknown,
  ): Promise<{ status: number; body: any; mediaType: string | null }> {
    const [method = '', path = ''] = route.split(' ');
    const url = this.server.url + path;
    const isForm = body instanceof FormData;
    const response = await fetch(url, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const mediaType = response.headers.get('content-type');
    const bytes = Buffer.from(await response.arrayBuffer());
    const responseBody = mediaType?.startsWith('application/json') ? JSON.parse(bytes.toString()) : bytes;
    if (!path.startsWith('/dev/')) validateResponse(method, url, response, responseBody);
    return { status: response.status, body: responseBody, mediaType };
  }

  withToken(token: string): ContractClient {
    return new ContractClient(this.server, token);
  }

  /** Returns a client of a new account. */
  async signUp(credentials = createCredentials()): Promise<ContractClient> {
    return this.withToken((await this.send('POST /auth/signup', credentials)).body.token);
  }

  push(...mutations: unknown[]): ReturnType<ContractClient['send']> {
    return this.send('POST /sync/push', { lastHeadVersion: 0, mutations });
  }

  async pullTable(table: string): Promise<any[]> {
    const { rows } = (await this.send('GET /sync/pull')).body;
    return rows.filter((pulled: any) => pulled.table === table).map((pulled: any) => pulled.row);
  }
}

export function createTimestamp(hour: number): string {
  return new Date(Date.UTC(2026, 2, 2, hour)).toISOString();
}

export function createRow<Values extends object>(values: Values) {
  return { id: randomUUID(), updatedAt: createTimestamp(8), deletedAt: null as string | null, ...values };
}

export function createJob(values = {}) {
  return createRow({ ...SAMPLE_JOB, ...values });
}

export function createInsert<Row extends { id: string }>(table: string, payload: Row) {
  return { mutationId: randomUUID(), table, rowId: payload.id, op: 'upsert', payload, baseValues: null };
}

/** An edit of `row` made at `hour`. */
export function createEdit(table: string, row: any, hour: number, changes: Record<string, unknown>) {
  return {
    ...createInsert(table, { ...row, ...changes, updatedAt: createTimestamp(hour) }),
    op: changes.deletedAt ? 'delete' : 'upsert',
    baseValues: Object.fromEntries(Object.keys(changes).map((field) => [field, row[field]])),
  };
}

export function matchError(status: number, code: string) {
  return expect.objectContaining({ status, body: expect.objectContaining({ code }) });
}

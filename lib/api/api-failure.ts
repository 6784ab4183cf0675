import { z } from 'zod';

import type { Result } from '@/lib/result';

import type { ErrorCode } from './api-types';

/** `message` is technical English, for logs. Screens word their own text from `kind` and `code`. */
export type ApiFailure =
  /** No answer from the API: no network, a timeout, or the page of a proxy or captive portal. */
  | { kind: 'unreachable'; message: string; isTimeout?: boolean }
  /** The session token was refused. A wrong password is the server code `invalid_credentials`. */
  | { kind: 'unauthorized'; message: string }
  /** A newer server may send a `code` outside `ErrorCode`. */
  | { kind: 'server'; message: string; status: number; code: ErrorCode; retryAfterSeconds?: number };

export type ApiResult<Value> = Result<Value, ApiFailure>;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** Classifies a response that is not the route's success response. */
export function classifyResponse(status: number, body: unknown, retryAfter?: unknown): ApiFailure {
  const errorBody = errorBodySchema.safeParse(body);
  if (!errorBody.success) {
    // A reverse proxy enforces its own body limit, with its own page.
    return status === 413
      ? { kind: 'server', status, code: 'body_too_large', message: 'A proxy refused the request body' }
      : { kind: 'unreachable', message: `Status ${status} with a body that is not the API's` };
  }
  const { code, message } = errorBody.data;
  if (code === 'unauthorized') return { kind: 'unauthorized', message };
  const retryAfterSeconds = Number(retryAfter) || undefined;
  return { kind: 'server', status, code: code as ErrorCode, message, retryAfterSeconds };
}

export function hasErrorCode(failure: ApiFailure, code: ErrorCode): boolean {
  return failure.kind === 'server' && failure.code === code;
}

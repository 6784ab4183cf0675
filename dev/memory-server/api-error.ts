import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';

import type { ErrorCode } from '@/lib/api/api-types';

export const MEBIBYTE = 1024 * 1024;
const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;

export class ApiError extends Error {
  readonly status: ContentfulStatusCode;
  readonly code: ErrorCode;

  constructor(status: ContentfulStatusCode, code: ErrorCode, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** Throws an `ApiError` that names the first field at fault. */
export function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  status: ContentfulStatusCode = 400,
  code: ErrorCode = 'invalid_request',
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError(status, code, `${issue?.path.join('.')}: ${issue?.message}`);
}

export async function readBody<Body>(
  http: Context,
  schema: z.ZodType<Body>,
  limitBytes = DEFAULT_BODY_LIMIT_BYTES,
): Promise<Body> {
  if (Buffer.byteLength(await http.req.text()) > limitBytes) {
    throw new ApiError(413, 'body_too_large', `the body exceeds ${limitBytes} bytes`);
  }
  const body: unknown = await http.req.json().catch(() => {
    throw new ApiError(400, 'invalid_request', 'the body is not JSON');
  });
  return parseValue(schema, body);
}

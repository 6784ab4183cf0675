import { AxiosError, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { createFailure, createSuccess } from '@/lib/result';

import { classifyResponse, type ApiResult } from './api-failure';

/** Succeeds only for a 2xx response whose body matches `schema`, or for a 204 if `schema` is null. */
export async function sendRequest<Value = void>(
  http: AxiosInstance,
  request: AxiosRequestConfig,
  schema: z.ZodType<Value> | null,
): Promise<ApiResult<Value>> {
  try {
    const { status, data, headers } = await http.request<unknown>({ ...request, validateStatus: null });
    if (schema === null && status === 204) return createSuccess(undefined as Value);
    const body = status < 300 ? schema?.safeParse(data) : undefined;
    if (body?.success) return createSuccess(body.data);
    return createFailure(classifyResponse(status, data, headers['retry-after']));
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const isTimeout = error.code === AxiosError.ETIMEDOUT;
    return createFailure({ kind: 'unreachable', message: error.message, isTimeout });
  }
}

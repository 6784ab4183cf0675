import { REQUEST_TIMEOUT_MS } from '@/lib/api/api-client';
import { classifyResponse, type ApiResult } from '@/lib/api/api-failure';
import { audioListSchema } from '@/lib/api/response-schemas';
import { createFailure, createSuccess } from '@/lib/result';

/** Enough for the longest clip, about 2 MB, at 150 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 120_000;

type ClipResponse = Pick<Response, 'status' | 'headers' | 'json' | 'arrayBuffer'>;

interface ClipRequest {
  method: 'GET' | 'PUT';
  headers: Record<string, string>;
  body?: FormData;
  signal: AbortSignal;
}

export type FetchClip = (url: string, request: ClipRequest) => Promise<ClipResponse>;

/** The `/audio` routes. Failures are returned, not thrown. */
export interface ClipTransfer {
  listClipIds(signal: AbortSignal): Promise<ApiResult<string[]>>;
  uploadClip(clipId: string, clip: Blob, signal: AbortSignal): Promise<ApiResult<void>>;
  downloadClip(clipId: string, signal: AbortSignal): Promise<ApiResult<Uint8Array<ArrayBuffer>>>;
}

async function readFailure(response: ClipResponse): Promise<ApiResult<never>> {
  const body: unknown = await response.json().catch(() => undefined);
  return createFailure(classifyResponse(response.status, body, response.headers.get('retry-after')));
}

/** Runs `transfer` with a signal that aborts with `signal` or after `timeoutMs`. */
async function runWithTimeout<Value>(
  signal: AbortSignal,
  timeoutMs: number,
  transfer: (signal: AbortSignal) => Promise<ApiResult<Value>>,
): Promise<ApiResult<Value>> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const timer = setTimeout(abortTransfer, timeoutMs);
  signal.addEventListener('abort', abortTransfer);
  if (signal.aborted) abortTransfer();
  try {
    return await transfer(controller.signal);
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal.aborted;
    return createFailure({ kind: 'unreachable', message: String(error), isTimeout });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTransfer);
  }
}

export function createClipTransfer(fetchClip: FetchClip, baseUrl: string, token: string): ClipTransfer {
  const headers = { Authorization: `Bearer ${token}` };
  return {
    listClipIds: (stopSignal) =>
      runWithTimeout(stopSignal, REQUEST_TIMEOUT_MS, async (signal) => {
        const response = await fetchClip(`${baseUrl}/audio`, { method: 'GET', headers, signal });
        if (response.status !== 200) return readFailure(response);
        // The page of a captive portal throws here, and so counts as unreachable.
        return createSuccess(audioListSchema.parse(await response.json()).ids);
      }),
    uploadClip: (clipId, clip, stopSignal) =>
      runWithTimeout(stopSignal, TRANSFER_TIMEOUT_MS, async (signal) => {
        const body = new FormData();
        body.append('file', clip);
        const response = await fetchClip(`${baseUrl}/audio/${clipId}`, {
          method: 'PUT',
          headers,
          body,
          signal,
        });
        return response.status === 204 ? createSuccess(undefined) : readFailure(response);
      }),
    downloadClip: (clipId, stopSignal) =>
      runWithTimeout(stopSignal, TRANSFER_TIMEOUT_MS, async (signal) => {
        const response = await fetchClip(`${baseUrl}/audio/${clipId}`, { method: 'GET', headers, signal });
        // A captive portal answers 200 too, with a page that must not be stored as the clip.
        const isAudio = response.status === 200 && response.headers.get('content-type')?.startsWith('audio/');
        return isAudio ? createSuccess(new Uint8Array(await response.arrayBuffer())) : readFailure(response);
      }),
  };
}

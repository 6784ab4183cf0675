import { REQUEST_TIMEOUT_MS } from '@/lib/api/api-client';

import { createClipTransfer, TRANSFER_TIMEOUT_MS } from './clip-transfer';

function fetchUntilAborted(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

it('times a stalled upload out, later than other requests', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  const transfer = createClipTransfer(fetchUntilAborted, 'http://127.0.0.1', 'token');
  transfer.uploadClip('clip', new Blob([]), new AbortController().signal).then(onResult);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(TRANSFER_TIMEOUT_MS - REQUEST_TIMEOUT_MS);

  expect(onResult).toHaveBeenCalledWith({
    ok: false,
    error: expect.objectContaining({ kind: 'unreachable', isTimeout: true }),
  });
});

import { createMemoryClipStore } from '@/test/measuring/memory-clips';
import { createFakeHardware, createFakeMeasuringServices } from '@/test/services/measuring-services';

import { MAX_RECORDING_MS, recordClip } from './record-clip';

beforeEach(() => jest.useFakeTimers());

/** Records for `durationMs`, then calls `endRecording`. */
async function runRecording(durationMs, endRecording) {
  const hardware = createFakeHardware();
  const clips = createMemoryClipStore();
  const controller = new AbortController();
  const { recorder } = createFakeMeasuringServices(hardware);
  const end = recordClip({ recorder, clips, clipId: 'clip', signal: controller.signal, onProgress() {} });
  await jest.advanceTimersByTimeAsync(durationMs);
  await endRecording?.({ hardware, controller });
  return { end: await end, clipIds: await clips.listIds() };
}

it('stores the clip when stopped, without waiting for a timer', async () => {
  expect(await runRecording(2_000, ({ controller }) => controller.abort())).toEqual({
    end: 'stopped',
    clipIds: ['clip'],
  });
});

it('keeps a recording that a call interrupted', async () => {
  const outcome = await runRecording(2_000, ({ hardware }) => {
    hardware.isRecording = false;
    return jest.advanceTimersByTimeAsync(100);
  });

  expect(outcome).toEqual({ end: 'interrupted', clipIds: ['clip'] });
});

it('keeps a recording during which the clock was set back', async () => {
  const outcome = await runRecording(2_000, ({ controller }) => {
    jest.setSystemTime(Date.now() - 60_000);
    controller.abort();
  });

  expect(outcome).toEqual({ end: 'stopped', clipIds: ['clip'] });
});

it('stops and keeps a recording at the limit', async () => {
  expect(await runRecording(MAX_RECORDING_MS)).toEqual({ end: 'limit_reached', clipIds: ['clip'] });
});

it('does not store a recording too short to play', async () => {
  expect(await runRecording(200, ({ controller }) => controller.abort())).toEqual({
    end: 'too_short',
    clipIds: [],
  });
});

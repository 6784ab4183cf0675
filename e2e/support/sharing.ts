import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import { createInstant } from '@/lib/time/calendar-date';
import { SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';
import { createCalculation, createWallOrder, NEWER_CALCULATION } from '@/test/sample-calculations';

import type { ServerAccount } from './fixtures';
import { insertDeckJob } from './jobs';

/** Clicks `button` and reads the file that the browser's stand-in for the share sheet downloads. */
export async function readSharedFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** The deck job with every type of material, an unreadable calculation and an entry that needs an end time. */
export async function insertFullJob(account: ServerAccount) {
  const job = await insertDeckJob(account, '2026-03-04');
  const wall = createCalculation('wall', 'North wall');
  const calculations = [
    wall,
    createWallOrder(wall, 'North wall timber'),
    createCalculation('stairs', 'Garden steps'),
    createCalculation('concrete', 'Footings and piers'),
    createCalculation('cutlist', 'Bench seat'),
    NEWER_CALCULATION,
  ];
  for (const row of calculations) await account.insertRow('calculations', { ...row, jobId: job.id });
  await account.insertRow('time_entries', {
    ...SAMPLE_TIME_ENTRY,
    jobId: job.id,
    task: 'Oil the boards',
    date: '2026-03-05',
    startAt: createInstant('2026-03-05', '07:00').toISOString(),
    endAt: createInstant('2026-03-07', '09:00').toISOString(),
    minutes: 0,
    breakMinutes: 0,
  });
  return job;
}

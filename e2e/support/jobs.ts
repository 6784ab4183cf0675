import type { Page } from '@playwright/test';

import { addCalendarDays, createInstant, getCalendarDate } from '@/lib/time/calendar-date';
import { SAMPLE_CLIENT, SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';
import { SAMPLE_DECK_CALCULATION } from '@/test/sample-deck';

import type { ServerAccount } from './fixtures';

export const LONG_JOB_NAME = 'Heritage verandah restoration and rear extension, stage two, including stairs';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

/** Scrolls the heading `name` to the top of its list. */
export async function scrollToHeading(page: Page, name: string | RegExp) {
  await page
    .getByRole('heading', { name })
    .first()
    .evaluate((heading) => heading.scrollIntoView());
}

/** `value` is `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').locator('input').fill(value);
  await getButton(page, 'Done').click();
}

export async function chooseJobOption(page: Page, label: string) {
  await getButton(page, 'Job options').click();
  await page.getByRole('dialog').getByText(label, { exact: true }).click();
}

/** Stores an entry from 07:00 on `date`, with a break of 30 minutes. */
export function insertEntry(
  account: ServerAccount,
  jobId: string,
  date: string,
  minutes: number,
  task: string,
) {
  const start = createInstant(date, '07:00');
  const endAt = new Date(start.getTime() + (minutes + 30) * 60_000).toISOString();
  const times = { date, startAt: start.toISOString(), endAt, minutes };
  return account.insertRow('time_entries', { ...SAMPLE_TIME_ENTRY, ...times, jobId, task });
}

/** Stores a timer that started `elapsedMinutes` ago. */
export function insertTimer(account: ServerAccount, jobId: string, elapsedMinutes: number) {
  const start = new Date(Date.now() - elapsedMinutes * 60_000);
  return account.insertRow('time_entries', {
    jobId,
    date: getCalendarDate(start),
    startAt: start.toISOString(),
    endAt: null,
    minutes: 0,
    breakMinutes: 0,
    task: '',
    running: true,
  });
}

/** Stores a job with a client, notes, a calculation, and 21 h 30 m in the three days up to `lastDate`. */
export async function insertDeckJob(account: ServerAccount, lastDate = getCalendarDate(new Date())) {
  const contact = { phone: '0491 570 006', email: 'client@example.com' };
  const client = await account.insertRow('clients', { ...SAMPLE_CLIENT, ...contact });
  const job = await account.insertRow('jobs', {
    ...SAMPLE_JOB,
    name: 'Sample St deck',
    siteAddress: '14 Sample St',
    clientId: client.id,
    notes: 'Merbau 86 × 19, hidden fixings. Gate code is on the meter box.',
  });
  await account.insertRow('calculations', { ...SAMPLE_DECK_CALCULATION, jobId: job.id });
  await insertEntry(account, job.id, lastDate, 480, 'Lay boards');
  await insertEntry(account, job.id, addCalendarDays(lastDate, -1), 390, 'Joists and blocking');
  await insertEntry(account, job.id, addCalendarDays(lastDate, -2), 420, 'Posts and bearers');
  return job;
}

import { addCalendarDays, getCalendarDate, getWeekStart } from '@/lib/time/calendar-date';
import { SAMPLE_JOB } from '@/test/database/sample-values';

import { chooseOption, getField } from '../support/calculator';
import { injectDatabaseFault } from '../support/database-faults';
import { expect, openTab, type ServerAccount } from '../support/fixtures';
import {
  getButton,
  insertDeckJob,
  insertEntry,
  insertTimer,
  LONG_JOB_NAME,
  pickDateTime,
  scrollToHeading,
} from '../support/jobs';
import { defineScreenshots } from '../support/screenshots';

async function insertWeek(account: ServerAccount) {
  const monday = getWeekStart(getCalendarDate(new Date()), 1);
  const deletedJob = await account.insertRow('jobs', {
    ...SAMPLE_JOB,
    name: 'Side fence',
    deletedAt: new Date().toISOString(),
  });
  await insertEntry(account, deletedJob.id, addCalendarDays(monday, 3), 630, 'Set posts');
  await insertEntry(account, deletedJob.id, addCalendarDays(monday, 4), 195, '');
  const job = await insertDeckJob(account, addCalendarDays(monday, 2));
  await insertTimer(account, job.id, 30 * 60);
}

async function insertTwoJobs(account: ServerAccount) {
  await account.insertRow('jobs', { ...SAMPLE_JOB, name: 'Side fence' });
  const job = await account.insertRow('jobs', { ...SAMPLE_JOB, name: LONG_JOB_NAME });
  const task = 'Strip the old lining boards, sister the two rotten joists and prime all the end grain';
  await insertEntry(account, job.id, getCalendarDate(new Date()), 615, task);
  return job;
}

defineScreenshots('time', {
  async empty({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/time' });
    await expect(page.getByText('No hours yet')).toBeVisible();
    await capture('empty');
  },

  async week({ page, openApp, capture }) {
    await openApp({ seed: insertWeek, url: '/time' });
    await expect(getButton(page, 'Stop timer')).toBeVisible();
    await capture('running');

    await getButton(page, 'Stop timer').click();
    await expect(page.getByText('This timer ran for over 24 hours')).toBeVisible();
    await capture('editor-overlong');
    await getButton(page, 'Close').click();
    await capture('needs-end-time');
    await scrollToHeading(page, 'By job');
    await capture('week-entries');

    await getButton(page, 'Next week').click();
    await capture('week-empty');
  },

  async editor({ page, openApp, capture }) {
    await openApp({ seed: insertDeckJob, url: '/time' });
    await getButton(page, 'Add hours').click();
    await capture('editor');
    await pickDateTime(page, 'Start', '23:50');
    await pickDateTime(page, 'End', '00:10');
    await capture('editor-error');
    await page.getByRole('switch', { name: 'Ends next day' }).click();
    await capture('editor-overnight');
    await chooseOption(page, 'Duration');
    await getField(page, 'Duration').fill('7.5');
    await chooseOption(page, '30 m');
    await capture('editor-duration');
    await chooseOption(page, 'Start and end');
    await getButton(page, /^End:/).click();
    await capture('picker');
  },

  async 'long names'({ page, openApp, capture }) {
    await openApp({
      url: '/time',
      seed: async (account) => insertTimer(account, (await insertTwoJobs(account)).id, 134),
    });
    await expect(getButton(page, 'Stop timer')).toBeVisible();
    await capture('running-long-name');
    await getButton(page, 'Switch job').click();
    await capture('job-picker');
    await getButton(page, 'Close').click();
    await getButton(page, /Running/).click();
    await capture('editor-running');
    await getButton(page, 'Close').click();
    await getButton(page, 'Stop timer').click();
    await expect(page.getByText('Timer stopped.')).toBeVisible();
    await capture('stopped');
  },

  async locked({ page, openApp, capture }) {
    await openApp({ tier: 'free', seed: insertTwoJobs, url: '/time' });
    await expect(getButton(page, 'Start timer')).toBeVisible();
    await capture('locked');
    await getButton(page, /^Timer for/).click();
    await capture('job-picker-locked');
  },

  async 'slow and failed reads'({ page, openApp, capture }) {
    await openApp({ seed: insertDeckJob });
    const pattern = /"date" between/;
    const removeStall = await injectDatabaseFault(page, { pattern, effect: 'stall' });
    await openTab(page, 'Time');
    await expect(page.getByText('Loading your hours')).toBeVisible();
    await capture('loading');
    await removeStall();

    await expect(getButton(page, 'Start timer')).toBeVisible();
    await injectDatabaseFault(page, { pattern, effect: 'fail' });
    await getButton(page, 'Previous week').click();
    await expect(page.getByText('Couldn’t load your hours')).toBeVisible();
    await capture('error');
  },
});

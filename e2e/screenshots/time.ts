import { addCalendarDays, getCalendarDate, getWeekStart } from '@/lib/time/calendar-date';
import { SAMPLE_JOB } from '@/test/database/sample-values';

import { expect, type ServerAccount } from '../support/fixtures';
import { getButton, insertDeckJob, insertEntry, insertTimer, pickDateTime } from '../support/jobs';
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
    await getButton(page, /^End:/).click();
    await capture('picker');
  },
});

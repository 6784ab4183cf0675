import { SAMPLE_JOB } from '@/test/database/sample-values';

import { chooseOption } from '../support/calculator';
import { expect } from '../support/fixtures';
import { chooseJobOption, getButton } from '../support/jobs';
import { defineScreenshots } from '../support/screenshots';
import { insertFullJob } from '../support/sharing';

defineScreenshots('sharing', {
  async calculator({ page, openApp, capture }) {
    await openApp({ url: '/tools/stairs' });
    await expect(getButton(page, 'Share')).toBeVisible();
    await capture('calculator-footer');
    await getButton(page, 'Share').click();
    await capture('calculator-sheet');
  },

  async 'full job'({ page, openApp, capture }) {
    await openApp({ seed: insertFullJob, url: (job) => `/jobs/${job.id}` });
    await chooseJobOption(page, 'Materials');
    await expect(page.getByText('47.73 m of timber')).toBeVisible();
    await capture('materials');
    await chooseOption(page, 'Calculations');
    await page.getByRole('switch', { name: 'Main deck' }).click();
    await capture('materials-calculations');
    await getButton(page, 'Back').click();

    await chooseJobOption(page, 'Share job');
    await expect(page.getByText('Client details')).toBeVisible();
    await capture('job');
    await getButton(page, 'Back').click();

    await chooseJobOption(page, 'Share timesheet');
    await expect(getButton(page, 'Share CSV')).toBeVisible();
    await capture('timesheet');
  },

  async 'empty job'({ page, openApp, capture }) {
    await openApp({
      seed: (account) => account.insertRow('jobs', SAMPLE_JOB),
      url: (job) => `/jobs/${job.id}`,
    });
    for (const [option, text, state] of [
      ['Materials', 'Nothing to order yet', 'materials-empty'],
      ['Share job', 'Job sheet', 'job-empty'],
      ['Share timesheet', 'No hours to share', 'timesheet-empty'],
    ] as const) {
      await chooseJobOption(page, option);
      await expect(page.getByText(text)).toBeVisible();
      await capture(state);
      await getButton(page, 'Back').click();
    }
  },

  async locked({ page, openApp, capture }) {
    await openApp({ tier: 'free', seed: insertFullJob, url: (job) => `/jobs/${job.id}/materials` });
    await expect(page.getByText('The order list needs Pro')).toBeVisible();
    await capture('materials-locked');
  },
});

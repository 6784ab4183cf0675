import type { Route } from '@playwright/test';

import { SAMPLE_JOB } from '@/test/database/sample-values';
import { createCalculation } from '@/test/sample-calculations';

import { chooseOption } from '../support/calculator';
import { injectDatabaseFault } from '../support/database-faults';
import { expect, launchApp } from '../support/fixtures';
import { chooseJobOption, getButton, insertDeckJob } from '../support/jobs';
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

  async 'partial counts'({ page, openApp, capture }) {
    await openApp({
      units: 'imperial',
      url: (job) => `/jobs/${job.id}/materials`,
      async seed(account) {
        const job = await insertDeckJob(account);
        await account.insertRow('calculations', {
          ...createCalculation('rafter', 'Porch roof'),
          jobId: job.id,
        });
        return job;
      },
    });
    await expect(page.getByText('Only one pair of rafters')).toBeVisible();
    await capture('materials-warnings');
  },

  async week({ page, openApp, capture }) {
    await openApp({ seed: insertFullJob, url: '/share/timesheet?weekStart=2026-03-02' });
    await expect(page.getByText('Posts and bearers')).toBeVisible();
    await capture('timesheet-week');

    const fontRoute = new Promise<Route>((resolve) => void page.route(/Regular.*\.ttf/, resolve));
    await getButton(page, 'Share PDF').click();
    await capture('preparing');
    await (await fontRoute).abort();
    await expect(page.getByText('That couldn’t be shared')).toBeVisible();
    await capture('failed');
  },

  async 'slow and failed reads'({ page, openApp, capture }) {
    await openApp({ seed: insertDeckJob, url: (job) => `/jobs/${job.id}` });
    await expect(page.getByText('Main deck')).toBeVisible();
    const removeStall = await injectDatabaseFault(page, { pattern: /from "calculations"/, effect: 'stall' });
    await chooseJobOption(page, 'Materials');
    await expect(page.getByText('Loading the materials')).toBeVisible();
    await capture('materials-loading');
    await removeStall();
    await getButton(page, 'Back').click();

    await injectDatabaseFault(page, { pattern: /from "time_entries"/, effect: 'fail' });
    await chooseJobOption(page, 'Share timesheet');
    await expect(page.getByText('Couldn’t load the hours')).toBeVisible();
    await capture('timesheet-error');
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
    await launchApp(page, '/share/timesheet');
    await expect(page.getByText('Sharing needs Pro')).toBeVisible();
    await capture('timesheet-locked');
  },
});

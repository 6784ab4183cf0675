import { SAMPLE_CLIENT, SAMPLE_JOB } from '@/test/database/sample-values';
import { SAMPLE_DECK_CALCULATION } from '@/test/sample-deck';

import { getField } from '../support/calculator';
import { expect, type ServerAccount } from '../support/fixtures';
import { chooseJobOption, getButton, insertDeckJob, insertEntry, insertTimer } from '../support/jobs';
import { defineScreenshots } from '../support/screenshots';

const LONG_NAME = 'Heritage verandah restoration and rear extension, stage two, including stairs';

async function insertJobs(account: ServerAccount) {
  const client = await account.insertRow('clients', {
    ...SAMPLE_CLIENT,
    name: 'Sample Property Management and Maintenance Services',
    phone: '0491 570 156',
  });
  const longJob = await account.insertRow('jobs', {
    ...SAMPLE_JOB,
    name: LONG_NAME,
    clientId: client.id,
    siteAddress: 'Unit 12, 1480 Old Sample Mountain Road, Sample Valley',
  });
  await account.insertRow('calculations', {
    ...SAMPLE_DECK_CALCULATION,
    jobId: longJob.id,
    kind: 'arch',
    title: 'Entry arch',
  });
  await insertTimer(account, longJob.id, 134);
  await account.insertRow('jobs', { ...SAMPLE_JOB, name: 'Side fence', status: 'quoted' });
  const doneJob = await account.insertRow('jobs', {
    ...SAMPLE_JOB,
    name: 'Café fit-out',
    status: 'done',
    clientId: client.id,
  });
  await insertEntry(account, doneJob.id, '2026-03-02', 375, 'Counter');
  await insertDeckJob(account);
}

defineScreenshots('jobs', {
  async 'first job'({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/jobs' });
    await expect(page.getByText('No jobs yet')).toBeVisible();
    await capture('list-empty');
    await getButton(page, 'Clients').click();
    await expect(page.getByText('No clients yet')).toBeVisible();
    await capture('clients-empty');
    await getButton(page, 'Back').click();

    await getButton(page, 'New job').click();
    await capture('editor');
    await getButton(page, 'New client').click();
    await getField(page, 'Email').fill('client@');
    await getButton(page, 'Save job').click();
    await capture('editor-errors');
    await getButton(page, 'Close').click();
    await capture('editor-discard');

    await getButton(page, 'Keep editing').click();
    await getField(page, 'Job name').fill('Side fence');
    await getField(page, 'Client name').fill('Sample Client');
    await getField(page, 'Email').fill('client@example.com');
    await getButton(page, 'Save job').click();
    await expect(page.getByText('None saved yet')).toBeVisible();
    await capture('detail-free');
    await getButton(page, 'Job options').click();
    await capture('menu-locked');
  },

  async 'list and detail'({ page, openApp, capture }) {
    await openApp({ seed: insertJobs, url: '/jobs' });
    await expect(page.getByText('Sample St deck')).toBeVisible();
    await capture('list');
    await page.getByLabel('Search job, client or address').fill('gazebo');
    await capture('list-no-match');
    await getButton(page, 'Clear search and filter').click();

    await getButton(page, /^Heritage/).click();
    await expect(page.getByText('Entry arch')).toBeVisible();
    await capture('detail-long-names');
    await getButton(page, 'Back').click();

    await getButton(page, /^Sample St deck/).click();
    await expect(page.getByText('Main deck')).toBeVisible();
    await capture('detail');
    await chooseJobOption(page, 'Delete job');
    await capture('delete');
  },

  async 'deleted job'({ page, openApp, capture }) {
    await openApp({
      seed: (account) => account.insertRow('jobs', { ...SAMPLE_JOB, deletedAt: new Date().toISOString() }),
      url: (job) => `/jobs/${job.id}`,
    });
    await expect(page.getByText('This job was deleted')).toBeVisible();
    await capture('detail-deleted');
  },

  async clients({ page, openApp, capture }) {
    await openApp({ seed: insertJobs, url: '/clients' });
    await expect(page.getByText('Sample St deck')).toBeVisible();
    await capture('clients');
    await getButton(page, /^Sample Property/).click();
    await capture('client');
    await getButton(page, 'New job').click();
    await getButton(page, /^Client:/).click();
    await capture('client-picker');
  },

  async 'save to job'({ page, openApp, capture }) {
    await openApp({ seed: insertJobs, url: '/tools/stairs' });
    await getButton(page, 'Save to job').click();
    await expect(page.getByText('Sample St deck')).toBeVisible();
    await capture('save-to-job');
  },
});

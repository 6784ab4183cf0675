import { MAX_NOTES_LENGTH } from '@/constants/limits';
import { SAMPLE_CLIENT, SAMPLE_JOB } from '@/test/database/sample-values';
import { SAMPLE_DECK_CALCULATION } from '@/test/sample-deck';

import { chooseOption, getField } from '../support/calculator';
import { injectDatabaseFault } from '../support/database-faults';
import { expect, openTab, type ServerAccount } from '../support/fixtures';
import {
  chooseJobOption,
  getButton,
  insertDeckJob,
  insertEntry,
  insertTimer,
  LONG_JOB_NAME,
} from '../support/jobs';
import { defineScreenshots } from '../support/screenshots';

async function insertJobs(account: ServerAccount) {
  const client = await account.insertRow('clients', {
    ...SAMPLE_CLIENT,
    name: 'Sample Property Management and Maintenance Services',
    phone: '0491 570 156',
  });
  const longJob = await account.insertRow('jobs', {
    ...SAMPLE_JOB,
    name: LONG_JOB_NAME,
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
    await page.getByText(/^Not saved yet/).click();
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
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
    await capture('list-locked');
  },

  async 'list and detail'({ page, openApp, capture }) {
    await openApp({ seed: insertJobs, url: '/jobs' });
    await expect(page.getByText('Sample St deck')).toBeVisible();
    await capture('list');
    await page.getByLabel('Search jobs').fill('gazebo');
    await capture('list-no-match');
    await getButton(page, 'Clear search and filter').click();
    await chooseOption(page, 'Archived');
    await capture('list-no-status');
    await chooseOption(page, 'Current');

    await getButton(page, /^Heritage/).click();
    await expect(page.getByText('Entry arch')).toBeVisible();
    await capture('detail-long-names');
    await getButton(page, 'Back').click();

    await getButton(page, /^Sample St deck/).click();
    await expect(page.getByText('Main deck')).toBeVisible();
    await capture('detail');
    await chooseJobOption(page, 'Delete job');
    await capture('delete');
    await getButton(page, 'Delete job').click();
    await expect(getButton(page, 'Undo')).toBeVisible();
    await capture('list-undo');
  },

  async 'job options'({ page, openApp, capture }) {
    await openApp({ seed: insertDeckJob, url: (job) => `/jobs/${job.id}` });
    await expect(page.getByText('Main deck')).toBeVisible();
    await getButton(page, 'Options for Main deck').click();
    await capture('calculation-menu');
    await getButton(page, 'Rename').click();
    await capture('calculation-rename');
    await getButton(page, 'Close').click();

    await getButton(page, 'Job options').click();
    await capture('menu');
    await getButton(page, 'Edit job').click();
    await capture('editor-existing');
  },

  async notes({ page, openApp, capture }) {
    await openApp({ seed: insertDeckJob, url: (job) => `/jobs/${job.id}` });
    await getField(page, 'Notes').fill('Order 20 more boards.');
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await capture('notes-saved');
    await getField(page, 'Notes').fill('Fix the sill. '.repeat(MAX_NOTES_LENGTH / 10));
    await capture('notes-too-long');

    await injectDatabaseFault(page, { pattern: /insert into "outbox"/, effect: 'fail' });
    await getField(page, 'Notes').fill('Order 20 more boards, and a box of screws.');
    await expect(getButton(page, 'Try saving again')).toBeVisible();
    await capture('notes-failed');
  },

  async 'slow and failed reads'({ page, openApp, capture }) {
    await openApp({ seed: insertDeckJob });
    const removeStall = await injectDatabaseFault(page, { pattern: /from "jobs"/, effect: 'stall' });
    await openTab(page, 'Jobs');
    await expect(page.getByText('Loading your jobs')).toBeVisible();
    await capture('list-loading');
    await removeStall();

    await expect(page.getByText('Sample St deck')).toBeVisible();
    await injectDatabaseFault(page, { pattern: /from "jobs"/, effect: 'fail' });
    await getButton(page, /^Sample St deck/).click();
    await expect(page.getByText('Couldn’t load the job')).toBeVisible();
    await capture('detail-error');
    await getButton(page, 'Back').click();
    await chooseOption(page, 'Done');
    await expect(page.getByText('Couldn’t load your jobs')).toBeVisible();
    await capture('list-error');
  },

  async 'unknown job'({ page, openApp, capture }) {
    await openApp({ url: '/jobs/unknown' });
    await expect(page.getByText('Job not found')).toBeVisible();
    await capture('detail-not-found');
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
    await page.getByLabel('Search clients').fill('gazebo');
    await capture('clients-no-match');
    await page.getByLabel('Search clients').clear();
    await getButton(page, /^Sample Property/).click();
    await capture('client');
    await getButton(page, 'New job').click();
    await getButton(page, /^Client:/).click();
    await capture('client-picker');
  },

  async 'first client'({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/clients' });
    await getButton(page, 'New client').click();
    await getField(page, 'Phone').fill('ask on site');
    await getButton(page, 'Save client').click();
    await capture('client-editor-errors');
    await getField(page, 'Client name').fill('Sample Client');
    await getField(page, 'Phone').clear();
    await getButton(page, 'Save client').click();
    await expect(page.getByText('No jobs', { exact: true })).toBeVisible();
    await capture('clients-locked');
    await getButton(page, /^Sample Client/).click();
    await capture('client-empty');
    await getButton(page, 'Delete client').click();
    await capture('client-delete');
  },

  async 'save to job'({ page, openApp, capture }) {
    await openApp({ seed: insertJobs, url: '/tools/stairs' });
    await getButton(page, 'Save to job').click();
    await expect(page.getByText('Sample St deck')).toBeVisible();
    await capture('save-to-job');
    await chooseOption(page, 'New job');
    await getButton(page, 'Save').click();
    await capture('save-to-new-job');
  },
});

import { createCalculation } from '@/test/sample-calculations';

import { chooseOption, fillFields } from './support/calculator';
import { expect, test } from './support/fixtures';
import { chooseJobOption, getButton, getVisibleText, insertDeckJob } from './support/jobs';
import { insertFullJob, readSharedFile } from './support/sharing';

test('a wall of 60 studs is shared as a page that prints in the bundled font', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ url: '/tools/wall' });
  await fillFields(page, { 'Wall length': '26550', 'Stud spacing': '450' });
  await getButton(page, 'Share').click();

  const file = await readSharedFile(getButton(page, /PDF cut sheet/));

  const printPage = await context.newPage();
  await printPage.setContent(file.text);
  await expect(printPage.getByText('60 studs at 450 centres', { exact: true })).toBeVisible();
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1')).toContain('SpaceGrotesk-SemiBold');
});

test('a calculation is shared as text without a connection', async ({ page, context, openApp }) => {
  await openApp({ url: '/tools/stairs' });
  await getButton(page, 'Share').click();
  await context.setOffline(true);

  const file = await readSharedFile(getButton(page, /Just the numbers/));

  expect(file.text).toContain('15 risers at 180 mm');
});

test('a whole job is shared from its menu', async ({ page, context, openApp }) => {
  await openApp({ seed: insertFullJob, url: (job) => `/jobs/${job.id}` });
  await expect(page.getByText('Bench seat')).toBeAttached();
  await chooseJobOption(page, 'Share job');

  const file = await readSharedFile(getButton(page, 'Share PDF'));

  const printPage = await context.newPage();
  await printPage.setContent(file.text);
  await expect(printPage.getByRole('heading', { level: 2 })).toHaveText([
    'Main deck',
    'North wall',
    'North wall timber',
    'Garden steps',
    'Footings and piers',
    'Bench seat',
  ]);
  await expect(printPage.getByText('“Entry arch” is left out')).toBeVisible();
});

test('materials update when another device saves a calculation', async ({ page, openApp }) => {
  const account = await openApp({ seed: insertDeckJob, url: (job) => `/jobs/${job.id}/materials` });
  await expect(page.getByText('× 46')).toBeVisible();

  await account.insertRow('calculations', {
    ...createCalculation('deck', 'Landing'),
    jobId: account.seeded.id,
  });

  await expect(page.getByText('Main deck × 46 · Landing × 11')).toBeVisible();
});

test('leaving out a timber order lists its wall’s cut lengths instead', async ({ page, openApp }) => {
  await openApp({ seed: insertFullJob, url: (job) => `/jobs/${job.id}/materials` });
  await chooseOption(page, 'Calculations');
  await page.getByRole('switch', { name: 'North wall timber' }).click();

  const file = await readSharedFile(getButton(page, 'Share Text'));

  expect(file.text.match(/^Timber 90 × 45.*/gm)).toEqual(['Timber 90 × 45 · cut lengths']);
});

test('a job’s timesheet flags an entry that needs an end time', async ({ page, openApp }) => {
  await openApp({ seed: insertFullJob, url: (job) => `/jobs/${job.id}` });
  await chooseJobOption(page, 'Share timesheet');
  await expect(getVisibleText(page, 'The total leaves out 1 entry')).toBeVisible();

  const file = await readSharedFile(getButton(page, 'Share CSV'));

  expect(file.name).toBe('Sample St deck - Timesheet.csv');
  expect(file.text).toContain('2026-03-05,Sample St deck,Oil the boards,07:00,,0,,,Needs an end time');
});

test('a free user exports their data', async ({ page, openApp }) => {
  await openApp({ tier: 'free', seed: insertDeckJob, url: '/jobs' });
  await expect(page.getByText('Sample St deck')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();

  const file = await readSharedFile(getButton(page, /Export my data/));

  expect(JSON.parse(file.text).tables.time_entries).toHaveLength(3);
});

import { SAMPLE_JOB } from '@/test/database/sample-values';

import { chooseOption, getField, pressKey, typeOnKeypad } from './support/calculator';
import { expect, launchApp, test } from './support/fixtures';
import {
  addSegments,
  denyMicrophone,
  getButton,
  setOrientation,
  waitForRecording,
} from './support/measuring';

const RUNNING_URL = '/tools/running';

test('acceptance check 9', async ({ page, openApp }) => {
  await openApp({ tier: 'free', url: RUNNING_URL });

  await getButton(page, 'Read aloud').click();

  await expect(page).toHaveURL(/\/paywall/);
  await expect(page.getByText('Storypole Pro', { exact: true })).toBeVisible();
});

test('acceptance check 11', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await denyMicrophone(page);

  await openApp({ tier: 'free', url: RUNNING_URL });

  await expect(getButton(page, 'Record')).toBeDisabled();
  await expect(getButton(page, 'Record')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Microphone access is off')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Open settings')).toBeEnabled();
});

test('Next on the keypad adds the next segment, and the list survives a restart', async ({
  page,
  openApp,
}) => {
  await openApp({ tier: 'free', url: RUNNING_URL });

  await typeOnKeypad(page, 'Segment 1', '1200');
  for (const key of ['Next', '4', '5', 'Next', '9', '0', '0']) await pressKey(page, key);
  await expect(getField(page, 'Segment 3')).toHaveValue('900');
  await launchApp(page, RUNNING_URL);

  await expect(page.getByText('2145 mm', { exact: true })).toBeVisible();
});

test('typing continues in the last segment after its length is cleared', async ({ page, openApp }) => {
  await openApp({ tier: 'free', url: RUNNING_URL });
  await typeOnKeypad(page, 'Segment 1', '1200');

  for (const key of ['Next', '7', 'Clear', '4', '5']) await pressKey(page, key);

  await expect(page.getByText('1245 mm', { exact: true })).toBeVisible();
});

test('the marks of a run open in the set-out view', async ({ page, openApp }) => {
  await openApp({ tier: 'free', url: RUNNING_URL });
  await addSegments(page, ['1200', '450']);
  await chooseOption(page, 'Marks');

  await getButton(page, 'Set out the marks').click();
  await getButton(page, 'Next mark').click();

  await expect(page.getByRole('heading', { name: '1650' })).toBeVisible();
});

test('a clip recorded offline on one device plays on another', async ({
  page,
  context,
  openApp,
  openSecondDevice,
}) => {
  await context.grantPermissions(['microphone']);
  const account = await openApp({ url: RUNNING_URL, seed: ({ insertRow }) => insertRow('jobs', SAMPLE_JOB) });
  await addSegments(page, ['1200']);

  await context.setOffline(true);
  await getButton(page, 'Record').click();
  await waitForRecording(page);
  await getButton(page, 'Stop').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save to job').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved to Sample Job')).toBeVisible();
  expect(await account.listRows('calculations')).toEqual([]);
  await context.setOffline(false);

  await expect.poll(() => account.listRows('calculations')).toHaveLength(1);
  const [calculation] = await account.listRows('calculations');
  const secondPage = await openSecondDevice(account, `${RUNNING_URL}?calculationId=${calculation.id}`);
  await getButton(secondPage, 'Play the voice note on segment 1').click();

  // The bar advances only while the browser decodes audio.
  await expect(secondPage.getByRole('progressbar', { name: 'Played' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await expect(secondPage.getByText('Ready to play')).toBeVisible();
  await expect(secondPage.getByText('could not be played')).toBeHidden();
});

test('the spirit level follows the phone', async ({ page, openApp }) => {
  await openApp({ tier: 'free', url: '/tools/level' });
  await expect(page.getByRole('img', { name: 'Bullseye level' })).toBeVisible();

  await setOrientation(page, 0, 5);

  await expect(page.getByText('5.0°')).toBeVisible();
  await expect(page.getByText('Lying flat · High on the left')).toBeVisible();
});

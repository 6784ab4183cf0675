import { randomUUID } from 'node:crypto';

import { chooseOption, fillFields, getField, pressKey, typeOnKeypad } from './support/calculator';
import { expect, launchApp, openTab, test } from './support/fixtures';

const STAIRS_URL = '/tools/stairs';

test('acceptance check 3', async ({ page, openApp }) => {
  await openApp({ units: 'imperial', url: STAIRS_URL });
  await typeOnKeypad(page, 'Total rise', '36');
  await pressKey(page, '1/2');
  await pressKey(page, 'Inches');
  await expect(getField(page, 'Total rise')).toHaveValue('36 1/2″');

  await chooseOption(page, 'mm');

  await expect(getField(page, 'Total rise')).toHaveValue('927');
  await expect(getField(page, 'Total rise').locator('..')).toHaveText('mm');
});

test('acceptance check 4', async ({ page, openApp }) => {
  await openApp({ url: STAIRS_URL });
  await fillFields(page, { 'Total rise': '2000', 'Max riser': '170' });
  await expect(page.getByText('12 risers at 166.7 mm')).toBeVisible();

  await typeOnKeypad(page, 'Total rise', '2700');
  await typeOnKeypad(page, 'Max riser', '190');

  await expect(page.getByText('15 risers at 180 mm')).toBeVisible();
});

test('a new user saves a stair to a job and finds it on a second device', async ({ page, browser }) => {
  const credentials = { Email: `${randomUUID()}@storypole.test`, Password: 'a long password' };
  const submitCredentials = async (device: typeof page, buttonName: string) => {
    for (const [label, text] of Object.entries(credentials)) await getField(device, label).fill(text);
    await device.getByRole('button', { name: buttonName, exact: true }).click();
  };
  await launchApp(page, '/sign-up');
  await submitCredentials(page, 'Create account');
  await page.getByRole('button', { name: 'Stairs, needs Pro' }).click();
  await page.getByRole('button', { name: 'Start 14-day free trial' }).click();
  await page.getByRole('button', { name: 'Stairs', exact: true }).click();
  await fillFields(page, { 'Total rise': '860', 'Available run': '1125' });
  await page.getByRole('button', { name: 'Save to job' }).click();
  await getField(page, 'Calculation name').fill('Garden steps');
  await getField(page, 'Job name').fill('Miller St deck');
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();

  const secondPage = await (await browser.newContext()).newPage();
  await launchApp(secondPage, '/sign-in');
  await submitCredentials(secondPage, 'Sign in');
  await openTab(secondPage, 'Jobs');
  await secondPage.getByRole('button', { name: /Miller St deck/ }).click();
  await secondPage.getByRole('button', { name: /^Garden steps/ }).click();

  await expect(getField(secondPage, 'Total rise')).toHaveValue('860');
  await expect(secondPage.getByRole('button', { name: /Your stair.*5 risers at 172 mm/i })).toBeVisible();
  await secondPage.context().close();
});

test('Next moves through the fields in reading order', async ({ page, openApp }) => {
  await openApp({ url: STAIRS_URL });
  await getField(page, 'Available run').click();

  await pressKey(page, 'Next');

  await expect(getField(page, 'Max riser')).toBeFocused();
});

test('a hardware keyboard replaces the selected value', async ({ page, openApp }) => {
  await openApp({ url: STAIRS_URL });
  await getField(page, 'Total rise').click();
  await expect(page.getByRole('group', { name: 'Keypad' })).toBeVisible();

  await page.keyboard.type('2,4 m', { delay: 20 });
  await page.keyboard.press('Enter');

  await expect(getField(page, 'Total rise')).toHaveValue('2400');
});

test('the drawing, the headline and the last field stay in view on a small phone', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp({ units: 'imperial', url: STAIRS_URL });

  await getField(page, 'Stringer width').click();

  await expect(page.getByRole('group', { name: 'Keypad' })).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Stringer width')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('14 risers at 7 1/2″')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: /stringer/i })).toBeInViewport({ ratio: 1 });
});

test('a pinch enlarges the drawing', async ({ page, context, openApp }) => {
  await openApp({ url: STAIRS_URL });
  const drawing = page.getByRole('img', { name: /risers/i });
  const measureWidestPath = () =>
    drawing.locator('path').evaluateAll((paths) => {
      const timberPaths = paths.filter((path) => path.getAttribute('fill') === '#F3D9A9');
      return Math.max(...timberPaths.map((path) => path.getBoundingClientRect().width));
    });
  await expect.poll(measureWidestPath).toBeGreaterThan(100);
  const fittedWidth = await measureWidestPath();
  const { x, y, width, height } = await drawing.boundingBox();
  const session = await context.newCDPSession(page);
  const sendTouches = (type, offsets: number[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + width / 2 + offset, y: y + height / 2 })),
    });

  await sendTouches('touchStart', [-20, 20]);
  for (let offset = 30; offset <= 120; offset += 10) await sendTouches('touchMove', [-offset, offset]);
  await sendTouches('touchEnd', []);

  await expect.poll(measureWidestPath).toBeGreaterThan(1.3 * fittedWidth);
});

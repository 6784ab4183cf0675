import { expect, type Page } from '@playwright/test';

import { getField, pressKey } from './calculator';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Fills the blank row with each text in turn, then hides the keypad. */
export async function addSegments(page: Page, texts: string[]) {
  for (const [index, text] of texts.entries()) await getField(page, `Segment ${index + 1}`).fill(text);
  await pressKey(page, 'Hide keypad');
}

/** Playwright can only grant a permission, so this uses the DevTools protocol. */
export async function denyMicrophone(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    permission: { name: 'microphone' },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
}

/** Waits until the open sheet has recorded for at least two seconds. */
export async function waitForRecording(page: Page) {
  await expect(page.getByRole('dialog').getByText(/^0:(0[2-9]|[1-5]\d)$/)).toBeVisible();
}

/** Sets the angles that the browser's motion stand-in reports. */
export async function setOrientation(page: Page, beta: number, gamma: number) {
  await page.evaluate(
    (angles) => window.dispatchEvent(new DeviceOrientationEvent('deviceorientation', angles)),
    { beta, gamma },
  );
}

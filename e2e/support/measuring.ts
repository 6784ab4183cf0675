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

/** Rocks the phone until the returned function is called, so that no calibration reading completes. */
export async function startRocking(page: Page) {
  const timerId = await page.evaluate(() =>
    window.setInterval(() => {
      const angles = { beta: 0, gamma: 10 * Math.sin(performance.now() / 200) };
      window.dispatchEvent(new DeviceOrientationEvent('deviceorientation', angles));
    }, 50),
  );
  return () => page.evaluate((id) => window.clearInterval(id), timerId);
}

/** From now until the next load, a timer that `method` starts with exactly `delayMs` never fires. */
export async function suppressTimers(page: Page, method: 'setInterval' | 'setTimeout', delayMs: number) {
  await page.evaluate(
    (timer) => {
      const startTimer = window[timer.method].bind(window);
      Object.assign(window, {
        [timer.method]: (handler: TimerHandler, timeout?: number, ...args: unknown[]) =>
          timeout === timer.delayMs ? 0 : startTimer(handler, timeout, ...args),
      });
    },
    { method, delayMs },
  );
}

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { TOUCH_TARGET } from '@/constants/theme';

import { expect, test, type AppFixtures } from './fixtures';

const PHONE_VIEWPORT = { width: 390, height: 844 };
/** The tablet is last, because its height resets the scroll offset of a short page. */
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 640 }, { width: 820, height: 1180 }];
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Time for `onLayout` and the render after it. */
const LAYOUT_DELAY_MS = 200;

export interface ScenarioTools extends AppFixtures {
  page: Page;
  /** Saves the page as it is now to `screenshots/<feature>/<state>-<scheme>-<width>.png`, and checks it for access. */
  capture(state: string): Promise<void>;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** The labels of visible controls that are smaller than a glove needs. */
function findSmallTargets(page: Page): Promise<string[]> {
  const selector = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab']
    .map((role) => `[role=${role}]`)
    .join();
  return page.locator(selector).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect();
          return (
            width > 0 &&
            Math.round(Math.min(width, height)) < minSize &&
            !control.closest('[data-testid="billing-panel"]')
          );
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    TOUCH_TARGET,
  );
}

/** Runs in the page. While `window.pendingCapture` is pending, long timeouts wait, so a message stays in view. */
function deferLongTimeouts(): void {
  const MIN_DEFERRED_DELAY_MS = 2_500;
  const scheduleTimeout = window.setTimeout;
  window.setTimeout = (callback, delay, ...args) =>
    delay >= MIN_DEFERRED_DELAY_MS
      ? scheduleTimeout(
          () => Promise.resolve(window.pendingCapture?.promise).then(() => callback(...args)),
          delay,
        )
      : scheduleTimeout(callback, delay, ...args);
}

async function captureState(page: Page, feature: string, state: string): Promise<void> {
  await page.evaluate(() => void (window.pendingCapture = Promise.withResolvers()));
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${feature}/${state}-${colorScheme}-${viewport.width}.png`,
        style: '[data-testid="billing-panel"] { display: none }',
      });
      if (viewport === PHONE_VIEWPORT) {
        expect.soft(await findSeriousViolations(page), `axe on ${state}, ${colorScheme}`).toEqual([]);
      }
    }
    expect.soft(await findSmallTargets(page), `targets on ${state} at ${viewport.width}`).toEqual([]);
  }
  await page.evaluate(() => window.pendingCapture.resolve());
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Declares one test per scenario. A scenario drives the app, and calls `capture` at each state. */
export function defineScreenshots(
  feature: string,
  scenarios: Record<string, (tools: ScenarioTools) => Promise<void>>,
): void {
  for (const [title, runScenario] of Object.entries(scenarios)) {
    test(`${feature}: ${title}`, async ({ page, openApp, openSecondDevice }) => {
      await page.addInitScript(deferLongTimeouts);
      await runScenario({
        page,
        openApp,
        openSecondDevice,
        capture: (state) => captureState(page, feature, state),
      });
    });
  }
}

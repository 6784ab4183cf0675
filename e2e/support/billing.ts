import type { Page } from '@playwright/test';

export const SUBSCRIBE_YEARLY = 'Subscribe for $39.99 a year';
export const START_TRIAL = 'Start 14-day free trial';

/** Presses the command `label` of dev/BillingPanel.tsx, and waits for it to finish. */
export async function runBillingCommand(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'Fake billing' }).click();
  const panel = page.getByRole('dialog', { name: 'Fake billing' });
  await panel.getByLabel(label, { exact: true }).click();
  await panel.waitFor({ state: 'hidden' });
}

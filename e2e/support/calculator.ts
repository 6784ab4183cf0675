import type { Page } from '@playwright/test';

import type { CalculationKind } from '@/lib/calculators/calculator-model';

import type { ServerAccount } from './server-account';

const KEY_NAMES = { ' ': 'space', "'": 'Feet', '"': 'Inches', '/': 'Over', '+': 'Plus', '-': 'Minus' };

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function pressKey(page: Page, name: string) {
  await page.getByRole('group', { name: 'Keypad' }).getByRole('button', { name, exact: true }).click();
}

/** Taps the field, then one keypad key per character. The keypad stays open. */
export async function typeOnKeypad(page: Page, label: string, text: string) {
  await getField(page, label).click();
  for (const character of text) await pressKey(page, KEY_NAMES[character] ?? character);
}

/** Fills fields by label, as a paste does, then hides the keypad. */
export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
  await pressKey(page, 'Hide keypad');
}

/** Chooses a tab, a segment or a preset chip. */
export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Scrolls every list back to its start, where the drawing and the result are. */
export async function scrollToTop(page: Page) {
  await page.locator('div').evaluateAll((elements) => {
    for (const element of elements) element.scrollTop = 0;
  });
}

/** The `openApp` options that open a saved calculation. `inputs` is the stored column, with its `schemaVersion`. */
export function createSavedCalculationOptions(
  kind: CalculationKind,
  title: string,
  inputs: Record<string, unknown>,
) {
  const row = { jobId: null, kind, title, inputs, results: {}, unitsAtSave: 'metric' } as const;
  return {
    seed: (account: ServerAccount) => account.insertRow('calculations', row),
    url: ({ id }: { id: string }) => `/tools/${kind}?calculationId=${id}`,
  };
}

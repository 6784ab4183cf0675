import type { Page } from '@playwright/test';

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

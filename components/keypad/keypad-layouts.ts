import type { EditKey } from '@/lib/keypad/apply-key';

import type { IconName } from '../Icon';

export type KeypadLayoutName = 'metric' | 'imperial' | 'number';

export interface KeyDefinition {
  /** Shown, unless there is an `icon`, and spoken, unless there is a `spokenLabel`. */
  label: string;
  spokenLabel?: string;
  icon?: IconName;
  action: EditKey | { type: 'next' } | { type: 'hide' };
  isDigit?: boolean;
}

function createDigitKeys(...digits: string[]): KeyDefinition[] {
  return digits.map((text) => ({ label: text, action: { type: 'text', text }, isDigit: true }));
}

function createFractionKeys(...fractions: string[]): KeyDefinition[] {
  return fractions.map((text) => ({ label: text, action: { type: 'fraction', text } }));
}

const FEET: KeyDefinition = { label: 'ft ′', spokenLabel: 'Feet', action: { type: 'unit', text: '′' } };
const INCHES: KeyDefinition = { label: 'in ″', spokenLabel: 'Inches', action: { type: 'unit', text: '″' } };
const MILLIMETRES: KeyDefinition = {
  label: 'mm',
  spokenLabel: 'Millimetres',
  action: { type: 'unit', text: 'mm' },
};
const METRES: KeyDefinition = { label: 'm', spokenLabel: 'Metres', action: { type: 'unit', text: 'm' } };
const PLUS: KeyDefinition = { label: 'Plus', icon: 'add', action: { type: 'operator', text: '+' } };
const MINUS: KeyDefinition = { label: 'Minus', icon: 'remove', action: { type: 'operator', text: '−' } };
const SLASH: KeyDefinition = { label: '/', spokenLabel: 'Over', action: { type: 'text', text: '/' } };
const SPACE: KeyDefinition = { label: 'space', action: { type: 'text', text: ' ' } };
const BACKSPACE: KeyDefinition = {
  label: 'Backspace',
  icon: 'backspace-outline',
  action: { type: 'backspace' },
};
const CLEAR: KeyDefinition = { label: 'Clear', action: { type: 'clear' } };
const HIDE: KeyDefinition = { label: 'Hide keypad', icon: 'chevron-down', action: { type: 'hide' } };
const NEXT: KeyDefinition = { label: 'Next', action: { type: 'next' } };

/** Backspace, Hide and Next keep their corner in every layout. */
export const KEYPAD_LAYOUTS: Record<KeypadLayoutName, KeyDefinition[][]> = {
  imperial: [
    createFractionKeys('1/2', '1/4', '3/4', '/8', '/16'),
    [...createDigitKeys('7', '8', '9'), FEET, BACKSPACE],
    [...createDigitKeys('4', '5', '6'), INCHES, PLUS],
    [...createDigitKeys('1', '2', '3'), SLASH, MINUS],
    [...createDigitKeys('.', '0'), SPACE, HIDE, NEXT],
  ],
  metric: [
    [...createDigitKeys('7', '8', '9'), MILLIMETRES, BACKSPACE],
    [...createDigitKeys('4', '5', '6'), METRES, PLUS],
    [...createDigitKeys('1', '2', '3'), CLEAR, MINUS],
    [...createDigitKeys('.', '0', '00'), HIDE, NEXT],
  ],
  number: [
    [...createDigitKeys('7', '8', '9'), BACKSPACE],
    [...createDigitKeys('4', '5', '6'), CLEAR],
    [...createDigitKeys('1', '2', '3'), HIDE],
    [...createDigitKeys('.', '0', '00'), NEXT],
  ],
};

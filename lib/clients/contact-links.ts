/** Zero-width and text-direction characters, which come with text copied from a contacts app. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** A note that holds digits: brackets that no digit follows, or a time such as `7am`. */
const PHONE_NOTE_PATTERN = /\([^()]*\)(?![\s.\-\u2010-\u2015]*\d)|\s\d{1,2}(?:[:.]\d\d)?\s?[ap]m\b/gi;
/** Digits and their separators, up to a note, an extension or a second number. */
const PHONE_NUMBER_PATTERN = /\+?[\s(]*\d(?:[\d\s().\-\u2010-\u2015]|\/(?=\d))*/g;
/** Skips a label such as `Unit 2:`. */
const MIN_PHONE_DIGIT_COUNT = 3;

/** Dials the first number in `phone`. Returns null if there is none. */
export function createPhoneUrl(phone: string): string | null {
  const text = phone.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(PHONE_NOTE_PATTERN, ',');
  const number = text
    .match(PHONE_NUMBER_PATTERN)
    ?.find((candidate) => candidate.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT);
  if (number === undefined) return null;
  // In `+44 (0)20 …` the trunk prefix is not dialled.
  const dialledNumber = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialledNumber.replace(/[^+\d]/g, '')}`;
}

/** The bare address in `Name <address>` or `mailto:address`, which is how mail apps copy one. */
export function extractEmailAddress(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/^[^<>]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '')
    .trim();
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Opens Apple Maps on iOS, and the user's map app on Android. */
export function createMapUrl(address: string, platform: string): string {
  const query = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  return platform === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`;
}

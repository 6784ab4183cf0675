/** Digits and their separators, up to a note, an extension or a second number. */
const PHONE_NUMBER_PATTERN = /\+?[\s(]*\d(?:[\d\s().\-\u2010-\u2015]|\/(?=\d))*/;

/** Dials the first number in `phone`. Returns null if there is none. */
export function createPhoneUrl(phone: string): string | null {
  const [number] = PHONE_NUMBER_PATTERN.exec(phone.normalize('NFKC')) ?? [];
  if (number === undefined) return null;
  // In `+44 (0)20 …` the trunk prefix is not dialled.
  const dialledNumber = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialledNumber.replace(/[^+\d]/g, '')}`;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Opens Apple Maps on iOS, and the user's map app on Android. */
export function createMapUrl(address: string, platform: string): string {
  const query = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  return platform === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`;
}

export type EditKey =
  | { type: 'text'; text: string }
  /** A whole fraction, such as `1/2`, or a denominator, such as `/16`. */
  | { type: 'fraction'; text: string }
  | { type: 'unit'; text: '′' | '″' | 'mm' | 'm' }
  | { type: 'operator'; text: '+' | '−' }
  | { type: 'backspace' }
  | { type: 'clear' };

/** What one backspace removes: a unit or an operator with its spaces, or else one character. */
const LAST_TOKEN_PATTERN = /(?: ?[+−] ?| ?mm| m|.)$/u;
const TRAILING_OPERATOR_PATTERN = / ?[+−] ?$/;

function appendFraction(text: string, fraction: string): string {
  if (fraction.startsWith('/')) return text + fraction;
  const inchMark = text.endsWith('″') ? '″' : '';
  const wholeText = inchMark ? text.slice(0, -1) : text;
  return `${wholeText}${/[^ ]$/.test(wholeText) ? ' ' : ''}${fraction}${inchMark}`;
}

/**
 * Returns a field's text after one key. While `isSelected`, which a field is until its first key, a
 * number replaces the text and an operator continues it.
 */
export function applyKey(text: string, key: EditKey, isSelected: boolean): string {
  const keptText = isSelected ? '' : text;
  switch (key.type) {
    case 'text':
      return keptText + key.text;
    case 'fraction':
      return appendFraction(keptText, key.text);
    case 'unit':
      return text.trimEnd() + (key.text.startsWith('m') ? ` ${key.text}` : key.text);
    case 'operator':
      return text === '' ? text : `${text.replace(TRAILING_OPERATOR_PATTERN, '').trimEnd()} ${key.text} `;
    case 'backspace':
      return keptText.replace(LAST_TOKEN_PATTERN, '');
    case 'clear':
      return '';
  }
}

/**
 * Puts a no-break space before each fraction, since `3 13/16″` split over two lines reads as two
 * lengths, and before each `mm`, `m` or `h`. In a sentence, inches also stay with their feet. A length
 * alone may break after its feet, as it must in a narrow table cell.
 */
export function preventLengthBreaks(text: string): string {
  const joinedText = text.replace(/(\d) (?=\d+\/\d|(?:mm|m|h)\b)/g, '$1\u00A0');
  return /[a-z]/i.test(text) ? joinedText.replace(/′ (?=\d)/g, '′\u00A0') : joinedText;
}

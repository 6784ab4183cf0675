/**
 * Puts a no-break space before each fraction and each `mm`, since `3 13/16″` split over two lines reads
 * as two lengths.
 */
export function preventLengthBreaks(text: string): string {
  return text.replace(/(\d) (?=\d+\/\d|mm\b)/g, '$1\u00A0');
}

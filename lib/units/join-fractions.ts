/** Puts a no-break space before each fraction, since `3 13/16″` split over two lines reads as two lengths. */
export function joinFractions(text: string): string {
  return text.replace(/(\d) (?=\d+\/\d)/g, '$1\u00A0');
}

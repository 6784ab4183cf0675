/** Advance widths of Space Grotesk SemiBold in thousandths of an em, for character codes 32 to 126. */
const ASCII_WIDTHS = [
  255, 287, 492, 634, 608, 761, 594, 284, 393, 387, 535, 620, 284, 438, 287, 384, 646, 444, 596, 607, 633,
  600, 617, 556, 606, 617, 287, 287, 620, 620, 620, 579, 1017, 633, 663, 643, 665, 556, 535, 661, 656, 259,
  606, 622, 543, 878, 668, 674, 603, 674, 632, 608, 588, 671, 618, 892, 642, 621, 576, 352, 384, 352, 620,
  620, 292, 577, 639, 589, 639, 581, 437, 639, 615, 261, 263, 558, 261, 855, 615, 613, 639, 639, 391, 525,
  457, 615, 546, 788, 592, 615, 519, 458, 253, 458, 620,
];
const FIRST_ASCII_CODE = 32;

/** The font's own space is so narrow that `1 9/16` reads as `19/16`. In ems. */
export const EXTRA_WORD_SPACING = 0.15;

const SYMBOL_WIDTHS: Record<string, number> = {
  '′': 225,
  '″': 403,
  '°': 391,
  '×': 620,
  '·': 210,
  '²': 365,
  '³': 366,
  Ø: 674,
  '−': 620,
  '–': 590,
  '…': 769,
  '½': 824,
  '¼': 826,
  '¾': 892,
  '’': 284,
};

/** Other characters may come from a fallback font, so they are assumed to be a full em wide. */
const UNKNOWN_WIDTH = 1000;

/** The distance from the vertical centre of digits and capitals to the baseline, in ems. */
export const BASELINE_OFFSET = 0.35;

export function measureText(text: string, fontSize: number): number {
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    width +=
      ASCII_WIDTHS[text.charCodeAt(index) - FIRST_ASCII_CODE] ??
      SYMBOL_WIDTHS[text.charAt(index)] ??
      UNKNOWN_WIDTH;
    if (text.charAt(index) === ' ') width += EXTRA_WORD_SPACING * 1000;
  }
  return (width * fontSize) / 1000;
}

/** Shortens `text` with an ellipsis until it is at most `maxWidth` wide. */
export function truncateText(text: string, fontSize: number, maxWidth: number): string {
  if (measureText(text, fontSize) <= maxWidth) return text;
  let prefix = '';
  for (const character of text) {
    if (measureText(`${prefix}${character}…`, fontSize) > maxWidth) break;
    prefix += character;
  }
  return `${prefix.trimEnd()}…`;
}

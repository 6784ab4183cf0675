import { MM_PER_FOOT, MM_PER_INCH, type UnitSystem } from './unit-preferences';

export const MM_PER_UNIT = { mm: 1, cm: 10, m: 1000, "'": MM_PER_FOOT, '"': MM_PER_INCH } as const;

export type LengthUnit = keyof typeof MM_PER_UNIT;

/** A number and the unit typed after it. */
export interface Quantity {
  amount: number;
  unit: LengthUnit | undefined;
  /** The index after the unit, or after the number when there is no unit. */
  endIndex: number;
  /** Present when the number has two readings, as an improper fraction does: it is usually a missed space. */
  correction?: Correction;
}

/** Replaces the text from `startIndex` up to `endIndex`. */
export interface Correction {
  startIndex: number;
  endIndex: number;
  replacement: string;
}

const FRACTION_PATTERN = /^(?:(\d+)([ -]))?(\d+) ?\/ ?(\d+)/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d*)?(?![\d/])/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?(?![\d/])/;
const DECIMAL_PATTERN = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)/;
const UNIT_PATTERN = /^ ?(mm|cm|m|'|")/;

/** Reduces every spelling of a unit, fraction, dash and space to one form. `−` stays distinct. */
export function normalizeLengthText(text: string): string {
  return text
    .toLowerCase()
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, '$1 ')
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => `${fraction.normalize('NFKC')} `)
    .replace(/⁄/g, '/')
    .replace(/[‐-—]/g, '-')
    .replace(/[‘’′]|feet|foot|ft(?:\.(?!\d))?/g, "'")
    .replace(/[“”″]|''|inch(?:es)?|in(?:\.(?!\d))?/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isImperialUnit(unit: LengthUnit | undefined, unitSystem: UnitSystem): boolean {
  return unit === undefined ? unitSystem === 'imperial' : unit === "'" || unit === '"';
}

function readUnit(text: string, index: number): Pick<Quantity, 'unit' | 'endIndex'> {
  const match = UNIT_PATTERN.exec(text.slice(index));
  return { unit: match?.[1] as LengthUnit | undefined, endIndex: index + (match?.[0].length ?? 0) };
}

/** Reads `361/2` as `36 1/2`. When no split of the digits is a tape fraction, keeps the value. */
function suggestMixedNumber(whole: number, numeratorDigits: string, denominator: number): string {
  for (let index = 1; whole === 0 && index < numeratorDigits.length; index++) {
    const numerator = Number(numeratorDigits.slice(index));
    if (numerator < denominator && numerator % 2 === 1 && numeratorDigits[index] !== '0') {
      return `${numeratorDigits.slice(0, index)} ${numerator}/${denominator}`;
    }
  }
  const remainder = Number(numeratorDigits) % denominator;
  const carriedWhole = whole + Math.floor(Number(numeratorDigits) / denominator);
  return remainder === 0 ? `${carriedWhole}` : `${carriedWhole} ${remainder}/${denominator}`;
}

function readFraction(text: string, index: number, unitSystem: UnitSystem): Quantity | undefined {
  const match = FRACTION_PATTERN.exec(text.slice(index));
  if (!match) return undefined;
  const [matchedText, wholeDigits = '0', separator, numeratorDigits = '', denominatorDigits] = match;
  const whole = Number(wholeDigits);
  const numerator = Number(numeratorDigits);
  const denominator = Number(denominatorDigits);
  const numberEndIndex = index + matchedText.length;
  const { unit, endIndex } = readUnit(text, numberEndIndex);
  const isSubtraction = separator === '-' && !isImperialUnit(unit, unitSystem);
  if (denominator === 0 || isSubtraction) return undefined;

  const quantity = { amount: whole + numerator / denominator, unit, endIndex };
  if (numerator < denominator) return quantity;
  const replacement = suggestMixedNumber(whole, numeratorDigits, denominator);
  return { ...quantity, correction: { startIndex: index, endIndex: numberEndIndex, replacement } };
}

function readDecimal(text: string, index: number, unitSystem: UnitSystem): Quantity | undefined {
  const rest = text.slice(index);
  const commaGrouped = COMMA_GROUPED_PATTERN.exec(rest)?.[0];
  const grouped = commaGrouped ?? SPACE_GROUPED_PATTERN.exec(rest)?.[0];
  const groupedSuffix = readUnit(text, index + (grouped?.length ?? 0));
  // No length reaches 1,000 m, so the comma of `2,400 m` is a decimal separator.
  const isGrouped = grouped !== undefined && !(commaGrouped && groupedSuffix.unit === 'm');
  if (isGrouped && !isImperialUnit(groupedSuffix.unit, unitSystem)) {
    const digits = commaGrouped ? grouped.replace(/,/g, '') : grouped.replace(/ /g, '').replace(',', '.');
    return { amount: Number(digits), ...groupedSuffix };
  }

  const digits = DECIMAL_PATTERN.exec(rest)?.[0];
  if (digits === undefined) return undefined;
  const replacement = digits.replace(',', '.');
  const quantity = { amount: Number(replacement), ...readUnit(text, index + digits.length) };
  if (!isGrouped || !commaGrouped) return quantity;
  // `1,125` inches is more likely 1 1/8″ than 93′ 9″.
  return { ...quantity, correction: { startIndex: index, endIndex: index + digits.length, replacement } };
}

/** Reads the quantity that starts at `index` of normalized `text`. */
export function readQuantity(text: string, index: number, unitSystem: UnitSystem): Quantity | undefined {
  return readFraction(text, index, unitSystem) ?? readDecimal(text, index, unitSystem);
}

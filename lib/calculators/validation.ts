import { MAX_ITEM_COUNT, MAX_LENGTH_MM } from '@/constants/limits';

export interface ValueRange {
  /** A length is in millimetres. Any other number is in its field's own unit, such as degrees. */
  valueType: 'length' | 'integer' | 'number';
  minimum: number;
  maximum: number;
}

/** Another input can narrow the range, as a nosing does a run. */
export interface OutOfRangeError extends ValueRange {
  code: 'out_of_range';
  /** Dotted path of the input, such as `nosingMm` or `segments.2.depthMm`. */
  field: string;
}

export interface TooManyItemsError {
  code: 'too_many_items';
  /** The input to change, where one is the likely cause. */
  field?: string;
  maximum: number;
}

/** Lengths that differ by less than this are equal. It absorbs floating-point noise only. */
export const LENGTH_TOLERANCE_MM = 1e-6;

const COUNT_TOLERANCE = 1e-9;

export function createRangeError(field: string, range: ValueRange): OutOfRangeError {
  return { code: 'out_of_range', field, ...range };
}

export function createLengthRangeError(field: string, minimum = 0, maximum = MAX_LENGTH_MM): OutOfRangeError {
  return createRangeError(field, { valueType: 'length', minimum, maximum });
}

// Each check returns an error or undefined, so that checks chain with `??`. NaN fails them all.

/** Requires `minimum < value < maximum`. */
export function checkExclusiveRange(
  field: string,
  value: number,
  range: ValueRange,
): OutOfRangeError | undefined {
  return value > range.minimum && value < range.maximum ? undefined : createRangeError(field, range);
}

/** Requires `minimum <= value <= maximum`. */
export function checkInclusiveRange(
  field: string,
  value: number,
  range: ValueRange,
): OutOfRangeError | undefined {
  return value >= range.minimum && value <= range.maximum ? undefined : createRangeError(field, range);
}

export function checkLength(field: string, lengthMm: number, minimum = 0): OutOfRangeError | undefined {
  return checkExclusiveRange(field, lengthMm, { valueType: 'length', minimum, maximum: MAX_LENGTH_MM });
}

/** For a length where zero means "none". */
export function checkLengthOrZero(field: string, lengthMm: number): OutOfRangeError | undefined {
  return lengthMm === 0 ? undefined : checkLength(field, lengthMm);
}

/** Requires an integer from `minimum` to `maximum`. */
export function checkInteger(
  field: string,
  value: number,
  minimum: number,
  maximum: number,
): OutOfRangeError | undefined {
  const integer = Number.isInteger(value) ? value : NaN;
  return checkInclusiveRange(field, integer, { valueType: 'integer', minimum, maximum });
}

export function checkItemLimit(itemCount: number, field?: string): TooManyItemsError | undefined {
  if (itemCount <= MAX_ITEM_COUNT) return undefined;
  return { code: 'too_many_items', field, maximum: MAX_ITEM_COUNT };
}

/** For a typed quantity: an integer from `minimum`, and `too_many_items` past the item limit. */
export function checkCount(
  field: string,
  count: number,
  minimum = 1,
): OutOfRangeError | TooManyItemsError | undefined {
  if (count > MAX_ITEM_COUNT) return checkItemLimit(count, field);
  return checkInteger(field, count, minimum, MAX_ITEM_COUNT);
}

/** Returns the first error that `checkItem` finds. */
export function checkEach<Item, Failure>(
  items: readonly Item[],
  checkItem: (item: Item, index: number) => Failure | undefined,
): Failure | undefined {
  for (const [index, item] of items.entries()) {
    const error = checkItem(item, index);
    if (error) return error;
  }
  return undefined;
}

/** `Math.ceil`, except that 15.000000000000002 gives 15. */
export function ceilWithTolerance(value: number): number {
  return Math.ceil(value - COUNT_TOLERANCE) || 0;
}

/** `Math.floor`, except that 14.999999999999998 gives 15. */
export function floorWithTolerance(value: number): number {
  return Math.floor(value + COUNT_TOLERANCE);
}

import { measureText } from '@/lib/diagram/text-metrics';

/** The size of a fraction, relative to the whole number before it. */
export const FRACTION_SCALE = 0.62;

export interface FittedMark {
  wholeText: string;
  /** Empty unless the mark has both a whole number and a fraction. */
  fractionText: string;
  fontSize: number;
}

/** Tabular figures share one width, which that of the zero bounds. */
function measureEms(text: string): number {
  return measureText(text.replace(/\d/g, '0'), 1);
}

/** The largest size at which `text` fits on one line of `width`. */
export function fitFontSize(text: string, width: number): number {
  return Math.floor(width / measureEms(text));
}

/** Finds the largest size, up to `maxFontSize`, at which `text` fits `width` with its fraction scaled down. */
export function fitMark(text: string, width: number, maxFontSize: number): FittedMark {
  const fractionText = / (\d+\/\d+″)$/.exec(text)?.[1] ?? '';
  const wholeText = text.slice(0, text.length - fractionText.length);
  const widthEms = measureEms(wholeText) + measureEms(fractionText) * FRACTION_SCALE;
  return { wholeText, fractionText, fontSize: Math.min(maxFontSize, Math.floor(width / widthEms)) };
}

const MAX_DURATION_TEXT_LENGTH = 40;
const DECIMAL = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const HOUR_UNIT = '(?:h|hrs?|hours?)';
const MINUTE_UNIT = '(?:m|mins?|minutes?)';

/** Each pattern captures the hours, then the minutes. */
const DURATION_PATTERNS = [
  new RegExp(String.raw`^(\d*):([0-5]\d) ?${HOUR_UNIT}?$`),
  new RegExp(`^${DECIMAL} ?${HOUR_UNIT}?$`),
  new RegExp(String.raw`^(\d+) ?${HOUR_UNIT},? ?([0-5]?\d) ?${MINUTE_UNIT}?$`),
  new RegExp(String.raw`^()(\d+) ?${MINUTE_UNIT}$`),
];

/** Parses `7:30`, `7.5`, `7,5`, `7h 30m` or `45m` into whole minutes. Returns null for other text. */
export function parseDuration(text: string): number | null {
  if (text.length > MAX_DURATION_TEXT_LENGTH) return null;
  const normalizedText = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  for (const pattern of DURATION_PATTERNS) {
    const match = pattern.exec(normalizedText);
    if (!match) continue;
    const [, hours = '', minutes = ''] = match;
    return Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
  }
  return null;
}

/** Like `parseDuration`, except that a bare integer is minutes and empty text is 0. */
export function parseBreak(text: string): number | null {
  const trimmedText = text.normalize('NFKC').trim();
  if (/^\d*$/.test(trimmedText)) return Number(trimmedText);
  // A bare decimal could be either minutes or hours.
  return /^[\d.,]+$/.test(trimmedText) ? null : parseDuration(trimmedText);
}

/** `21 h 30 m`, or `45 m` under an hour. */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} m`;
  return `${Math.floor(minutes / 60)} h ${padTwoDigits(minutes % 60)} m`;
}

/** `formatDuration` for a sum of entries, which shows zero as `0 h`. */
export function formatTotalDuration(minutes: number): string {
  return minutes > 0 ? formatDuration(minutes) : '0 h';
}

/** `7:30`. */
export function formatCompactDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** `2:14:08`. A negative `elapsedMs`, from a clock that was set back, shows as zero. */
export function formatStopwatch(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return `${formatCompactDuration(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

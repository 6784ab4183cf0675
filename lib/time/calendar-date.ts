import { addDays, format, isValid, parseISO, startOfWeek, type Day } from 'date-fns';

const DAYS_PER_WEEK = 7;

// A calendar date is `yyyy-MM-dd` text, and a clock time is `HH:mm` text. Neither has a time zone.

/** The date of `instant` in the device's time zone. */
export function getCalendarDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** The time of `instant` in the device's time zone. */
export function getClockTime(instant: Date): string {
  return format(instant, 'HH:mm');
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/**
 * The instant at which the device's clock shows `clockTime` on `date`. A time that a daylight-saving
 * change repeats resolves to its first occurrence, and one that it skips moves forward by the gap.
 */
export function createInstant(date: string, clockTime: string): Date {
  return parseISO(`${date}T${clockTime}`);
}

/**
 * An instant near `now` whose clock shows `clockTime`, for a picker that takes a `Date`. If a
 * daylight-saving change skips that time today, it is tomorrow's.
 */
export function createClockInstant(clockTime: string, now: Date): Date {
  const today = getCalendarDate(now);
  const instant = createInstant(today, clockTime);
  return getClockTime(instant) === clockTime ? instant : createInstant(addCalendarDays(today, 1), clockTime);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getCalendarDate(addDays(parseISO(date), dayCount));
}

/** `weekStartsOn` is 0 for Sunday. */
export function getWeekStart(date: string, weekStartsOn: Day): string {
  return getCalendarDate(startOfWeek(parseISO(date), { weekStartsOn }));
}

export function addCalendarWeeks(date: string, weekCount: number): string {
  return addCalendarDays(date, weekCount * DAYS_PER_WEEK);
}

export function getWeekEnd(weekStart: string): string {
  return addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(weekStart, index));
}

import { format, getYear, parseISO } from 'date-fns';

import type { DateTimeSettings } from '@/lib/services/picker-services';

import { getCalendarDate, getWeekEnd } from './calendar-date';
import { formatDuration } from './duration';
import { needsEndTime, type EntryTimes } from './worked-time';

/** Dates are `yyyy-MM-dd`. The examples are for en-GB with a 24-hour clock. */
export interface TimeFormatter {
  /** `Fri 8 Jan`, with the year if it is not the current one. */
  formatDate(date: string): string;
  /** `Fri`. */
  formatWeekday(date: string): string;
  /** `4 Jan – 10 Jan`, with the year if it is not the current one. */
  formatWeek(weekStart: string): string;
  /** `15:30`. */
  formatClock(instant: Date | string): string;
  /** The parts of `7:00–15:30 · 30 m break` that apply to `entry`. */
  describeTimes(entry: EntryTimes): string[];
}

/** Joined by no-break spaces, so that a line never ends in what reads as worked time. */
function formatBreak(breakMinutes: number): string {
  return `${formatDuration(breakMinutes)} break`.replaceAll(' ', '\u00a0');
}

export function createTimeFormatter(settings: DateTimeSettings, getNow: () => Date): TimeFormatter {
  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: string) => string {
    // UTC on both sides keeps the date the same in every time zone.
    const dateFormat = new Intl.DateTimeFormat(settings.locale, { ...options, timeZone: 'UTC' });
    return (date) => dateFormat.format(new Date(`${date}T12:00:00Z`));
  }

  function createYearAwareFormat(options: Intl.DateTimeFormatOptions): (date: string) => string {
    const formatWithoutYear = createDateFormat(options);
    const formatWithYear = createDateFormat({ ...options, year: 'numeric' });
    return (date) =>
      (getYear(parseISO(date)) === getYear(getNow()) ? formatWithoutYear : formatWithYear)(date);
  }

  function formatClock(instant: Date | string): string {
    return format(instant, settings.is24HourClock ? 'H:mm' : 'h:mm\u00a0aaa');
  }

  function describeRange({ startAt, endAt }: EntryTimes): string | null {
    if (startAt === null) return null;
    if (endAt === null || needsEndTime({ startAt, endAt })) return `From ${formatClock(startAt)}`;
    const isSameDay = getCalendarDate(new Date(startAt)) === getCalendarDate(new Date(endAt));
    return `${formatClock(startAt)}–${formatClock(endAt)}${isSameDay ? '' : ' next day'}`;
  }

  const formatDayAndMonth = createYearAwareFormat({ day: 'numeric', month: 'short' });
  return {
    formatDate: createYearAwareFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatWeekday: createDateFormat({ weekday: 'short' }),
    formatWeek: (weekStart) =>
      `${formatDayAndMonth(weekStart)} – ${formatDayAndMonth(getWeekEnd(weekStart))}`,
    formatClock,
    describeTimes(entry) {
      const breakText = entry.breakMinutes > 0 ? formatBreak(entry.breakMinutes) : null;
      return [describeRange(entry), breakText].filter((part) => part !== null);
    },
  };
}

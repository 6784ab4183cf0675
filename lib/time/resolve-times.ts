import { millisecondsInMinute } from 'date-fns/constants';

import type { TimeEntry } from '@/lib/database/rows';
import { createFailure, createSuccess, type Result } from '@/lib/result';

import { addCalendarDays, createInstant, getCalendarDate } from './calendar-date';
import { parseBreak, parseDuration } from './duration';
import { createEntryDraft, type EntryDraft } from './entry-draft';
import { getElapsedMinutes, MAX_ENTRY_MINUTES, type EntryTimes } from './worked-time';

export type EntryErrors = Partial<Record<keyof EntryDraft, string>>;

/** The part of an entry that does not depend on its break. */
interface Span {
  start: Date | null;
  end: Date | null;
  /** Null while the timer runs. */
  elapsedMinutes: number | null;
}

const OVER_LIMIT_MESSAGE = 'One entry can be 24 hours at most.';

/** Validates the time fields of `draft`. `original` is the entry being edited, or null for a new one. */
export function resolveEntryTimes(
  draft: EntryDraft,
  original: TimeEntry | null,
  now: Date,
): Result<EntryTimes, EntryErrors> {
  const span = resolveSpan(draft, original, now);
  const breakMinutes = parseBreak(draft.breakText);
  if (breakMinutes === null) {
    return createFailure({ ...(span.ok ? {} : span.error), breakText: 'Type whole minutes, like 30.' });
  }
  if (!span.ok) return span;

  const { start, end, elapsedMinutes } = span.value;
  if (breakMinutes > 0 && breakMinutes >= (elapsedMinutes ?? MAX_ENTRY_MINUTES)) {
    return createFailure({ breakText: 'The break must be shorter than the entry.' });
  }
  return createSuccess({
    date: draft.date,
    startAt: start && start.toISOString(),
    endAt: end && end.toISOString(),
    minutes: elapsedMinutes === null ? 0 : elapsedMinutes - breakMinutes,
    breakMinutes,
    running: draft.mode === 'running',
  });
}

function resolveSpan(draft: EntryDraft, original: TimeEntry | null, now: Date): Result<Span, EntryErrors> {
  if (draft.mode === 'duration') return resolveDuration(draft.durationText);

  const { start, end, isUnchanged } = resolveInstants(draft, original);
  if (draft.mode === 'running' && start) {
    if (start > now && !isUnchanged)
      return createFailure({ startTime: 'A timer can’t start in the future.' });
    return createSuccess({ start, end: null, elapsedMinutes: null });
  }
  if (!start || !end) {
    return createFailure({
      ...(start ? {} : { startTime: 'Choose a start time.' }),
      ...(end ? {} : { endTime: 'Choose an end time.' }),
    });
  }

  const elapsedMinutes = getElapsedMinutes(start, end);
  if (elapsedMinutes < 0) {
    return createFailure({
      endTime: 'The end is before the start. If you worked past midnight, turn on “Ends next day”.',
    });
  }
  if (elapsedMinutes === 0 && !isUnchanged) {
    return createFailure({ endTime: 'The end is the same as the start.' });
  }
  if (elapsedMinutes > MAX_ENTRY_MINUTES) {
    return createFailure({
      endTime: `${OVER_LIMIT_MESSAGE} If you finished the same day, turn off “Ends next day”. If not, split it into two.`,
    });
  }
  return createSuccess({ start, end, elapsedMinutes });
}

function resolveDuration(durationText: string): Result<Span, EntryErrors> {
  const elapsedMinutes = parseDuration(durationText);
  if (!elapsedMinutes) return createFailure({ durationText: 'Type the hours, like 7:30, 7.5 or 7h 30m.' });
  if (elapsedMinutes > MAX_ENTRY_MINUTES) {
    return createFailure({ durationText: `${OVER_LIMIT_MESSAGE} For minutes, add an m, like 45m.` });
  }
  return createSuccess({ start: null, end: null, elapsedMinutes });
}

/**
 * An end or start that the user did not change keeps its stored instant. Rebuilding it from the clock
 * time would move it by an hour if it lies in the hour that a daylight-saving change repeats.
 */
function resolveInstants(
  draft: EntryDraft,
  original: TimeEntry | null,
): { start: Date | null; end: Date | null; isUnchanged: boolean } {
  const loaded = original?.date === draft.date ? createEntryDraft(original) : null;
  const storedStart = loaded && original?.startAt ? new Date(original.startAt) : null;
  const storedEnd = loaded?.endTime && original?.endAt ? new Date(original.endAt) : null;
  const isStartUnchanged = loaded?.startTime === draft.startTime;
  const isEndUnchanged = loaded?.endTime === draft.endTime && loaded.endsNextDay === draft.endsNextDay;
  if (isStartUnchanged && isEndUnchanged) return { start: storedStart, end: storedEnd, isUnchanged: true };

  // After travel, the stored start can fall on another local date than `draft.date`.
  const startDate = storedStart ? getCalendarDate(storedStart) : draft.date;
  const endDate = addCalendarDays(startDate, draft.endsNextDay ? 1 : 0);
  return {
    start: selectInstant(isStartUnchanged ? storedStart : null, startDate, draft.startTime),
    end: selectInstant(isEndUnchanged ? storedEnd : null, endDate, draft.endTime),
    isUnchanged: false,
  };
}

/** Drops the seconds of `storedInstant`, so that the total agrees with the two clock times shown. */
function selectInstant(storedInstant: Date | null, date: string, clockTime: string | null): Date | null {
  // `startOfMinute` works in local time, and would move an instant in a repeated hour.
  if (storedInstant)
    return new Date(storedInstant.getTime() - (storedInstant.getTime() % millisecondsInMinute));
  return clockTime === null ? null : createInstant(date, clockTime);
}

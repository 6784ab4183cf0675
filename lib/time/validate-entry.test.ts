/**
 * @jest-environment ./test/time-zone-environment.js
 * @jest-environment-options {"timeZone": "Europe/Helsinki"}
 */
import { SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { createEmptyEntryDraft, createEntryDraft } from './entry-draft';
import { validateEntryDraft } from './validate-entry';

const NOW = new Date('2026-03-02T10:00:00Z');

function validateNewEntry(changes) {
  return validateEntryDraft({ ...createEmptyEntryDraft('job', '2026-03-02'), ...changes }, null, NOW);
}

function validateEdit(entryValues, changes) {
  const entry = { ...SAMPLE_TIME_ENTRY, id: 'entry', updatedAt: '', deletedAt: null, ...entryValues };
  return validateEntryDraft({ ...createEntryDraft(entry), ...changes }, entry, NOW);
}

describe('a new entry', () => {
  test('deducts the break from the time between the start and the end', () => {
    expect(validateNewEntry({ startTime: '07:00', endTime: '15:30', breakText: '30' }).value).toEqual({
      jobId: 'job',
      date: '2026-03-02',
      startAt: '2026-03-02T05:00:00.000Z',
      endAt: '2026-03-02T13:30:00.000Z',
      minutes: 480,
      breakMinutes: 30,
      running: false,
      task: '',
    });
  });

  test('23:50 to 00:10 is 20 minutes on the start date', () => {
    const { value } = validateNewEntry({ startTime: '23:50', endTime: '00:10', endsNextDay: true });
    expect(value).toMatchObject({ date: '2026-03-02', minutes: 20 });
  });

  test('03:05 summer time to 06:00 winter time on 2022-10-30 in Helsinki is 235 minutes', () => {
    const { value } = validateNewEntry({ date: '2022-10-30', startTime: '03:05', endTime: '06:00' });
    expect(value).toMatchObject({ startAt: '2022-10-30T00:05:00.000Z', minutes: 235 });
  });

  test('does not count the hour that daylight saving skips', () => {
    const { value } = validateNewEntry({ date: '2022-03-27', startTime: '02:00', endTime: '06:00' });
    expect(value.minutes).toBe(180);
  });

  test('accepts exactly 24 hours', () => {
    expect(validateNewEntry({ startTime: '07:00', endTime: '07:00', endsNextDay: true }).value.minutes).toBe(
      1440,
    );
  });

  test('stores a duration without a start or an end', () => {
    const { value } = validateNewEntry({
      mode: 'duration',
      durationText: '8',
      breakText: '30',
      startTime: '07:00',
    });
    expect(value).toMatchObject({ startAt: null, endAt: null, minutes: 450, breakMinutes: 30 });
  });

  test('counts the task in code points', () => {
    expect(validateNewEntry({ mode: 'duration', durationText: '1', task: '🔨'.repeat(200) }).ok).toBe(true);
  });

  test.each([
    ['an end before the start', { startTime: '23:50', endTime: '00:10' }, 'endTime', 'before the start'],
    ['an end equal to the start', { startTime: '07:00', endTime: '07:00' }, 'endTime', 'same as the start'],
    ['a missing start', { endTime: '07:00' }, 'startTime', 'Choose a start'],
    [
      'a range over 24 hours',
      { startTime: '07:00', endTime: '07:01', endsNextDay: true },
      'endTime',
      '24 hours',
    ],
    [
      'a calendar day of 25 hours',
      { date: '2022-10-29', startTime: '07:00', endTime: '07:00', endsNextDay: true },
      'endTime',
      '24 hours',
    ],
    ['a duration over 24 hours', { mode: 'duration', durationText: '90' }, 'durationText', '24 hours'],
    ['a duration of zero', { mode: 'duration', durationText: '0' }, 'durationText', 'like 7:30'],
    [
      'a break longer than the entry',
      { mode: 'duration', durationText: '1', breakText: '61' },
      'breakText',
      'shorter',
    ],
    ['an unreadable break', { breakText: 'lunch' }, 'breakText', 'whole minutes'],
    ['a task over the limit', { task: 'x'.repeat(201) }, 'task', 'Too long by 1 character.'],
    ['a missing job', { jobId: null }, 'jobId', 'Choose the job'],
  ])('rejects %s', (_name, changes, field, expectedMessage) => {
    expect(validateNewEntry(changes).error[field]).toContain(expectedMessage);
  });
});

describe('an edit', () => {
  const timerTimes = {
    startAt: '2026-03-02T05:00:40.000Z',
    endAt: '2026-03-02T13:30:05.000Z',
    breakMinutes: 0,
  };

  test('of the task keeps the stored instants', () => {
    expect(validateEdit(timerTimes, { task: 'Decking' }).value).toMatchObject({
      ...timerTimes,
      minutes: 509,
    });
  });

  test('of the end gives the minutes between the two clock times', () => {
    expect(validateEdit(timerTimes, { endTime: '15:00' }).value.minutes).toBe(480);
  });

  test('of the date moves both instants', () => {
    expect(validateEdit(timerTimes, { date: '2026-03-01' }).value).toMatchObject({
      startAt: '2026-03-01T05:00:00.000Z',
      endAt: '2026-03-01T13:30:00.000Z',
    });
  });

  test('keeps a start in the second occurrence of a repeated hour', () => {
    const times = {
      date: '2022-10-30',
      startAt: '2022-10-30T01:05:00.000Z',
      endAt: '2022-10-30T04:00:00.000Z',
    };
    expect(validateEdit(times, { endTime: '07:00', breakText: '' }).value.minutes).toBe(235);
  });

  test('of an entry logged in another time zone keeps its date and does not shift by a day', () => {
    const times = {
      date: '2026-03-02',
      startAt: '2026-03-01T20:00:00.000Z',
      endAt: '2026-03-02T04:00:00.000Z',
    };
    expect(validateEdit(times, { endTime: '07:00', breakText: '' }).value).toMatchObject({
      date: '2026-03-02',
      minutes: 540,
    });
  });

  test('of a duration entry does not deduct the break twice', () => {
    expect(validateEdit({ startAt: null, endAt: null }, {}).value.minutes).toBe(SAMPLE_TIME_ENTRY.minutes);
  });

  test('of a running timer keeps it running', () => {
    const { value } = validateEdit({ endAt: null, minutes: 0, running: true }, { startTime: '06:30' });
    expect(value).toMatchObject({ startAt: '2026-03-02T04:30:00.000Z', endAt: null, running: true });
  });

  test('of a running timer rejects a start in the future', () => {
    const { error } = validateEdit({ endAt: null, minutes: 0, running: true }, { startTime: '12:01' });
    expect(error.startTime).toContain('future');
  });

  test('of a timer left on overnight to an end on its first day points to "Ends next day"', () => {
    const { error } = validateEdit(
      { ...timerTimes, endAt: '2026-03-03T04:50:00.000Z' },
      { endTime: '15:30' },
    );
    expect(error.endTime).toContain('turn off “Ends next day”');
  });

  test('of a 30-hour timer requires an end', () => {
    const { error } = validateEdit({ endAt: '2026-03-03T13:00:00.000Z', minutes: 0 }, {});
    expect(error).toEqual({ endTime: 'Choose an end time.' });
  });
});

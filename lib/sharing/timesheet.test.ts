import { parse } from 'papaparse';

import { createInstant } from '@/lib/time/calendar-date';
import { SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { createDocumentFormatter } from './document-formatter';
import { renderText } from './render-text';
import type { Timesheet, TimesheetEntry } from './timesheet';
import { renderTimesheetCsv } from './timesheet-csv';
import { createTimesheetDocument } from './timesheet-document';

const getInstant = (date: string, clockTime: string) => createInstant(date, clockTime).toISOString();

const ENTRY: TimesheetEntry = {
  ...SAMPLE_TIME_ENTRY,
  id: 'entry',
  updatedAt: '',
  deletedAt: null,
  jobName: 'Deck',
  startAt: getInstant('2026-03-02', '07:00'),
  endAt: getInstant('2026-03-02', '15:00'),
};
const OVERLONG_ENTRY = { ...ENTRY, endAt: getInstant('2026-03-04', '09:00'), minutes: 0 };
const RUNNING_ENTRY = { ...ENTRY, endAt: null, minutes: 0, running: true };

function parseCsv(entries: TimesheetEntry[]) {
  return parse<Record<string, string>>(renderTimesheetCsv(entries), { header: true }).data;
}

function renderTimesheet(scope: Timesheet['scope'], entries: TimesheetEntry[]) {
  const formatter = createDocumentFormatter({ locale: 'en-GB', is24HourClock: true, weekStartsOn: 1 });
  return renderText(
    createTimesheetDocument({ scope, title: 'Hours', details: [], entries }, { formatter, weekStartsOn: 1 }),
  );
}

describe('the CSV', () => {
  test('has a row for an entry', () => {
    expect(renderTimesheetCsv([ENTRY])).toBe(
      '\ufeffDate,Job,Task,Start,End,Break minutes,Worked minutes,Hours,Note\r\n' +
        '2026-03-02,Deck,Framing,07:00,15:00,30,450,7.50,',
    );
  });

  test.each(['=1+1', '+1', '-2 studs', '@home', '\t=1', '  =1', '=1+1\nsecond line'])(
    'makes %j text, not a formula',
    (text) => {
      expect(parseCsv([{ ...ENTRY, task: text, jobName: text }])).toMatchObject([
        { Task: `'${text}`, Job: `'${text}` },
      ]);
    },
  );

  test('keeps commas, quotes and line breaks in one cell', () => {
    const task = 'Cut 2", 4"\nand ½″';

    expect(parseCsv([{ ...ENTRY, task }])).toMatchObject([{ Task: task }]);
  });

  test.each([
    ['Needs an end time', OVERLONG_ENTRY],
    ['Timer still running', RUNNING_ENTRY],
  ])('gives no end or hours to an entry marked "%s"', (note, entry) => {
    expect(parseCsv([entry])).toMatchObject([{ End: '', Hours: '', 'Worked minutes': '', Note: note }]);
  });

  test('marks an entry that ends after midnight', () => {
    const entry = { ...ENTRY, endAt: getInstant('2026-03-03', '01:00') };

    expect(parseCsv([entry])).toMatchObject([{ End: '01:00', Note: 'Ends next day' }]);
  });
});

describe('the document', () => {
  test('totals only the entries that have an end time', () => {
    const text = renderTimesheet('job', [ENTRY, OVERLONG_ENTRY, RUNNING_ENTRY, ENTRY]);

    expect(text).toContain('Total worked\n15 h 00 m\nHours: 15.00');
    expect(text).toContain('The total leaves out 2 entries with no end time.');
  });

  test('flags the row of an entry that needs an end time', () => {
    expect(renderTimesheet('job', [OVERLONG_ENTRY])).toContain('(Needs an end time: not in the total)');
  });

  test('has a subtotal for each week of a job', () => {
    const text = renderTimesheet('job', [
      ENTRY,
      { ...ENTRY, date: '2026-03-08' },
      { ...ENTRY, date: '2026-03-09' },
    ]);

    expect(text.match(/^(\d.*2026|Subtotal.*)$/gm)).toEqual([
      '2 Mar 2026 – 8 Mar 2026',
      'Subtotal: 15:00',
      '9 Mar 2026 – 15 Mar 2026',
      'Subtotal: 7:30',
    ]);
  });

  test('keeps two jobs of the same name apart in a week', () => {
    const text = renderTimesheet('week', [ENTRY, { ...ENTRY, jobId: 'other' }, ENTRY]);

    expect(text.match(/Subtotal.*/g)).toEqual(['Subtotal: 15:00', 'Subtotal: 7:30']);
  });
});

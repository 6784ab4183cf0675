import { act, fireEvent, screen } from '@testing-library/react-native';

import { timeEntries } from '@/lib/database/schema';
import * as jobQueries from '@/lib/jobs/job-queries';
import { addCalendarDays, getCalendarDate } from '@/lib/time/calendar-date';
import { SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';
import { renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

/** Stores a job with 7 h 30 m a week ago, and a second job without hours. */
function seed(database) {
  return database.write(async (transaction) => {
    const job = await transaction.insert('jobs', SAMPLE_JOB);
    const date = addCalendarDays(getCalendarDate(new Date()), -7);
    const entry = await transaction.insert('time_entries', {
      ...SAMPLE_TIME_ENTRY,
      startAt: null,
      endAt: null,
      date,
      jobId: job.id,
    });
    return { job, entry, otherJob: await transaction.insert('jobs', { ...SAMPLE_JOB, name: 'Other Job' }) };
  });
}

const renderTime = (options = {}) => renderApp({ seed, url: '/time', ...options });
const readEntries = (app) => app.database.read((queries) => queries.select().from(timeEntries));
const pressRadio = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

async function pickTime(label, clockTime) {
  await pressButton(new RegExp(`^${label}:`));
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), clockTime);
  await pressButton('Done');
}

describe('the Time tab', () => {
  test('shows one week at a time', async () => {
    await renderTime();
    await screen.findByText('No hours on these days');
    await pressButton('Previous week');
    expect(await screen.findByRole('img', { name: /: 7 h 30 m$/ })).toBeVisible();
  });

  test('one tap starts the timer of the job that was last worked on', async () => {
    await renderTime();
    await pressButton('Start timer');
    expect(await screen.findByText('On the clock · Sample Job')).toBeVisible();
  });

  test('switching job saves the minutes of the first timer', async () => {
    await renderTime();
    await pressButton('Start timer');
    await pressButton('Switch job');
    jest.setSystemTime(Date.now() + 45 * 60_000);
    await pressRadio(/Other Job/);
    await screen.findByText('On the clock · Other Job');
    expect(screen.getByText('Previous timer stopped. 45 m saved.')).toBeOnTheScreen();
  });

  test('a free user cannot start a timer on a second job', async () => {
    const app = await renderTime({ tier: 'free', url: ({ otherJob }) => `/jobs/${otherJob.id}` });
    await screen.findByAccessibilityHint('Needs Storypole Pro');
    await pressButton('Start timer');
    expect(app.getPathname()).toBe('/paywall');
    expect(await readEntries(app)).toHaveLength(1);
  });
});

test.each([
  ['/time', 'Start timer'],
  ['/time-entries/new', 'Job: Sample Job'],
])('%s recovers from a failed read of the default job', async (url, expectedButton) => {
  const getLatestJob = jest.spyOn(jobQueries, 'getLatestJob').mockRejectedValue(new Error('disk I/O error'));
  await renderTime({ url });
  await screen.findByText('Couldn’t load your jobs');
  getLatestJob.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: expectedButton })).toBeVisible();
});

describe.each([
  ['the Time tab', '/time'],
  ['a job', ({ job }) => `/jobs/${job.id}`],
])('the timer button on %s', (_name, url) => {
  async function doubleTap(firstName, secondName) {
    await pressButton(firstName);
    await pressButton(secondName);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }

  test('keeps the timer running after a double tap on Start', async () => {
    const app = await renderTime({ url });
    await doubleTap('Start timer', 'Stop timer');
    expect((await readEntries(app)).slice(1)).toMatchObject([{ running: true }]);
  });

  test('keeps the timer stopped after a double tap on Stop', async () => {
    const app = await renderTime({ url });
    await pressButton('Start timer');
    await screen.findByRole('button', { name: 'Stop timer' });
    jest.setSystemTime(Date.now() + 45 * 60_000);
    await doubleTap('Stop timer', 'Start timer');
    expect((await readEntries(app)).slice(1)).toMatchObject([{ running: false, minutes: 45 }]);
  });
});

test('stopping a timer after the clock was set back asks for its end', async () => {
  await renderTime();
  await pressButton('Start timer');
  await screen.findByRole('button', { name: 'Stop timer' });
  jest.setSystemTime(Date.now() - 45 * 60_000);
  await pressButton('Stop timer');
  expect(await screen.findByText(/^The clock went back while this timer ran/)).toBeVisible();
});

describe('the time entry editor', () => {
  test('rejects an end before the start until "Ends next day" is on', async () => {
    await renderTime({ url: '/time-entries/new' });
    await pickTime('Start', '23:50');
    await pickTime('End', '00:10');
    expect(screen.getByText(/The end is before the start/)).toBeVisible();
    await fireEvent.press(screen.getByRole('switch', { name: 'Ends next day' }));
    expect(screen.getByRole('button', { name: 'Save 20 m' })).toBeVisible();
  });

  test('saves a duration, a break and a suggested task', async () => {
    const app = await renderTime();
    await pressButton('Add hours');
    await pressRadio('Duration');
    await fireEvent.changeText(screen.getByPlaceholderText(/^7:30/), '7,5');
    await pressRadio('30 m');
    await pressButton('Framing');
    await pressButton('Save 7 h 00 m');
    expect(await screen.findByRole('button', { name: /Framing/ })).toHaveTextContent(/7 h 00 m.*30 m break/);
    expect((await readEntries(app))[1]).toMatchObject({ jobId: app.seeded.job.id, minutes: 420 });
  });

  test('takes the time from a system dialog, and shows it on the 12-hour clock', async () => {
    const services = {
      dateTimePicker: {
        presentation: 'dialog',
        open: ({ onChange }) => onChange(new Date(2026, 2, 2, 15, 5)),
      },
      getDateTimeSettings: () => ({ locale: 'en-US', is24HourClock: false, weekStartsOn: 0 }),
    };
    await renderTime({ url: '/time-entries/new', services });
    await pressButton('Start: Choose');
    expect(screen.getByRole('button', { name: /^Start: 3:05\spm$/ })).toBeVisible();
  });

  test('Undo restores a deleted entry', async () => {
    await renderTime({ url: ({ job }) => `/jobs/${job.id}` });
    await pressButton(/Framing/);
    await pressButton('Delete entry');
    await screen.findByText('0 h');
    await pressButton('Undo');
    expect(await screen.findByText('Framing')).toBeVisible();
  });
});

import { addHours, addMinutes } from 'date-fns';

import { ENTITLEMENTS } from '@/test/entitlements';

import { describeEntitlement } from './describe-entitlement';

// Local times, so that the dates are the same in every time zone.
const NOW = new Date(2027, 2, 1, 12);
const END = new Date(2027, 2, 15, 12);
const END_DATES = { trialEndsAt: END.toISOString(), periodEndsAt: END.toISOString() };

function describeAt(name, now) {
  return describeEntitlement({ ...ENTITLEMENTS[name], ...END_DATES }, now);
}

test.each([
  ['free', 'Free plan', 'Basic calculators, the level and hours on one job.'],
  ['trial', 'Pro trial', '14 days left. Ends 15 Mar 2027.'],
  ['expired', 'Free plan', 'Pro has ended. Everything you saved is still here.'],
  ['pro', 'Pro, yearly', 'Renews 15 Mar 2027.'],
  ['introductoryPeriod', 'Pro, yearly', 'Free until 15 Mar 2027, then billing starts.'],
  ['canceled', 'Pro, yearly', 'Cancelled. You keep Pro until 15 Mar 2027.'],
])('describes %s', (name, title, detail) => {
  expect(describeAt(name, NOW)).toEqual({ title, detail, hasPaymentProblem: false });
});

test.each([
  ['pastDueInGrace', 'to keep Pro'],
  ['pastDueAfterGrace', 'Pro is paused'],
])('reports the payment problem of %s', (name, expectedText) => {
  expect(describeAt(name, NOW)).toMatchObject({
    detail: expect.stringContaining(expectedText),
    hasPaymentProblem: true,
  });
});

test.each([
  ['a device clock that is slightly behind', addMinutes(NOW, -2), '14 days left'],
  ['the second to last day', addHours(END, -30), '1 day left'],
  ['the last day', addHours(END, -20), 'Less than a day left'],
  ['an end that passed offline', addHours(END, 1), 'ends when this phone next connects'],
])('counts the trial days for %s', (_name, now, expectedText) => {
  expect(describeAt('trial', now).detail).toContain(expectedText);
});

test('does not announce a renewal date that has passed', () => {
  expect(describeAt('pro', addHours(END, 1)).detail).toBe('Your plan updates when this phone next connects.');
});

import { formatPricePerMonth, getYearlySavingPercent } from './plans';

test.each([
  [4_990_000, 39_990_000, 33],
  [5_000_000, 42_000_000, 30],
  [5_000_000, 42_010_000, 29],
  [5_000_000, 60_000_000, 0],
  [5_000_000, 70_000_000, 0],
  [0, 0, 0],
])('monthly %d and yearly %d micros save %d percent', (monthlyMicros, yearlyMicros, expectedPercent) => {
  const prices = { monthly: { amountMicros: monthlyMicros }, yearly: { amountMicros: yearlyMicros } };
  expect(getYearlySavingPercent(prices)).toBe(expectedPercent);
});

test.each([
  [39_990_000, 'USD', 'en-US', '$3.33'],
  [39_990_000, 'EUR', 'de-DE', '3,33\u00a0€'],
  [5_800_000_000, 'JPY', 'en-US', '¥483'],
])('formats a twelfth of %d micros of %s for %s', (amountMicros, currencyCode, locale, expectedText) => {
  expect(formatPricePerMonth({ amountMicros, currencyCode }, locale)).toBe(expectedText);
});

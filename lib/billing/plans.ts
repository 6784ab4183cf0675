export type PaidPlan = 'monthly' | 'yearly';

export const MICROS_PER_UNIT = 1_000_000;
const MONTHS_PER_YEAR = 12;

export interface PlanPrice {
  /** The store's own localized text, such as "$4.99". */
  displayPrice: string;
  /** Millionths of the currency's unit. */
  amountMicros: number;
  /** ISO 4217. */
  currencyCode: string;
}

export type PlanPrices = Record<PaidPlan, PlanPrice>;

/** What a year costs less than twelve months, in whole percent. Rounds down, so it never overstates. */
export function getYearlySavingPercent({ monthly, yearly }: PlanPrices): number {
  const twelveMonthsMicros = monthly.amountMicros * MONTHS_PER_YEAR;
  const savingMicros = twelveMonthsMicros - yearly.amountMicros;
  return savingMicros > 0 ? Math.floor((savingMicros * 100) / twelveMonthsMicros) : 0;
}

/** `locale` defaults to the device's. */
export function formatPricePerMonth(yearly: PlanPrice, locale?: string): string {
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: yearly.currencyCode,
    currencyDisplay: 'narrowSymbol',
  });
  return format.format(yearly.amountMicros / MICROS_PER_UNIT / MONTHS_PER_YEAR);
}

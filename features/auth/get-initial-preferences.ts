import type { Preferences } from '@/lib/api/api-types';
import type { LocaleService } from '@/lib/services/core-services';

/** The preferences of an account that is created on this phone. */
export function getInitialPreferences(locale: LocaleService): Preferences {
  return { units: locale.getUnitSystem(), fractionDenominator: 16 };
}

import type { Day } from 'date-fns';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DateTimeSettings } from '@/lib/services/picker-services';

export function getDateTimeSettings(): DateTimeSettings {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    locale: getLocales()[0].languageTag,
    is24HourClock: uses24hourClock ?? true,
    weekStartsOn: ((firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day,
  };
}

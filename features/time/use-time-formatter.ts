import { useMemo } from 'react';

import { useServices } from '@/features/services/services-context';
import { createTimeFormatter, type TimeFormatter } from '@/lib/time/time-formatter';

/** Constructing `Intl` formats is slow on Hermes, so every row shares one formatter. */
const formatters = new Map<string, TimeFormatter>();

/** Formats dates and times as the phone is set to. */
export function useTimeFormatter(): TimeFormatter {
  const { getDateTimeSettings } = useServices();
  return useMemo(() => {
    const settings = getDateTimeSettings();
    const key = JSON.stringify(settings);
    const formatter = formatters.get(key) ?? createTimeFormatter(settings, () => new Date());
    formatters.set(key, formatter);
    return formatter;
  }, [getDateTimeSettings]);
}

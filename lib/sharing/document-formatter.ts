import type { DateTimeSettings } from '@/lib/services/picker-services';
import { createTimeFormatter, type TimeFormatter } from '@/lib/time/time-formatter';

/** Always prints the year, because paperwork is kept. A formatter omits only the year of its `getNow`. */
export function createDocumentFormatter(settings: DateTimeSettings): TimeFormatter {
  return createTimeFormatter(settings, () => new Date(0));
}

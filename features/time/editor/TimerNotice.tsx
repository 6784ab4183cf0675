import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useTimeFormatter } from '@/features/time/use-time-formatter';
import type { TimeEntry } from '@/lib/database/rows';
import { getCalendarDate } from '@/lib/time/calendar-date';
import { findEndTimeFault } from '@/lib/time/worked-time';

/** Explains an entry that is still running or needs an end time. Renders nothing for any other. */
export function TimerNotice({ entry }: { entry: TimeEntry }): ReactElement | null {
  const formatter = useTimeFormatter();
  if (entry.running) {
    return <Notice tone="muted" message="The timer is running, and keeps running when you save." />;
  }
  const fault = findEndTimeFault(entry);
  if (fault === null || entry.endAt === null) return null;
  const endDate = formatter.formatDate(getCalendarDate(new Date(entry.endAt)));
  const cause =
    fault === 'overlong'
      ? `This timer ran for over 24 hours, until ${formatter.formatClock(entry.endAt)} on ${endDate}.`
      : 'The clock went back while this timer ran, so check its start.';
  return <Notice tone="warning" message={`${cause} Set the time you finished and the hours will count.`} />;
}

import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { formatStopwatch } from '@/lib/time/duration';

import { useNow } from './use-now';

/** The time since `startAt`, for use inside a `Text`. Only this component renders each second. */
export function Stopwatch({ startAt }: { startAt: string | null }): ReactElement {
  const nowMs = useNow(millisecondsInSecond);
  return <>{formatStopwatch(startAt === null ? 0 : nowMs - Date.parse(startAt))}</>;
}

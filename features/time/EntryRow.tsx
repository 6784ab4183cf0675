import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { openTimeEntry } from '@/features/jobs/job-routes';
import type { TimeEntry } from '@/lib/database/rows';
import { formatDuration } from '@/lib/time/duration';
import { needsEndTime } from '@/lib/time/worked-time';

import { HoursRow } from './HoursRow';
import { useTimeFormatter } from './use-time-formatter';

interface Props {
  entry: TimeEntry;
  /** Given in a list of several jobs. */
  jobName?: string;
  /** False under a heading that gives the date. */
  showsDate?: boolean;
}

export function EntryRow({ entry, jobName, showsDate = true }: Props): ReactElement {
  const formatter = useTimeFormatter();
  const date = formatter.formatDate(entry.date);
  const title = entry.task || jobName || date;
  const details = [showsDate && title !== date && date, ...formatter.describeTimes(entry)]
    .filter(Boolean)
    .join(' · ');
  const isUncounted = needsEndTime(entry);
  const hours = entry.running ? (
    <Badge label="Running" icon="play" tone="success" />
  ) : (
    !isUncounted && <Text variant="heading">{formatDuration(entry.minutes)}</Text>
  );
  return (
    <HoursRow title={title} hours={hours} onPress={() => openTimeEntry(entry.id)}>
      {jobName !== undefined && entry.task !== '' && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {jobName}
        </Text>
      )}
      {details !== '' && (
        <Text variant="caption" tone="muted">
          {details}
        </Text>
      )}
      {isUncounted && (
        <View style={styles.warning}>
          <Badge label="Needs an end time" icon="warning" tone="warning" />
        </View>
      )}
    </HoursRow>
  );
}

const styles = StyleSheet.create({ warning: { alignItems: 'flex-start', paddingTop: SPACING.xs } });

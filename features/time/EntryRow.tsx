import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { SPACING } from '@/constants/theme';
import { openTimeEntry } from '@/features/jobs/job-routes';
import type { TimeEntry } from '@/lib/database/rows';
import { formatDuration } from '@/lib/time/duration';
import { needsEndTime } from '@/lib/time/worked-time';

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
  const isTextLarge = useIsTextLarge();
  const date = formatter.formatDate(entry.date);
  const title = entry.task || jobName || date;
  const details = [showsDate && title !== date && date, ...formatter.describeTimes(entry)]
    .filter(Boolean)
    .join(' · ');
  const isUncounted = needsEndTime(entry);
  return (
    <Touchable onPress={() => openTimeEntry(entry.id)} style={styles.row}>
      <View style={isTextLarge ? styles.stackedHeader : styles.header}>
        <Text variant="heading" numberOfLines={isTextLarge ? 4 : 2} style={!isTextLarge && styles.title}>
          {title}
        </Text>
        {entry.running && <Badge label="Running" icon="play" tone="success" />}
        {!entry.running && !isUncounted && <Text variant="heading">{formatDuration(entry.minutes)}</Text>}
      </View>
      {jobName !== undefined && entry.task !== '' && (
        <Text variant="caption" tone="secondary" numberOfLines={isTextLarge ? 2 : 1}>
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, justifyContent: 'center', gap: 2, paddingVertical: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
  },
  stackedHeader: { alignItems: 'flex-start' },
  title: { flex: 1 },
  warning: { alignItems: 'flex-start', paddingTop: SPACING.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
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
  const date = formatter.formatDate(entry.date);
  // Of these, the first that exists is the title and the others join the details.
  const [title, ...context] = [entry.task, jobName, showsDate && date].filter(Boolean);
  const details = [...context, ...formatter.describeTimes(entry)].join(' · ');
  const isUncounted = needsEndTime(entry);
  return (
    <Touchable onPress={() => openTimeEntry(entry.id)} style={styles.row}>
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {details !== '' && (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {details}
          </Text>
        )}
        {isUncounted && <Badge label="Needs an end time" icon="warning" tone="warning" />}
      </View>
      {entry.running && <Badge label="Running" icon="play" tone="success" />}
      {!entry.running && !isUncounted && <Text variant="heading">{formatDuration(entry.minutes)}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
});

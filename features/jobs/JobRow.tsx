import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { SPACING } from '@/constants/theme';
import { useRunningTimer } from '@/features/time/TimerProvider';
import type { JobListItem } from '@/lib/jobs/job-queries';
import { formatTotalDuration } from '@/lib/time/duration';

import { openJob } from './job-routes';
import { STATUS_BADGES } from './job-status';

interface Props {
  job: JobListItem;
  /** False in a list of one client's jobs. */
  showsClient?: boolean;
}

export function describeJob({ clientName, siteAddress }: JobListItem): string {
  return [clientName, siteAddress].filter(Boolean).join(' · ');
}

export function JobRow({ job, showsClient = true }: Props): ReactElement {
  const isTimerRunning = useRunningTimer()?.jobId === job.id;
  const isTextLarge = useIsTextLarge();
  const hours = (
    <View style={styles.hours}>
      {isTimerRunning && (
        <View role="img" aria-label="On the clock">
          <Icon name="stopwatch-outline" size={19} tone="accent" />
        </View>
      )}
      <Text variant="heading" tone={job.minutes > 0 ? 'default' : 'muted'}>
        {formatTotalDuration(job.minutes)}
      </Text>
    </View>
  );
  const badge = <Badge {...STATUS_BADGES[job.status]} />;
  return (
    <Touchable onPress={() => openJob(job.id)} style={styles.row}>
      <View style={styles.firstLine}>
        <Text variant="heading" numberOfLines={isTextLarge ? 4 : 2} style={styles.text}>
          {job.name}
        </Text>
        {!isTextLarge && hours}
      </View>
      <View style={styles.line}>
        <Text variant="caption" tone="muted" numberOfLines={isTextLarge ? 2 : 1} style={styles.text}>
          {showsClient ? describeJob(job) || 'No client' : (job.siteAddress ?? 'No address')}
        </Text>
        {!isTextLarge && badge}
      </View>
      {isTextLarge && (
        <View style={styles.line}>
          {hours}
          {badge}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.md },
  firstLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flex: 1 },
  hours: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

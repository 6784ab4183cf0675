import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import type { JobListItem } from '@/lib/jobs/job-queries';
import { formatTotalDuration } from '@/lib/time/duration';

import { openJob } from './job-routes';
import { STATUS_BADGES } from './job-status';

interface Props {
  job: JobListItem;
  isTimerRunning?: boolean;
  /** False in a list of one client's jobs. */
  showsClient?: boolean;
}

export function describeJob({ clientName, siteAddress }: JobListItem): string {
  return [clientName, siteAddress].filter(Boolean).join(' · ');
}

export function JobRow({ job, isTimerRunning = false, showsClient = true }: Props): ReactElement {
  return (
    <Touchable onPress={() => openJob(job.id)} style={styles.row}>
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {job.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {showsClient ? describeJob(job) || 'No client' : (job.siteAddress ?? 'No address')}
        </Text>
      </View>
      <View style={styles.summary}>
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
        <Badge {...STATUS_BADGES[job.status]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
  summary: { maxWidth: '50%', alignItems: 'flex-end', gap: SPACING.xs },
  hours: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

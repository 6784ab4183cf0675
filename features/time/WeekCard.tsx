import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { COMPACT_FONT_SCALE, CompactText, Text } from '@/components/Text';
import { applyOpacity, createStylesHook } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import { RADII, SPACING } from '@/constants/theme';
import { formatCompactDuration, formatDuration, formatTotalDuration } from '@/lib/time/duration';
import type { DaySummary, WeekSummary } from '@/lib/time/week-summary';

import { useTimeFormatter } from './use-time-formatter';

const BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;
/** A full bar is at least a working day, so that a short day looks short. */
const MIN_SCALE_MINUTES = 8 * 60;

interface Props {
  week: WeekSummary;
  today: string;
  /** Weeks after the current one. */
  weekOffset: number;
  onChangeWeekOffset: (weekOffset: number) => void;
}

export function WeekCard({ week, today, weekOffset, onChangeWeekOffset }: Props): ReactElement {
  const styles = useStyles();
  const formatter = useTimeFormatter();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...week.days.map((day) => day.minutes));
  // The current week is what the tab opens on, so only a move away from it is announced.
  useAnnouncement(
    weekOffset === 0
      ? undefined
      : `${formatter.formatWeek(week.weekStart)}: ${formatTotalDuration(week.minutes)}`,
  );
  return (
    <Card>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          onPress={() => onChangeWeekOffset(weekOffset - 1)}
        />
        <View style={styles.total}>
          <CompactText>
            <Text variant="label" tone="muted" align="center">
              {formatter.formatWeek(week.weekStart)}
            </Text>
            <Text variant="display" align="center">
              {formatTotalDuration(week.minutes)}
            </Text>
          </CompactText>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          onPress={() => onChangeWeekOffset(weekOffset + 1)}
        />
      </View>
      <View style={styles.chart}>
        {week.days.map((day) => (
          <DayBar key={day.date} day={day} scaleMinutes={scaleMinutes} isToday={day.date === today} />
        ))}
      </View>
      {weekOffset !== 0 && (
        <Button label="Back to this week" variant="tinted" onPress={() => onChangeWeekOffset(0)} />
      )}
    </Card>
  );
}

interface DayBarProps {
  day: DaySummary;
  scaleMinutes: number;
  isToday: boolean;
}

function DayBar({ day, scaleMinutes, isToday }: DayBarProps): ReactElement {
  const styles = useStyles();
  const formatter = useTimeFormatter();
  const height = Math.max(MIN_BAR_HEIGHT, (day.minutes / scaleMinutes) * BAR_HEIGHT);
  const textProps = {
    variant: 'label',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: styles.dayText,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatter.formatDate(day.date)}: ${formatDuration(day.minutes)}`}
      style={styles.day}
    >
      <View style={styles.track}>{day.minutes > 0 && <View style={[styles.bar, { height }]} />}</View>
      <Text {...textProps} tone={isToday ? 'accent' : 'muted'}>
        {formatter.formatWeekday(day.date)}
      </Text>
      <Text {...textProps} tone={day.minutes > 0 ? 'default' : 'muted'}>
        {day.minutes > 0 ? formatCompactDuration(day.minutes) : '–'}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ accent }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  total: { flex: 1 },
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  track: {
    width: '68%',
    maxWidth: 44,
    height: BAR_HEIGHT,
    marginBottom: SPACING.xs,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.sm,
    backgroundColor: applyOpacity(accent, 0.09),
  },
  bar: { backgroundColor: accent },
  dayText: { textTransform: 'none', letterSpacing: 0 },
}));

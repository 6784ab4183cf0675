import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionedList } from '@/components/SectionedList';
import { SPACING } from '@/constants/theme';
import { useGate } from '@/features/entitlement/use-gate';
import { useNewJobButton } from '@/features/jobs/use-new-job-button';
import { useServices } from '@/features/services/services-context';
import { useLocalQuery } from '@/features/session/use-local-query';
import { addCalendarWeeks, getCalendarDate, getWeekStart } from '@/lib/time/calendar-date';
import { hasAnyEntry, listEntriesNeedingEndTime, listWeekEntries } from '@/lib/time/entry-queries';
import { summarizeWeek } from '@/lib/time/week-summary';

import { JobPickerSheet } from './JobPickerSheet';
import { TimerBanner } from './TimerBanner';
import { useRunningTimer } from './TimerProvider';
import { useDefaultJob } from './use-default-job';
import { useNow } from './use-now';
import { useTimeFormatter } from './use-time-formatter';
import { useStartTimer } from './use-timer-actions';
import { createWeekSections } from './week-sections';
import { WeekCard } from './WeekCard';

export function TimeScreen(): ReactElement {
  const { weekStartsOn } = useServices().getDateTimeSettings();
  const formatter = useTimeFormatter();
  const { isAllowed, requireAccess } = useGate();
  const newJobButton = useNewJobButton();
  const timer = useRunningTimer();
  const startTimer = useStartTimer();
  const defaultJobQuery = useDefaultJob();
  const defaultJob = defaultJobQuery.data;
  const [weekOffset, setWeekOffset] = useState(0);
  const [isChoosingJob, setIsChoosingJob] = useState(false);
  const today = getCalendarDate(new Date(useNow(millisecondsInMinute)));
  const weekStart = addCalendarWeeks(getWeekStart(today, weekStartsOn), weekOffset);
  const query = useLocalQuery({
    key: ['week-summary', weekStart],
    tables: ['time_entries', 'jobs'],
    keepsPreviousData: true,
    query: (database) =>
      database.read(async (queries) => ({
        week: summarizeWeek(weekStart, await listWeekEntries(queries, weekStart)),
        uncountedEntries: await listEntriesNeedingEndTime(queries),
        hasEntries: await hasAnyEntry(queries),
      })),
  });

  function shareTimesheet(): void {
    if (requireAccess({ type: 'share' }))
      router.navigate({ pathname: '/share/timesheet', params: { weekStart } });
  }

  function addHours(): void {
    router.navigate({
      pathname: '/time-entries/new',
      params: { date: weekOffset === 0 ? today : weekStart },
    });
  }

  function renderBody(): ReactElement {
    if (!query.data) return <QueryFallback query={query} subject="your hours" />;
    if (defaultJob === undefined) return <QueryFallback query={defaultJobQuery} subject="your jobs" />;
    const { week, uncountedEntries, hasEntries } = query.data;
    if (!defaultJob && !hasEntries) {
      return (
        <ScreenScrollView>
          <EmptyState
            icon="time-outline"
            title="No hours yet"
            hint="Hours are logged against a job. Add one, then start the timer."
            action={newJobButton}
          />
        </ScreenScrollView>
      );
    }
    const header = (
      <View style={styles.header}>
        <TimerBanner suggestedJob={defaultJob} onChooseJob={() => setIsChoosingJob(true)} />
        <WeekCard week={week} today={today} weekOffset={weekOffset} onChangeWeekOffset={setWeekOffset} />
      </View>
    );
    return <SectionedList header={header} sections={createWeekSections(week, uncountedEntries, formatter)} />;
  }

  return (
    <Screen
      title="Time"
      navigation="none"
      hasBottomInset={false}
      headerAction={
        query.data?.hasEntries && (
          <Button
            label="Timesheet"
            accessibilityLabel="Share timesheet"
            icon="share-outline"
            variant="tinted"
            isLocked={!isAllowed({ type: 'share' })}
            onPress={shareTimesheet}
            style={SCREEN_STYLES.headerButton}
          />
        )
      }
      footer={
        defaultJob && (
          <>
            {timer && (
              <Button label="Switch job" variant="secondary" onPress={() => setIsChoosingJob(true)} />
            )}
            <Button label="Add hours" icon="add" onPress={addHours} style={SCREEN_STYLES.fill} />
          </>
        )
      }
    >
      {renderBody()}
      {isChoosingJob && (
        <JobPickerSheet
          title="Start the timer on"
          selectedJobId={timer?.jobId}
          onSelect={startTimer}
          onClose={() => setIsChoosingJob(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });

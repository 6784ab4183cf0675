import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { SPACING } from '@/constants/theme';
import type { StatusFilter } from '@/lib/jobs/job-queries';

import { STATUS_OPTIONS } from './job-status';

const FILTERS: { value: StatusFilter; label: string }[] = [
  { value: 'current', label: 'Current' },
  ...STATUS_OPTIONS,
];

interface Props {
  status: StatusFilter;
  onChange: (status: StatusFilter) => void;
}

export function StatusFilterChips({ status, onChange }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isInSecondHalf = FILTERS.findIndex(({ value }) => value === status) > FILTERS.length / 2;

  // The chips overflow a phone's width, and the selected one must be in view.
  useEffect(() => {
    if (isInSecondHalf) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isInSecondHalf]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Status"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {FILTERS.map(({ value, label }) => (
        <Chip key={value} label={label} isSelected={value === status} onPress={() => onChange(value)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

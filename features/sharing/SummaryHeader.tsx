import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { SolvedCard } from '@/features/calculator/results/ResultCard';
import type { Report } from '@/lib/reports/report';

/** The calculators' result card and notices, at the top of a list. */
export function SummaryHeader(summary: Omit<Report, 'tables'>): ReactElement {
  return (
    <View style={styles.header}>
      <SolvedCard report={summary} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });

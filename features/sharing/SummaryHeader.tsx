import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { ResultCard } from '@/features/calculator/results/ResultCard';
import type { Report } from '@/lib/reports/report';

const NO_SOLUTION = { inputs: undefined, value: undefined };

/** The calculators' result card and notices, at the top of a list. */
export function SummaryHeader(summary: Omit<Report, 'tables'>): ReactElement {
  const report = { ...summary, tables: [] };
  return (
    <View style={styles.header}>
      <ResultCard outcome={{ status: 'solved', report, solution: NO_SOLUTION, drawings: [] }} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Tool } from '@/constants/tools';

import { ToolCard } from './ToolCard';

const MIN_TABLET_WIDTH = 600;
/** Below this width at normal text size, two cards no longer hold their names. */
const MIN_TWO_COLUMN_WIDTH = 250;
const CELL_PADDING = SPACING.md / 2;

function getColumnCount(effectiveWidth: number): number {
  if (effectiveWidth >= MIN_TABLET_WIDTH) return 3;
  return effectiveWidth >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}

export function ToolGrid({ tools }: { tools: readonly Tool[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = `${Math.floor(10_000 / getColumnCount(width / fontScale)) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {tools.map((tool) => (
        <View key={tool.id} style={[styles.cell, { width: cellWidth }]}>
          <ToolCard tool={tool} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING, paddingTop: SPACING.xs },
  cell: { padding: CELL_PADDING },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_REGULAR_PHONE_WIDTH, MIN_TABLET_WIDTH, SPACING } from '@/constants/theme';
import type { Tool } from '@/constants/tools';

import { ToolCard, type ToolCardSize } from './ToolCard';

/** Below this width at normal text size, two cards no longer hold their names. */
const MIN_TWO_COLUMN_WIDTH = 250;
const CELL_PADDING = SPACING.md / 2;

function getGridLayout(effectiveWidth: number): { columnCount: number; cardSize: ToolCardSize } {
  if (effectiveWidth >= MIN_TABLET_WIDTH) return { columnCount: 3, cardSize: 'large' };
  if (effectiveWidth >= MIN_REGULAR_PHONE_WIDTH) return { columnCount: 2, cardSize: 'regular' };
  if (effectiveWidth >= MIN_TWO_COLUMN_WIDTH) return { columnCount: 2, cardSize: 'small' };
  return { columnCount: 1, cardSize: 'regular' };
}

export function ToolGrid({ tools }: { tools: readonly Tool[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { columnCount, cardSize } = getGridLayout(width / fontScale);
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {tools.map((tool) => (
        <View key={tool.id} style={[styles.cell, { width: cellWidth }]}>
          <ToolCard tool={tool} size={cardSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING, paddingTop: SPACING.xs },
  cell: { padding: CELL_PADDING },
});

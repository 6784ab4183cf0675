import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { AccentContext } from '@/components/theme';
import { useGate } from '@/features/entitlement/use-gate';
import { openSetOut } from '@/features/set-out/set-out-store';
import type { ReportTable } from '@/lib/reports/report';

import { useTableStyles } from './table-styles';

interface Props {
  table: ReportTable;
  calculationTitle: string;
  isLocked: boolean;
}

/** The top of a table's card: its set-out button, note and column headings. */
export function TableHeader({ table, calculationTitle, isLocked }: Props): ReactElement {
  const styles = useTableStyles();
  const accent = use(AccentContext);
  const { requireAccess } = useGate();
  const { title, columns, note, listMarks, gatedAction } = table;

  if (isLocked && gatedAction) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="lock-closed-outline"
          title={`The ${title.toLowerCase()} needs Pro`}
          hint="Your measurements stay as they are."
          action={{ label: 'See Pro', onPress: () => requireAccess(gatedAction) }}
        />
      </Card>
    );
  }
  return (
    <View style={[styles.slice, styles.top]}>
      {listMarks && (
        <Button
          label="Set out the marks"
          icon="locate-outline"
          variant="tinted"
          onPress={() => openSetOut({ ...listMarks(), title: calculationTitle, accent })}
        />
      )}
      {(note !== undefined || !columns) && (
        <Text variant="caption" tone="muted">
          {note ?? 'Tap a line to copy it.'}
        </Text>
      )}
      {columns && (
        <View aria-hidden style={styles.cells}>
          {columns.map((column, index) => (
            <Text
              key={column}
              variant="label"
              tone="muted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              align={index === 0 ? undefined : 'right'}
              style={index === 0 ? styles.indexCell : styles.valueCell}
            >
              {column}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

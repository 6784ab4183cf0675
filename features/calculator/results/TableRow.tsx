import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CompactText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ReportRow } from '@/lib/reports/report';

import { useTableStyles } from './table-styles';
import { useCopyResult } from './use-copy-result';

interface Props {
  row: ReportRow;
  columns: string[] | undefined;
  isLast: boolean;
  isSelected: boolean;
  onSelect: (id: string) => void;
}

/** Tapping a row highlights its part of the drawing and copies its values. */
export const TableRow = memo(function TableRow({
  row,
  columns,
  isLast,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const styles = useTableStyles();
  const copyResult = useCopyResult();
  const [name, ...values] = row.cells;
  const spokenCells = row.cells.map((cell, index) => (columns ? `${columns[index]} ${cell}` : cell));
  return (
    <View style={[styles.slice, isLast && styles.bottom]}>
      <Touchable
        aria-label={[...spokenCells, row.detail].filter(Boolean).join(', ')}
        accessibilityHint="Copies the result and shows it on the drawing"
        onPress={() => {
          onSelect(row.id);
          copyResult(values.filter(Boolean).join(', '));
        }}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <CompactText>
          <View style={styles.cells}>
            <Text
              variant={columns ? 'control' : 'heading'}
              tone={columns ? 'muted' : 'default'}
              style={columns ? styles.indexCell : styles.labelCell}
            >
              {name}
            </Text>
            {values.map((value, index) => (
              <Text
                key={index}
                variant={values.length > 1 ? 'heading' : 'value'}
                tone={isSelected ? 'accent' : 'default'}
                align="right"
                style={columns ? styles.valueCell : styles.looseValueCell}
              >
                {value}
              </Text>
            ))}
          </View>
          {row.detail ? (
            <Text variant="caption" tone="muted">
              {row.detail}
            </Text>
          ) : null}
        </CompactText>
      </Touchable>
    </View>
  );
});

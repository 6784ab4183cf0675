import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getActiveTarget, useKeypad } from '@/components/keypad/keypad-store';
import { SCREEN_STYLES } from '@/components/Screen';
import { SPACING } from '@/constants/theme';
import type { ReportRow } from '@/lib/reports/report';

import { TableRow } from './results/TableRow';

/** Keeps the active field's label, and the top of its card, in view. */
const FIELD_SCROLL_MARGIN = 28;

interface Props {
  /** Everything above the table's rows, forms included. */
  children: ReactNode;
  rows: readonly ReportRow[];
  columns: string[] | undefined;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

/** The scrolling body of a calculator. It virtualizes the open table and follows the active field. */
export function CalculatorList({ children, rows, columns, selectedId, onSelect }: Props): ReactElement {
  const listRef = useRef<FlatList<ReportRow>>(null);
  const headerRef = useRef<View>(null);
  const activeView = useKeypad((state) => getActiveTarget(state)?.view);

  function scrollToActiveField(): void {
    if (!headerRef.current) return;
    activeView?.measureLayout(headerRef.current, (_x, y) =>
      listRef.current?.scrollToOffset({ offset: Math.max(0, y - FIELD_SCROLL_MARGIN), animated: false }),
    );
  }

  useEffect(scrollToActiveField, [activeView]);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      extraData={selectedId}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <TableRow
          row={item}
          columns={columns}
          isLast={index === rows.length - 1}
          isSelected={item.id === selectedId}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={
        <View ref={headerRef} collapsable={false} style={styles.header}>
          {children}
        </View>
      }
      onLayout={scrollToActiveField}
      initialNumToRender={20}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={SCREEN_STYLES.content}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });

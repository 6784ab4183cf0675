import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type HostInstance } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { KeyboardScrollView } from '@/components/KeyboardScrollView';
import { getActiveTarget, useKeypad } from '@/components/keypad/keypad-store';
import { SCREEN_STYLES } from '@/components/Screen';
import type { ReportRow } from '@/lib/reports/report';

import { TableRow } from './results/TableRow';
import { useListGap } from './use-list-gap';

/** Keeps the active field's label, and the top of its card, in view. */
const FIELD_SCROLL_MARGIN = 27;
/** A field within this distance of the top belongs to a short form, which returns to its answer. */
const SHORT_FORM_HEIGHT = 1_100;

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
  const gap = useListGap();
  const listRef = useRef<FlatList<ReportRow>>(null);
  const headerRef = useRef<View>(null);
  const activeView = useKeypad((state) => getActiveTarget(state)?.view);
  const wasClosed = useKeypad((state) => state.wasClosed);
  const keyboardFieldView = useKeypad((state) => state.keyboardFieldView);
  const lastViewRef = useRef<View>(undefined);

  function scrollToField(view: HostInstance | undefined, topRegionHeight: number): void {
    if (!headerRef.current) return;
    view?.measureLayout(headerRef.current, (_x, y) => {
      const offset = y < topRegionHeight ? 0 : y - FIELD_SCROLL_MARGIN;
      listRef.current?.scrollToOffset({ offset, animated: false });
    });
  }

  useEffect(() => {
    if (activeView) scrollToField(activeView, FIELD_SCROLL_MARGIN);
    else if (wasClosed) scrollToField(lastViewRef.current, SHORT_FORM_HEIGHT);
    lastViewRef.current = activeView;
  }, [activeView, wasClosed]);

  // Leaving the keypad returns the drawing to the list, which moves the field after the keyboard measured it.
  useEffect(() => {
    if (!keyboardFieldView) return;
    scrollToField(keyboardFieldView, FIELD_SCROLL_MARGIN);
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      subscription.remove();
      scrollToField(keyboardFieldView, FIELD_SCROLL_MARGIN);
    });
    return () => subscription.remove();
  }, [keyboardFieldView]);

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
        <View ref={headerRef} collapsable={false} style={{ gap }}>
          {children}
        </View>
      }
      onLayout={() => scrollToField(activeView, FIELD_SCROLL_MARGIN)}
      // It also scrolls on each caret move, which would undo `scrollToField` while the keypad is open.
      renderScrollComponent={(scrollProps) => <KeyboardScrollView {...scrollProps} enabled={!activeView} />}
      initialNumToRender={20}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[SCREEN_STYLES.content, { paddingTop: gap }]}
    />
  );
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Divider } from './Divider';
import { KeyboardScrollView } from './KeyboardScrollView';
import { SCREEN_STYLES } from './Screen';
import { Section } from './Section';
import { createStylesHook } from './theme';

export interface ListSection {
  key: string;
  title?: string;
  /** Shown at the end of the title's line. */
  action?: ReactNode;
  /** Elements with a `key`. Only those in view are mounted, and their state does not follow them. */
  rows: ReactElement[];
}

export type ListItem =
  | { type: 'title'; key: string; section: ListSection }
  | { type: 'row'; key: string; row: ReactElement; isFirst: boolean; isLast: boolean };

interface Props {
  sections: ListSection[];
  header?: ReactElement;
  /** Shown when no section has a title or a row. */
  emptyState?: ReactElement;
  onEndReached?: () => void;
  ref?: Ref<FlashListRef<ListItem>>;
}

function createItems(section: ListSection): ListItem[] {
  const rows = section.rows.map((row, index): ListItem => ({
    type: 'row',
    key: `${section.key}:${row.key}`,
    row,
    isFirst: index === 0,
    isLast: index === section.rows.length - 1,
  }));
  return section.title === undefined ? rows : [{ type: 'title', key: section.key, section }, ...rows];
}

/** A virtualized screen body that draws each section as one card. */
export function SectionedList({ sections, header, emptyState, onEndReached, ref }: Props): ReactElement {
  return (
    <FlashList
      ref={ref}
      data={sections.flatMap(createItems)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <ListItemView item={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Otherwise a row that is added at the top stays above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={KeyboardScrollView}
      contentContainerStyle={SCREEN_STYLES.content}
    />
  );
}

function ListItemView({ item }: { item: ListItem }): ReactElement {
  const styles = useStyles();
  if (item.type === 'title') {
    return (
      <View style={styles.title}>
        <Section title={item.section.title ?? ''} action={item.section.action} />
      </View>
    );
  }
  return (
    <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
      {!item.isFirst && <Divider />}
      {item.row}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  title: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
}));

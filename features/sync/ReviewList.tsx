import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SPACING } from '@/constants/theme';

const INITIAL_COUNT = 2;
const PAGE_SIZE = 10;

interface Props<Item> {
  items: readonly Item[] | undefined;
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** The first few `items`, with a button for more. Renders nothing when there are none. */
export function ReviewList<Item>({ items = [], renderItem }: Props<Item>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (items.length === 0) return null;
  return (
    <View style={styles.list}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={`Show more (${items.length - visibleCount})`}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });

import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useIsTextLarge } from './use-is-text-large';

/** Lays fields out two to a line. A field alone on the last line fills it. */
export function FieldGrid({ children }: { children: ReactNode }): ReactElement {
  const cellStyle = useIsTextLarge() ? styles.fullCell : styles.halfCell;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={cellStyle}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  halfCell: { flexGrow: 1, width: '40%' },
  fullCell: { width: '100%' },
});

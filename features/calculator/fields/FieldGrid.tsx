import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Above this text scale, a label needs the card's whole width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

/** Lays fields out two to a line. A field alone on the last line fills it. */
export function FieldGrid({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? styles.fullCell : styles.halfCell;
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

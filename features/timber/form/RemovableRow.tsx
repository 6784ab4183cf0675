import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { FormContext } from '@/features/calculator/fields/form-context';
import { RemoveItemButton } from '@/features/calculator/fields/RemoveItemButton';

/** At the regular text size. */
const LABEL_LINE_HEIGHT = 16;

interface Props {
  name: string;
  /** Without it the button's space stays empty, so that the rows line up. */
  onRemove: (() => void) | undefined;
  children: ReactNode;
}

/** One line of fields with a remove button at its end. */
export function RemovableRow({ name, onRemove, children }: Props): ReactElement {
  const { isReadOnly } = use(FormContext);
  // Lines the button up with the fields' boxes, under their labels.
  const marginTop = LABEL_LINE_HEIGHT * useWindowDimensions().fontScale + SPACING.sm;
  return (
    <View style={styles.row}>
      <View style={styles.fields}>{children}</View>
      {!isReadOnly && (
        <View style={[styles.button, { marginTop }]}>
          {onRemove && <RemoveItemButton itemName={name} onRemove={onRemove} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fields: { flex: 1 },
  button: { width: TOUCH_TARGET, marginRight: -SPACING.md },
});

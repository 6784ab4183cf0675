import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FIELD_METRICS } from '@/components/Field';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { FormContext } from '@/features/calculator/fields/form-context';
import { RemoveItemButton } from '@/features/calculator/fields/RemoveItemButton';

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
  const marginTop = FIELD_METRICS.labelHeight * useWindowDimensions().fontScale + FIELD_METRICS.labelGap;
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
  button: {
    width: TOUCH_TARGET,
    height: FIELD_METRICS.boxHeight,
    justifyContent: 'center',
    marginRight: -SPACING.md,
  },
});

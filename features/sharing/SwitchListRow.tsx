import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/SwitchRow';
import { SPACING } from '@/constants/theme';

/** A `SwitchRow` with the padding of a list's row. */
export function SwitchListRow(props: ComponentProps<typeof SwitchRow>): ReactElement {
  return (
    <View style={styles.row}>
      <SwitchRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });

import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FONTS, SPACING } from '@/constants/theme';

import { Field, useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  error?: string;
  /** Marks the box when the error is shown elsewhere. */
  isInvalid?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField(props: Props): ReactElement {
  const { label, value, placeholder, icon = 'chevron-down', error, isInvalid = !!error, onPress } = props;
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldStyles.box, styles.box, isInvalid && fieldStyles.invalidBox]}
      >
        <Text tone={value ? 'default' : 'muted'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name={icon} size={20} tone="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  value: { flex: 1, fontFamily: FONTS.medium },
});

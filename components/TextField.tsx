import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { Field, useFieldStyles } from './Field';
import { useTheme } from './theme';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** A control inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ label, error, hint, trailing, style, ...inputProps }: Props): ReactElement {
  const { colors, accent, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focusedBox, !!error && fieldStyles.invalidBox]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 112, textAlignVertical: 'top' } });

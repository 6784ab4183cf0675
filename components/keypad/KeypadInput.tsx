import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import MaskInput, { type MaskArray } from 'react-native-mask-input';

import { FONTS, SPACING } from '@/constants/theme';
import { applyKey, type EditKey } from '@/lib/keypad/apply-key';

import { useFieldStyles } from '../Field';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { applyOpacity, useTheme } from '../theme';
import { useStableCallback } from '../use-stable-callback';
import type { KeypadLayoutName } from './keypad-layouts';
import { useKeypad } from './keypad-store';

/** Longer text is set smaller, so that `12′ 10 15/16″` fits half a phone's width. */
const LARGE_TEXT_MAX_LENGTH = 10;

/** Spaces the inches from the feet. It accepts every character: dropping one would turn `2x4` into 24. */
function createLengthMask(text = ''): MaskArray {
  return text.split('').flatMap((character, index) => {
    const isAfterFootMark = /[′']/.test(text.charAt(index - 1)) && /\d/.test(character);
    return isAfterFootMark ? [' ', /[^]/] : [/[^]/];
  });
}

interface Props {
  fieldId: string;
  label: string;
  layoutName: KeypadLayoutName;
  text: string;
  onChangeText: (text: string) => void;
  /** A new function registers the field with the keypad again. */
  onNext?: () => void;
  suffix?: string;
  placeholder?: string;
  isInvalid: boolean;
  isReadOnly: boolean;
  /** Sets a value that the calculator worked out apart from those that were typed. */
  isDerived?: boolean;
}

/** A text box that takes the measurement keypad in place of the system's, as well as paste and hardware keys. */
export function KeypadInput(props: Props): ReactElement {
  const { fieldId, label, layoutName, text, onChangeText, onNext, suffix, isInvalid, isReadOnly } = props;
  const { colors, accent } = useTheme();
  const fieldStyles = useFieldStyles();
  const viewRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const isActive = useKeypad((state) => state.activeFieldId === fieldId);
  const registerTarget = useKeypad((state) => state.registerTarget);
  const focusField = useKeypad((state) => state.focusField);
  const focusNextField = useKeypad((state) => state.focusNextField);

  // Undefined until the first edit since the field became active. Until then its text is selected.
  const [editSource, setEditSource] = useState<'keypad' | 'keyboard'>();
  if (!isActive && editSource !== undefined) setEditSource(undefined);

  const pressKey = useStableCallback((key: EditKey) => {
    setEditSource('keypad');
    onChangeText(applyKey(text, key, editSource === undefined));
  });
  useLayoutEffect(() => {
    if (!viewRef.current || isReadOnly) return;
    return registerTarget(fieldId, { layoutName, view: viewRef.current, pressKey, onNext });
  }, [registerTarget, fieldId, layoutName, isReadOnly, pressKey, onNext]);

  // Also after each key, in case pressing it took the focus.
  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive, text]);

  function handleFocus(): void {
    if (isReadOnly) return;
    focusField(fieldId);
    // Android leaves the keyboard of the previous input open. iOS replaces it with an empty view.
    if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
  }

  // The selection shows what the next key edits: the whole text, then its end, as on a calculator.
  // It is controlled because iOS applies `selectTextOnFocus` to `focus()` but not to a tap.
  const endIndex = createLengthMask(text).length;
  const selection = { start: editSource === undefined ? 0 : endIndex, end: endIndex };
  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[fieldStyles.box, isActive && fieldStyles.focusedBox, isInvalid && fieldStyles.invalidBox]}
    >
      <MaskInput
        ref={inputRef}
        aria-label={label}
        mask={createLengthMask}
        value={text}
        onChangeText={(maskedText) => {
          setEditSource('keyboard');
          onChangeText(maskedText);
        }}
        onFocus={handleFocus}
        onSubmitEditing={focusNextField}
        submitBehavior="submit"
        readOnly={isReadOnly}
        showSoftInputOnFocus={false}
        selectTextOnFocus={editSource === undefined && !isReadOnly}
        selection={isActive && editSource !== 'keyboard' ? selection : undefined}
        // An iPad's shortcut bar would cover the keypad's bottom row.
        disableKeyboardShortcuts
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        placeholder={props.placeholder ?? ''}
        placeholderTextColor={colors.textMuted}
        cursorColor={accent}
        selectionColor={applyOpacity(accent, 0.6)}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[
          fieldStyles.input,
          styles.input,
          text.length > LARGE_TEXT_MAX_LENGTH && styles.longInput,
          props.isDerived && { color: accent },
        ]}
      />
      {suffix ? (
        <Text variant="control" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: SPACING.xs, fontFamily: FONTS.bold, fontSize: 19, fontVariant: ['tabular-nums'] },
  longInput: { paddingLeft: SPACING.sm, fontSize: 16, letterSpacing: -0.3 },
  suffix: { paddingRight: SPACING.md, fontFamily: FONTS.medium, pointerEvents: 'none' },
});

import { memo, use, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import type { KeypadLayoutName } from '@/components/keypad/keypad-layouts';
import { useKeypad } from '@/components/keypad/keypad-store';
import { KeypadInput } from '@/components/keypad/KeypadInput';
import { useStableCallback } from '@/components/use-stable-callback';
import type { FieldReading } from '@/lib/keypad/read-field-text';

import type { FieldBinding } from './bind-fields';
import { FormContext } from './form-context';

/** Most prefixes of a valid length are invalid, so a message waits for a pause in typing. */
const MESSAGE_DELAY_MS = 900;

export interface MeasurementFieldProps extends FieldBinding<number> {
  label: string;
  /** Tells fields with the same `label` apart for screen readers, as in "Part 2 width". */
  accessibilityLabel?: string;
  hint?: string;
  placeholder?: string;
  isDerived?: boolean;
  /** Replaces the keypad's move to the following field. */
  onNext?: () => void;
  /** Replaces `onChange` when the text is emptied. */
  onClear?: () => void;
}

interface Props extends MeasurementFieldProps {
  layoutName: KeypadLayoutName;
  /** `value` as the field shows it when it is not being edited. */
  formattedText: string;
  readText: (text: string) => FieldReading;
  suffix: string | undefined;
}

interface Edit {
  text: string;
  reading: FieldReading;
  layoutName: KeypadLayoutName;
}

/** Keeps typed text beside the number that it gave. Unreadable text gives NaN, so no result shows. */
const MemoizedField = memo(function MemoizedField(props: Props): ReactElement {
  const { fieldId, label, layoutName, value } = props;
  const form = use(FormContext);
  const isActive = useKeypad((state) => state.activeFieldId === fieldId);
  const [edit, setEdit] = useState<Edit>();
  const [settledEdit, setSettledEdit] = useState<Edit>();

  // Typed text is replaced by `formattedText` when `value` is set externally, when the units change,
  // and on blur. Text with an error or a suggestion stays, so that it can be corrected.
  const isEditStale =
    edit !== undefined &&
    (!Object.is(edit.reading.value, value) ||
      edit.layoutName !== layoutName ||
      (!isActive && !edit.reading.error && !edit.reading.suggestion));
  if (isEditStale) setEdit(undefined);

  useEffect(() => {
    if (!edit) return;
    const timer = setTimeout(() => setSettledEdit(edit), MESSAGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [edit]);

  function changeText(text: string): void {
    const reading = props.readText(text);
    setEdit({ text, reading, layoutName });
    if (props.onClear && text.trim() === '') props.onClear();
    else props.onChange(reading.value);
  }

  function getError(): string | undefined {
    if (edit?.reading.error) return edit.reading.error;
    if (form.error?.field !== fieldId) return undefined;
    return Number.isNaN(value) && form.error.isFieldError ? 'Fill this in.' : form.error.message;
  }

  const isTyping = isActive && edit !== undefined && edit !== settledEdit;
  const error = isTyping ? undefined : getError();
  const suggestion = isTyping ? undefined : edit?.reading.suggestion;
  const text = edit?.text ?? props.formattedText;
  const hasTypedUnit = /[a-z'"′″°%]/i.test(text);
  return (
    <Field label={label} error={error} hint={edit?.reading.hint ?? props.hint} style={styles.field}>
      <KeypadInput
        fieldId={fieldId}
        label={props.accessibilityLabel ?? label}
        layoutName={layoutName}
        text={text}
        onChangeText={changeText}
        onNext={props.onNext}
        suffix={hasTypedUnit ? undefined : props.suffix}
        placeholder={props.placeholder}
        isInvalid={error !== undefined}
        isReadOnly={form.isReadOnly}
        isDerived={props.isDerived}
      />
      {suggestion !== undefined && (
        <ChipRow>
          <Chip label={`${suggestion}?`} icon="bulb-outline" onPress={() => changeText(suggestion)} />
        </ChipRow>
      )}
    </Field>
  );
});

/** A keystroke renders the whole form. Stable handlers let the fields whose values are unchanged skip it. */
export function MeasurementField(props: Props): ReactElement {
  const readText = useStableCallback(props.readText);
  const onChange = useStableCallback(props.onChange);
  const onNext = useStableCallback(() => props.onNext?.());
  const onClear = useStableCallback(() => props.onClear?.());
  return (
    <MemoizedField
      {...props}
      readText={readText}
      onChange={onChange}
      onNext={props.onNext && onNext}
      onClear={props.onClear && onClear}
    />
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });

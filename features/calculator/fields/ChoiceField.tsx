import { use, type ReactElement } from 'react';

import { Field } from '@/components/Field';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';

import { FormContext } from './form-context';

interface Props<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
}

/** One of a few options. A saved calculation shows only the chosen one. */
export function ChoiceField<Value extends string | number>({ hint, ...props }: Props<Value>): ReactElement {
  const { isReadOnly } = use(FormContext);
  return (
    <Field label={props.label} hint={hint}>
      {isReadOnly ? (
        <Text variant="value">{props.options.find(({ value }) => value === props.value)?.label}</Text>
      ) : (
        <SegmentedControl {...props} />
      )}
    </Field>
  );
}

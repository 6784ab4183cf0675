import { use, useRef, type ComponentProps, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { useKeypad } from '@/components/keypad/keypad-store';
import { TextField } from '@/components/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';

import { FormContext } from './form-context';

/** The name of a part or a segment. It takes the system keyboard, so it hides the keypad. */
export function NameField(props: Omit<ComponentProps<typeof TextField>, 'ref'>): ReactElement {
  const { isReadOnly } = use(FormContext);
  const releaseField = useKeypad((state) => state.releaseField);
  const inputRef = useRef<TextInput>(null);
  return (
    <TextField
      maxLength={MAX_NAME_LENGTH}
      {...props}
      ref={inputRef}
      readOnly={isReadOnly}
      onFocus={() => releaseField(inputRef.current ?? undefined)}
    />
  );
}

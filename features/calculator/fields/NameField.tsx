import { use, type ComponentProps, type ReactElement } from 'react';

import { useKeypad } from '@/components/keypad/keypad-store';
import { TextField } from '@/components/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';

import { FormContext } from './form-context';

/** The name of a part or a segment. It takes the system keyboard, so it puts the keypad away. */
export function NameField(props: ComponentProps<typeof TextField>): ReactElement {
  const { isReadOnly } = use(FormContext);
  const releaseField = useKeypad((state) => state.releaseField);
  return <TextField maxLength={MAX_NAME_LENGTH} {...props} readOnly={isReadOnly} onFocus={releaseField} />;
}

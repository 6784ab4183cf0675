import { use, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useKeypad } from '@/components/keypad/keypad-store';

import { FormContext } from './form-context';

interface Props {
  itemName: string;
  onRemove: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Closes the keypad first, since the active field's id would pass to the following item. */
export function RemoveItemButton({ itemName, onRemove, style }: Props): ReactElement | null {
  const { isReadOnly } = use(FormContext);
  const closeKeypad = useKeypad((state) => state.closeKeypad);
  if (isReadOnly) return null;
  return (
    <IconButton
      icon="trash-outline"
      label={`Remove ${itemName}`}
      variant="plain"
      tone="muted"
      onPress={() => {
        closeKeypad();
        onRemove();
      }}
      style={style}
    />
  );
}

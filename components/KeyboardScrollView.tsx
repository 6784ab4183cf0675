import type { ReactElement, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** A footer, which docks above the keyboard, and a line of error text. */
const CLEARANCE_ABOVE_KEYBOARD = 104;

export interface KeyboardScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** False leaves the scroll position to the caller. */
  enabled?: boolean;
}

/** Keeps the focused input above the system keyboard. A virtualized list takes it as its scroll component. */
export function KeyboardScrollView({ ref, ...props }: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      keyboardShouldPersistTaps="handled"
      bottomOffset={CLEARANCE_ABOVE_KEYBOARD}
      {...props}
    />
  );
}

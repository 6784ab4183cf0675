import { memo, type ComponentType, type FunctionComponent } from 'react';

import { useStableCallback } from './use-stable-callback';

/** Like `memo`, except that a new `onPress` function alone does not render `Control` again. */
export function memoizeControl<Props extends { onPress: () => void }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedControl: ComponentType<Props> = memo(Control);
  return function StableControl(props) {
    return <MemoizedControl {...props} onPress={useStableCallback(props.onPress)} />;
  };
}

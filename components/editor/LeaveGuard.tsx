import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { DiscardSheet } from './DiscardSheet';

/** While `isEnabled`, asks before the screen is left by its button, Android's back action or a swipe. */
export function LeaveGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}

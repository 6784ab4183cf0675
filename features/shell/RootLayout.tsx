import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FlashHost } from '@/components/FlashHost';
import { useServices } from '@/features/services/services-context';
import { SessionManager } from '@/features/session/session-manager';
import { SessionContext, useSessionState } from '@/features/session/use-session';

import { AppTheme } from './AppTheme';
import { STACK_OPTIONS } from './stack-options';
import { StorageFailureScreen } from './StorageFailureScreen';
import { useStartup } from './use-startup';

function RootNavigator(): ReactElement {
  const { account, openFailure } = useSessionState();
  if (openFailure) return <StorageFailureScreen error={openFailure.error} />;
  // An account whose session was refused has both groups: Sign-in opens on top of its screens.
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!account?.token}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

/** expo-router supplies the safe-area provider above this layout. */
export function RootLayout(): ReactElement | null {
  const services = useServices();
  const [manager] = useState(() => new SessionManager(services));
  const { isReady } = useStartup(manager);
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppTheme>
          <SessionContext value={manager}>
            <RootNavigator />
            <FlashHost />
          </SessionContext>
        </AppTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

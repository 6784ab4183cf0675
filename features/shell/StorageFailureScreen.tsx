import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { showError } from '@/components/flash';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { OverlayHost } from '@/components/Overlay';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Wordmark } from '@/components/Wordmark';
import { SPACING } from '@/constants/theme';
import { useSessionManager } from '@/features/session/use-session';
import { DatabaseError, type DatabaseErrorReason } from '@/lib/database/database-error';
import { describeWriteError } from '@/lib/session/describe-failure';

interface Explanation {
  icon: IconName;
  title: string;
  hint: string;
}

const DEFAULT_EXPLANATION: Explanation = {
  icon: 'alert-circle-outline',
  title: 'Couldn’t open your jobs',
  hint: 'Storypole could not read its storage, and has changed nothing. Try again, or restart your phone.',
};

const EXPLANATIONS: Partial<Record<DatabaseErrorReason, Explanation>> = {
  disk_full: {
    icon: 'file-tray-full-outline',
    title: 'Your phone is out of storage',
    hint: 'Your jobs and hours are safe. Delete a few videos or photos, then try again.',
  },
  migration_failed: {
    icon: 'construct-outline',
    title: 'The update didn’t finish',
    hint: 'Storypole could not update its storage, so it left your jobs and hours as they were. Try again, or install the next update.',
  },
  newer_schema: {
    icon: 'cloud-download-outline',
    title: 'Update Storypole',
    hint: 'Your jobs were saved by a newer version of Storypole, and are safe. Install the latest version to open them.',
  },
};

/** Replaces the app while the account's files cannot be opened. */
export function StorageFailureScreen({ error }: { error: unknown }): ReactElement {
  const manager = useSessionManager();
  const [isRetrying, setIsRetrying] = useState(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const explanation = (error instanceof DatabaseError && EXPLANATIONS[error.reason]) || DEFAULT_EXPLANATION;

  async function retryOpen(): Promise<void> {
    setIsRetrying(true);
    await manager.restore();
    setIsRetrying(false);
    if (manager.store.getState().openFailure) showError('That didn’t work. Nothing has been lost.');
  }

  function signOut(): void {
    manager.signOut().catch((cause: unknown) => showError(describeWriteError(cause)));
  }

  return (
    <OverlayHost>
      <Screen
        title={<Wordmark />}
        navigation="none"
        footer={
          <View style={styles.footer}>
            <Notice
              tone="warning"
              message="Don’t uninstall Storypole. That would erase anything not yet synced."
            />
            <View style={styles.buttons}>
              <Button label="Sign out" variant="secondary" onPress={() => setIsConfirmingSignOut(true)} />
              <Button
                label="Try again"
                isLoading={isRetrying}
                onPress={retryOpen}
                style={SCREEN_STYLES.fill}
              />
            </View>
          </View>
        }
      >
        <ScreenScrollView>
          <EmptyState {...explanation} />
        </ScreenScrollView>
      </Screen>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title="Sign out?"
          message="Your jobs and hours stay on this phone. You need signal to sign in again."
          confirmLabel="Sign out"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});

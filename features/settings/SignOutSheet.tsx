import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { showError } from '@/components/flash';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useAccount } from '@/features/session/use-account';
import { useSessionManager } from '@/features/session/use-session';
import { formatChangeCount } from '@/features/sync/summarize-sync';
import { describeWriteError } from '@/lib/session/describe-failure';

import { useUnsyncedWork } from './use-unsynced-work';

function describeUnsynced(unsyncedCount: number, removesData: boolean): string {
  const consequence = removesData
    ? 'Erasing this phone’s copy loses that work for good.'
    : 'That work waits on this phone until you sign in here again.';
  return `${formatChangeCount(unsyncedCount)} not synced yet. ${consequence}`;
}

/** Tries a push as it opens, and warns about whatever is left. */
export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const manager = useSessionManager();
  const hasSession = useAccount().token !== null;
  const { unsyncedCount, isPushing } = useUnsyncedWork();
  const [removesData, setRemovesData] = useState(false);
  const signOutLabel = unsyncedCount ? 'Sign out anyway' : 'Sign out';

  function signOut(): void {
    manager.signOut({ removesData }).catch((error: unknown) => showError(describeWriteError(error)));
  }

  return (
    <Sheet
      title="Sign out?"
      onClose={onClose}
      footer={
        <>
          <Button
            label={removesData ? 'Sign out and erase' : signOutLabel}
            variant={unsyncedCount || removesData ? 'danger' : 'primary'}
            isDisabled={removesData && unsyncedCount === undefined}
            onPress={signOut}
          />
          <Button label={hasSession ? 'Stay signed in' : 'Cancel'} variant="secondary" onPress={onClose} />
        </>
      }
    >
      {unsyncedCount === 0 && hasSession && <Notice tone="success" message="All your work is synced." />}
      {/* The server also refuses the session of an account that it has lost. */}
      {removesData && !hasSession && (
        <Notice tone="warning" message="Your session has ended, so this phone may have the only copy." />
      )}
      {!!unsyncedCount && <Notice tone="warning" message={describeUnsynced(unsyncedCount, removesData)} />}
      {!!unsyncedCount && isPushing && <Notice tone="muted" message="Trying to sync now…" />}
      <Notice tone="muted" message="You need signal to sign in again." />
      <SwitchRow
        label="Erase this phone’s copy"
        hint="Also erases measurements and voice notes not saved to a job"
        isOn={removesData}
        onChange={setRemovesData}
      />
    </Sheet>
  );
}

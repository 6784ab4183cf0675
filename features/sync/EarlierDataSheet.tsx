import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showSuccess } from '@/components/flash';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useServices } from '@/features/services/services-context';
import { importEarlierAccount } from '@/features/session/earlier-accounts';
import { removeAccountData } from '@/features/session/remove-account-data';
import { useAccount } from '@/features/session/use-account';
import { useLocalWrite } from '@/features/session/use-local-write';

import { useEarlierAccounts } from './use-earlier-accounts';

/** Offers to upload the data of an account that the server no longer has. The email must be verified. */
export function EarlierDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const account = useAccount();
  const runWrite = useLocalWrite();
  const { earlierAccounts, reload } = useEarlierAccounts();
  const [isPending, setIsPending] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  async function resolveAccounts(resolve: (userId: string) => Promise<void>, message: string): Promise<void> {
    setIsPending(true);
    const result = await runWrite(async () => {
      for (const { id } of earlierAccounts) await resolve(id);
    });
    await reload();
    setIsPending(false);
    if (!result.ok) return;
    showSuccess(message);
    onClose();
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        title="Erase the earlier work?"
        message="This phone may have the only copy. This can’t be undone."
        confirmLabel="Erase it"
        isLoading={isPending}
        onConfirm={() => resolveAccounts((id) => removeAccountData(services, id), 'Earlier work erased')}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    );
  }
  return (
    <Sheet
      title="Bring back your earlier work?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Add to this account"
            icon="cloud-upload-outline"
            isLoading={isPending}
            onPress={() =>
              resolveAccounts((id) => importEarlierAccount(services, account, id), 'Earlier work added')
            }
          />
          <Button label="Not now" variant="secondary" onPress={onClose} />
          <Button
            label="Erase it from this phone"
            variant="plain"
            isDisabled={isPending}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </>
      }
    >
      <Text tone="secondary">
        This phone has jobs and hours from an earlier account for {account.user.email}, which the server no
        longer has. Add them to this account, and they sync to all your devices.
      </Text>
    </Sheet>
  );
}

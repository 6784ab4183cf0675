import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { showSuccess } from '@/components/flash';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useAccountRequest } from '@/features/auth/use-account-request';
import { useEntitlementStore } from '@/features/entitlement/entitlement-store';
import { useOpenWebPage } from '@/features/services/use-open-web-page';
import { useAccount } from '@/features/session/use-account';
import { useSessionManager } from '@/features/session/use-session';
import { STORES } from '@/lib/billing/billing-store';

/** Renders nothing unless a store will charge the user again. */
function RenewalWarning(): ReactElement | null {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const openWebPage = useOpenWebPage();
  if (!entitlement?.store || entitlement.status === 'canceled') return null;
  const { label, subscriptionsUrl } = STORES[entitlement.store];
  return (
    <>
      <Notice
        tone="warning"
        message={`This does not cancel your subscription. Cancel it first, or ${label} will keep billing you.`}
      />
      <Button
        label="Cancel subscription"
        variant="secondary"
        icon="open-outline"
        onPress={() => openWebPage(subscriptionsUrl)}
      />
    </>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const manager = useSessionManager();
  const account = useAccount();
  const { errors, isPending, submit } = useAccountRequest();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  function deleteAccount(): void {
    void submit({
      send: () => manager.deleteAccount(account),
      onSuccess: () => showSuccess('Your account is deleted'),
    });
  }

  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <>
          {errors.form && <Notice tone="error" message={errors.form} />}
          <Button
            label="Delete everything"
            variant="danger"
            isDisabled={!isAcknowledged}
            isLoading={isPending}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <Text tone="secondary">
        Every job, client, calculation, hour and voice note of {account.user.email} is erased from the server
        and this phone. To keep a copy, export your data first.
      </Text>
      <RenewalWarning />
      {/* Last in the scrolling content, so that the warnings above it are passed on the way. */}
      <SwitchRow label="I know this can’t be undone" isOn={isAcknowledged} onChange={setIsAcknowledged} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAccountRequest } from '@/features/auth/use-account-request';
import { useRequestMagicLink } from '@/features/auth/use-request-magic-link';
import { useAccount } from '@/features/session/use-account';

/** Anyone can sign up with this email, so earlier data stays locked until a sign-in link has proven it. */
export function ConfirmEmailSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { email } = useAccount().user;
  const request = useAccountRequest();
  const requestMagicLink = useRequestMagicLink(request);
  return (
    <Sheet
      title="Confirm your email"
      onClose={onClose}
      footer={
        <Button
          label="Email me a link"
          icon="mail-outline"
          isLoading={request.isPending}
          onPress={() => requestMagicLink(email)}
        />
      }
    >
      <Text tone="secondary">
        This phone has jobs and hours from an earlier account for {email}. Open a link from that inbox, and
        you can add them to this account.
      </Text>
      {request.errors.form && <Notice tone="error" message={request.errors.form} />}
    </Sheet>
  );
}

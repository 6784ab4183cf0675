import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showSuccess } from '@/components/flash';
import { navigateBack } from '@/components/navigate-back';
import { Notice } from '@/components/Notice';
import { useSessionManager } from '@/features/session/use-session';

import { AuthFrame } from './AuthFrame';
import { useAccountRequest } from './use-account-request';

export function CheckEmailScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { api } = useSessionManager();
  const { errors, isPending, submit } = useAccountRequest();
  const error = errors.form ?? errors.email;

  function resendLink(): void {
    void submit({ send: () => api.requestMagicLink(email), onSuccess: () => showSuccess('New link sent') });
  }

  return (
    <AuthFrame footer={<Button label="Go back" variant="plain" onPress={navigateBack} />}>
      <EmptyState
        isCompact
        icon="mail-unread-outline"
        title="Check your email"
        hint={`We sent a sign-in link to ${email}. Open it on this phone within 15 minutes. If it isn’t there, look in your junk folder.`}
      />
      {error && <Notice tone="error" message={error} />}
      <Button label="Send a new link" variant="secondary" isLoading={isPending} onPress={resendLink} />
    </AuthFrame>
  );
}

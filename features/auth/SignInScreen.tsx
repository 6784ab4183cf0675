import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigate-back';
import { useSessionManager, useSessionState } from '@/features/session/use-session';
import { credentialsSchema, validateCredentials } from '@/lib/session/credentials';

import { AuthFrame } from './AuthFrame';
import { CredentialFields } from './CredentialFields';
import { useAccountRequest } from './use-account-request';
import { useRequestMagicLink } from './use-request-magic-link';

export function SignInScreen(): ReactElement {
  const manager = useSessionManager();
  const { account } = useSessionState();
  const [credentials, setCredentials] = useState({ email: account?.user.email ?? '', password: '' });
  const [method, setMethod] = useState<'password' | 'link'>('password');
  const request = useAccountRequest();
  const requestMagicLink = useRequestMagicLink(request);

  function signIn(): void {
    setMethod('password');
    void request.submit({
      validationErrors: validateCredentials(credentials),
      send: () => manager.api.logIn(credentialsSchema.parse(credentials)),
      onSuccess: (session) => manager.signIn(session),
    });
  }

  function sendLink(): void {
    setMethod('link');
    void requestMagicLink(credentials.email);
  }

  function openSignUp(): void {
    router.navigate({ pathname: '/sign-up', params: { email: credentials.email } });
  }

  return (
    <AuthFrame
      title={account ? 'Sign in again' : 'Welcome'}
      subtitle={
        account
          ? 'Your session has ended. Your work is safe on this phone, and syncs once you sign in.'
          : 'Sign in once. After that, it all works without signal.'
      }
      footer={
        <>
          {account && (
            <Button
              label="Continue offline"
              icon="cloud-offline-outline"
              variant="tinted"
              onPress={navigateBack}
            />
          )}
          <Button label="Create an account" variant="plain" onPress={openSignUp} />
        </>
      }
    >
      <CredentialFields
        credentials={credentials}
        request={request}
        onChange={setCredentials}
        onSubmit={signIn}
      />
      <Button label="Sign in" isLoading={request.isPending && method === 'password'} onPress={signIn} />
      <Button
        label="Email me a sign-in link"
        icon="mail-outline"
        variant="secondary"
        isLoading={request.isPending && method === 'link'}
        onPress={sendLink}
      />
    </AuthFrame>
  );
}

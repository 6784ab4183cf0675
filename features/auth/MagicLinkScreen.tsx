import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Text } from '@/components/Text';
import { useSessionManager, useSessionState } from '@/features/session/use-session';
import type { ApiFailure } from '@/lib/api/api-failure';
import type { ErrorCode, Session } from '@/lib/api/api-types';
import { describeApiFailure, describeWriteError } from '@/lib/session/describe-failure';

import { AuthFrame } from './AuthFrame';
import { useMagicLink } from './use-magic-link';
import { useReturnToApp } from './use-return-to-app';

const LINK_REFUSALS: Partial<Record<ErrorCode, { title: string; hint: string }>> = {
  magic_link_expired: {
    title: 'This link has expired',
    hint: 'A sign-in link lasts 15 minutes. Ask for a new one.',
  },
  magic_link_used: {
    title: 'This link was already used',
    hint: 'A sign-in link works once. Ask for a new one.',
  },
  magic_link_invalid: {
    title: 'This link doesn’t work',
    hint: 'Part of it may be missing. Open it from the email again, or ask for a new one.',
  },
};

/** Leads to the app if a session exists, and to Sign-in otherwise. */
function ExitButton({ variant }: { variant: 'primary' | 'secondary' }): ReactElement {
  const returnToApp = useReturnToApp();
  const { account } = useSessionState();
  const isSignedIn = !!account?.token;

  function openSignIn(): void {
    if (!account) return router.dismissTo('/sign-in');
    // Continue offline goes back, so the app must be under Sign-in, also after a cold start.
    returnToApp();
    router.navigate('/sign-in');
  }

  return (
    <>
      {isSignedIn && (
        <Text variant="control" tone="success" align="center">
          You’re still signed in.
        </Text>
      )}
      <Button
        label={isSignedIn ? 'Open Storypole' : 'Back to sign-in'}
        variant={variant}
        onPress={isSignedIn ? returnToApp : openSignIn}
      />
    </>
  );
}

function LinkFailure({ failure, onRetry }: { failure: ApiFailure; onRetry: () => void }): ReactElement {
  const refusal = failure.kind === 'server' ? LINK_REFUSALS[failure.code] : undefined;
  return (
    <>
      {refusal ? (
        <EmptyState isCompact icon="unlink-outline" {...refusal} />
      ) : (
        <>
          <EmptyState
            isCompact
            icon="cloud-offline-outline"
            title="Couldn’t check this link"
            hint={describeApiFailure(failure)}
          />
          <Button label="Try again" onPress={onRetry} />
        </>
      )}
      <ExitButton variant={refusal ? 'primary' : 'secondary'} />
    </>
  );
}

function LinkProgress({ token }: { token: string }): ReactElement {
  const { api } = useSessionManager();
  const returnToApp = useReturnToApp();
  const { state, verifyLink, acceptSession } = useMagicLink(token);

  function declineSession(session: Session): void {
    void api.withToken(session.token).logOut();
    returnToApp();
  }

  function openPasswordReset(): void {
    returnToApp();
    router.navigate({ pathname: '/password', params: { isReset: 'true' } }, { withAnchor: true });
  }

  switch (state.step) {
    case 'verifying':
      return <LoadingState message="Signing you in…" />;
    case 'failed':
      return <LinkFailure failure={state.failure} onRetry={verifyLink} />;
    case 'unsaved':
      return (
        <>
          <EmptyState
            isCompact
            icon="alert-circle-outline"
            title="Couldn’t sign you in"
            hint={describeWriteError(state.error)}
          />
          <Button label="Try again" onPress={() => acceptSession(state.session)} />
          <ExitButton variant="secondary" />
        </>
      );
    case 'confirming':
      return (
        <>
          <EmptyState
            isCompact
            icon="swap-horizontal-outline"
            title="Switch account?"
            hint={`This link is for ${state.session.user.email}, and you’re using ${state.currentUser.email}. Anything not yet synced waits on this phone until you switch back.`}
          />
          <Button label="Switch account" onPress={() => acceptSession(state.session)} />
          <Button
            label="Keep this account"
            variant="secondary"
            onPress={() => declineSession(state.session)}
          />
        </>
      );
    case 'signedIn':
      return (
        <>
          <EmptyState
            isCompact
            icon="checkmark-done-outline"
            title="You’re signed in"
            hint={state.user.email}
          />
          <Button label="Open Storypole" onPress={returnToApp} />
          <Button
            label={state.user.hasPassword ? 'Set a new password' : 'Set a password'}
            variant="secondary"
            onPress={openPasswordReset}
          />
        </>
      );
  }
}

/** Opened by `storypole://magic?token=…`, whether or not anyone is signed in. */
export function MagicLinkScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return (
    <AuthFrame>
      <LinkProgress key={token} token={token} />
    </AuthFrame>
  );
}

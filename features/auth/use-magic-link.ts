import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/features/services/services-context';
import { useSessionManager } from '@/features/session/use-session';
import type { ApiFailure } from '@/lib/api/api-failure';
import type { Session, User } from '@/lib/api/api-types';

import { getInitialPreferences } from './get-initial-preferences';

export type MagicLinkState =
  | { step: 'verifying' }
  | { step: 'failed'; failure: ApiFailure }
  /** The link is for another account than the one that is signed in. */
  | { step: 'confirming'; session: Session; currentUser: User }
  /** The link is consumed, but its session could not be stored. */
  | { step: 'unsaved'; session: Session; error: unknown }
  | { step: 'signedIn'; user: User };

interface MagicLink {
  state: MagicLinkState;
  verifyLink: () => Promise<void>;
  acceptSession: (session: Session) => Promise<void>;
}

/** Consumes `token` once, on mount. */
export function useMagicLink(token: string): MagicLink {
  const { locale } = useServices();
  const manager = useSessionManager();
  const [state, setState] = useState<MagicLinkState>({ step: 'verifying' });

  async function acceptSession(session: Session): Promise<void> {
    setState({ step: 'verifying' });
    try {
      await manager.signIn(session);
      setState({ step: 'signedIn', user: session.user });
    } catch (error) {
      setState({ step: 'unsaved', session, error });
    }
  }

  async function verifyLink(): Promise<void> {
    setState({ step: 'verifying' });
    const { account } = manager.store.getState();
    // With the account's own token, the first proof of its email keeps its password.
    const api = account?.api ?? manager.api;
    const result = await api.verifyMagicLink({ token, ...getInitialPreferences(locale) });
    if (!result.ok) return setState({ step: 'failed', failure: result.error });
    const session = result.value;
    if (account && account.user.email !== session.user.email) {
      return setState({ step: 'confirming', session, currentUser: account.user });
    }
    await acceptSession(session);
  }

  const hasStarted = useRef(false);
  const startVerification = useEffectEvent(() => void verifyLink());
  useEffect(() => {
    if (!hasStarted.current) startVerification();
    hasStarted.current = true;
  }, []);

  return { state, verifyLink, acceptSession };
}

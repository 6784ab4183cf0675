import { router } from 'expo-router';

import { useSessionManager } from '@/features/session/use-session';
import { emailSchema, findCredentialError } from '@/lib/session/credentials';

import type { AccountRequest } from './use-account-request';

/** Returns a function that emails a sign-in link, then opens Check your email. */
export function useRequestMagicLink(request: AccountRequest): (emailText: string) => Promise<void> {
  const { api } = useSessionManager();
  return (emailText) =>
    request.submit({
      validationErrors: { email: findCredentialError(emailSchema, emailText) },
      send: () => api.requestMagicLink(emailSchema.parse(emailText)),
      onSuccess: () =>
        router.push({ pathname: '/check-email', params: { email: emailSchema.parse(emailText) } }),
    });
}

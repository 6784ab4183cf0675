import type { ApiFailure } from '@/lib/api/api-failure';
import type { ErrorCode } from '@/lib/api/api-types';
import { DatabaseError } from '@/lib/database/database-error';

import { INVALID_EMAIL_MESSAGE, PASSWORD_HINT } from './credentials';

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  invalid_email: INVALID_EMAIL_MESSAGE,
  invalid_password: `That password can’t be used. ${PASSWORD_HINT}`,
  invalid_credentials: 'That email and password don’t match. Try again, or get a sign-in link by email.',
  email_taken: 'That email already has an account. Sign in instead.',
  current_password_required: 'Enter your current password.',
  current_password_incorrect: 'That isn’t your current password.',
  mail_unavailable: 'We can’t send email right now. Try again in a few minutes.',
};

/** What a user reads when a request about their account fails. */
export function describeApiFailure(failure: ApiFailure): string {
  if (failure.kind === 'unreachable') return 'Can’t reach Storypole. Check your signal and try again.';
  if (failure.kind === 'unauthorized') return 'You’ve been signed out. Sign in and try again.';
  if (failure.code === 'rate_limited') {
    const minutes = Math.ceil((failure.retryAfterSeconds ?? 60) / 60);
    return `Too many tries. Wait ${minutes === 1 ? 'a minute' : `${minutes} minutes`} and try again.`;
  }
  return MESSAGES_BY_CODE[failure.code] ?? 'Storypole’s server had a problem. Try again in a few minutes.';
}

export function isDiskFull(error: unknown): boolean {
  return error instanceof DatabaseError && error.reason === 'disk_full';
}

/** What a user reads when a write to the phone's storage throws `error`. */
export function describeWriteError(error: unknown): string {
  return isDiskFull(error)
    ? 'Not saved: your phone is out of storage. Free up some space and try again.'
    : 'That could not be saved on this phone. Nothing was changed. Try again.';
}

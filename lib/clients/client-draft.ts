import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Client, RowValues } from '@/lib/database/rows';
import type { Result } from '@/lib/result';
import { convertEmptyToNull, createTextSchema, parseDraft, type FieldErrors } from '@/lib/text-fields';

import { createPhoneUrl, extractEmailAddress } from './contact-links';

const MAX_PHONE_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;

/** What a client form holds. */
export interface ClientDraft {
  name: string;
  phone: string;
  email: string;
}

/** Accepts any script, and requires a domain with a dot. */
const EMAIL_PATTERN = /^[^\s@"<>,;:]+@(?:[^\s@"<>,;:.]+\.)+[^\s@"<>,;:.]+$/;

const clientSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Type the client’s name.'),
  phone: createTextSchema(MAX_PHONE_LENGTH)
    .refine((phone) => phone === '' || createPhoneUrl(phone) !== null, 'Type the number in digits.')
    .transform(convertEmptyToNull),
  email: createTextSchema(MAX_EMAIL_LENGTH)
    .overwrite(extractEmailAddress)
    .refine((email) => email === '' || EMAIL_PATTERN.test(email), 'Type it like name@example.com.')
    .transform(convertEmptyToNull),
});

export function createClientDraft(client: Client | null): ClientDraft {
  return { name: client?.name ?? '', phone: client?.phone ?? '', email: client?.email ?? '' };
}

export function validateClientDraft(
  draft: ClientDraft,
): Result<RowValues<'clients'>, FieldErrors<ClientDraft>> {
  return parseDraft(clientSchema, draft);
}

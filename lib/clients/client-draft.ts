import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Client, RowValues } from '@/lib/database/rows';
import type { Result } from '@/lib/result';
import { convertEmptyToNull, createTextSchema, parseDraft, type FieldErrors } from '@/lib/text-fields';

import { createPhoneUrl } from './contact-links';

const MAX_PHONE_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;

/** What a client form holds. */
export interface ClientDraft {
  name: string;
  phone: string;
  email: string;
}

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

const clientSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Type the client’s name.'),
  phone: createTextSchema(MAX_PHONE_LENGTH)
    .refine((phone) => phone === '' || createPhoneUrl(phone) !== null, 'Type the number in digits.')
    .transform(convertEmptyToNull),
  email: createTextSchema(MAX_EMAIL_LENGTH)
    .refine((email) => email === '' || emailSchema.safeParse(email).success, 'Type it like name@example.com.')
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

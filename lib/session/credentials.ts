import { z } from 'zod';

import type { LogInRequest } from '@/lib/api/api-types';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;
export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email.')
  .max(MAX_EMAIL_LENGTH, 'That email is too long.')
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, INVALID_EMAIL_MESSAGE);

/** The server's rule: 8 code points to 72 bytes of UTF-8. Spaces are part of a password. */
export const passwordSchema = z
  .string()
  .min(1, 'Enter a password.')
  .refine(
    (password) => [...password].length >= MIN_PASSWORD_LENGTH,
    `A password has at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `That password is too long. The limit is ${MAX_PASSWORD_BYTES} letters, or fewer with accents or emoji.`,
  );

/** The message of the first rule of `schema` that `text` breaks. */
export function findCredentialError(schema: z.ZodType<string>, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });

export function validateCredentials({ email, password }: LogInRequest): Partial<LogInRequest> {
  return {
    email: findCredentialError(emailSchema, email),
    password: findCredentialError(passwordSchema, password),
  };
}

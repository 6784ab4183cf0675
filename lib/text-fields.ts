import { z } from 'zod';

import { formatCount } from '@/lib/units/format-number';

import { createFailure, createSuccess, type Result } from './result';

export type FieldErrors<Draft> = Partial<Record<keyof Draft, string>>;

/** The message for `text` of more than `maxLength` code points, which is how the server counts. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = text.length <= maxLength ? 0 : Array.from(text).length - maxLength;
  if (excessCount <= 0) return undefined;
  return `Too long by ${formatCount(excessCount, 'character')}. The limit is ${maxLength.toLocaleString('en')}.`;
}

/** Trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = getLengthError(text, maxLength);
      // Later checks do not run on text of unbounded length.
      if (message) context.addIssue({ code: 'custom', message, continue: false });
    });
}

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

/** Parses `draft`, giving the first error of each invalid field. */
export function parseDraft<Draft, Values>(
  schema: z.ZodType<Values, Draft>,
  draft: Draft,
): Result<Values, FieldErrors<Draft>> {
  const result = schema.safeParse(draft);
  if (result.success) return createSuccess(result.data);
  const errors: FieldErrors<Draft> = {};
  for (const issue of result.error.issues) errors[issue.path[0] as keyof Draft] ??= issue.message;
  return createFailure(errors);
}

import { useRef, useState } from 'react';

import type { ApiFailure, ApiResult } from '@/lib/api/api-failure';
import type { ErrorCode } from '@/lib/api/api-types';
import { describeApiFailure, describeWriteError } from '@/lib/session/describe-failure';

/** The messages of a form. `form` belongs to no single field. */
export interface FormErrors {
  email?: string;
  password?: string;
  currentPassword?: string;
  form?: string;
}

const FIELDS_BY_CODE: Partial<Record<ErrorCode, keyof FormErrors>> = {
  invalid_email: 'email',
  email_taken: 'email',
  invalid_password: 'password',
  current_password_required: 'currentPassword',
  current_password_incorrect: 'currentPassword',
};

interface Submission<Value> {
  /** Any message here stops the request. */
  validationErrors?: FormErrors;
  send: () => Promise<ApiResult<Value>>;
  onSuccess: (value: Value) => void | Promise<void>;
}

export interface AccountRequest {
  errors: FormErrors;
  isPending: boolean;
  submit: <Value>(submission: Submission<Value>) => Promise<void>;
  /** Removes the messages of `field` and of the form, for an edit of `field`. */
  clearError: (field: keyof FormErrors) => void;
}

function getFormErrors(failure: ApiFailure): FormErrors {
  const field = (failure.kind === 'server' && FIELDS_BY_CODE[failure.code]) || 'form';
  return { [field]: describeApiFailure(failure) };
}

/** Sends one request at a time, and puts each failure beside the field that caused it. */
export function useAccountRequest(): AccountRequest {
  const [errors, setErrors] = useState<FormErrors>({});
  const [isPending, setIsPending] = useState(false);
  const isInFlight = useRef(false);

  async function submit<Value>({ validationErrors = {}, send, onSuccess }: Submission<Value>): Promise<void> {
    if (isInFlight.current) return;
    setErrors(validationErrors);
    if (Object.values(validationErrors).some(Boolean)) return;
    isInFlight.current = true;
    setIsPending(true);
    try {
      const result = await send();
      if (result.ok) await onSuccess(result.value);
      else setErrors(getFormErrors(result.error));
    } catch (error) {
      setErrors({ form: describeWriteError(error) });
    }
    isInFlight.current = false;
    setIsPending(false);
  }

  function clearError(field: keyof FormErrors): void {
    setErrors((previous) => ({ ...previous, [field]: undefined, form: undefined }));
  }

  return { errors, isPending, submit, clearError };
}

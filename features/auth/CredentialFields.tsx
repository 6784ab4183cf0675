import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import type { LogInRequest } from '@/lib/api/api-types';
import { PASSWORD_HINT } from '@/lib/session/credentials';

import { PasswordField } from './PasswordField';
import type { FormErrors } from './use-account-request';

interface Props {
  credentials: LogInRequest;
  errors: FormErrors;
  isNewAccount?: boolean;
  onChange: (credentials: LogInRequest) => void;
  onSubmit: () => void;
}

export function CredentialFields({
  credentials,
  errors,
  isNewAccount,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const passwordInput = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={credentials.email}
        error={errors.email}
        onChangeText={(email) => onChange({ ...credentials, email })}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        hint={isNewAccount ? PASSWORD_HINT : undefined}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        value={credentials.password}
        error={errors.password}
        onChangeText={(password) => onChange({ ...credentials, password })}
        onSubmitEditing={onSubmit}
      />
      {errors.form && <Notice tone="error" message={errors.form} />}
    </>
  );
}

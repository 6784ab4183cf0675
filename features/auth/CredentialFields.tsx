import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useIsTextLarge } from '@/components/use-is-text-large';
import type { LogInRequest } from '@/lib/api/api-types';
import { PASSWORD_HINT } from '@/lib/session/credentials';

import { PasswordField } from './PasswordField';
import type { AccountRequest } from './use-account-request';

interface Props {
  credentials: LogInRequest;
  request: AccountRequest;
  isNewAccount?: boolean;
  onChange: (credentials: LogInRequest) => void;
  onSubmit: () => void;
}

export function CredentialFields({
  credentials,
  request: { errors, clearError },
  isNewAccount,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const passwordInput = useRef<TextInput>(null);
  const isTextLarge = useIsTextLarge();

  function changeField(field: keyof LogInRequest, text: string): void {
    onChange({ ...credentials, [field]: text });
    clearError(field);
  }

  return (
    <>
      <TextField
        label="Email"
        placeholder={isTextLarge ? undefined : 'name@example.com'}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={credentials.email}
        error={errors.email}
        onChangeText={(text) => changeField('email', text)}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        hint={isNewAccount ? PASSWORD_HINT : undefined}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        value={credentials.password}
        error={errors.password}
        onChangeText={(text) => changeField('password', text)}
        onSubmitEditing={onSubmit}
      />
      {errors.form && <Notice tone="error" message={errors.form} />}
    </>
  );
}

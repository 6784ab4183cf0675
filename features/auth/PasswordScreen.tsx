import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { showSuccess } from '@/components/flash';
import { navigateBack } from '@/components/navigate-back';
import { Notice } from '@/components/Notice';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useAccount } from '@/features/session/use-account';
import { useSessionManager } from '@/features/session/use-session';
import { findCredentialError, PASSWORD_HINT, passwordSchema } from '@/lib/session/credentials';

import { PasswordField } from './PasswordField';
import { useAccountRequest } from './use-account-request';
import { useRequestMagicLink } from './use-request-magic-link';

/** With `isReset`, the session came from a sign-in link, which stands in for the current password. */
export function PasswordScreen(): ReactElement {
  const { isReset } = useLocalSearchParams<{ isReset?: string }>();
  const navigation = useNavigation();
  const manager = useSessionManager();
  const { user, api } = useAccount();
  const [password, setPassword] = useState('');
  const [currentPassword, setCurrentPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const { errors, isPending, submit, clearError } = useAccountRequest();
  const linkRequest = useAccountRequest();
  const requestMagicLink = useRequestMagicLink(linkRequest);
  // The server can ask for it when `user.hasPassword` is stale, or the link's session is too old.
  const [wasCurrentPasswordRefused, setWasCurrentPasswordRefused] = useState(false);
  if (errors.currentPassword !== undefined && !wasCurrentPasswordRefused) setWasCurrentPasswordRefused(true);
  const needsCurrentPassword = (user.hasPassword && !isReset) || wasCurrentPasswordRefused;
  const formError = errors.form ?? linkRequest.errors.form;

  function savePassword(): void {
    void submit({
      validationErrors: {
        currentPassword:
          needsCurrentPassword && !currentPassword ? 'Enter your current password.' : undefined,
        password: findCredentialError(passwordSchema, password),
      },
      send: () => api.setPassword({ password, currentPassword: currentPassword || undefined }),
      async onSuccess(updatedUser) {
        // After a slow request, another screen may be on top.
        if (navigation.isFocused()) navigateBack();
        showSuccess('Password saved');
        await manager.updateUser(updatedUser);
      },
    });
  }

  return (
    <Screen
      title="Password"
      footer={
        <Button
          label="Save password"
          isLoading={isPending}
          onPress={savePassword}
          style={SCREEN_STYLES.fill}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          {needsCurrentPassword && (
            <PasswordField
              label="Current password"
              autoComplete="current-password"
              returnKeyType="next"
              submitBehavior="submit"
              value={currentPassword}
              error={errors.currentPassword}
              onChangeText={(text) => {
                setCurrentPassword(text);
                clearError('currentPassword');
              }}
              onSubmitEditing={() => passwordInput.current?.focus()}
            />
          )}
          <PasswordField
            ref={passwordInput}
            label="New password"
            hint={PASSWORD_HINT}
            autoComplete="new-password"
            value={password}
            error={errors.password}
            onChangeText={(text) => {
              setPassword(text);
              clearError('password');
            }}
            onSubmitEditing={savePassword}
          />
          {formError && <Notice tone="error" message={formError} />}
          {user.hasPassword && (
            <Notice tone="muted" message="Your other devices will ask you to sign in again." />
          )}
        </Card>
        {needsCurrentPassword && (
          <Button
            label="Forgot it? Email me a link"
            variant="plain"
            isLoading={linkRequest.isPending}
            onPress={() => requestMagicLink(user.email)}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices } from '@/features/services/services-context';
import { useOpenLegalPage } from '@/features/services/use-open-legal-page';
import { useSessionManager } from '@/features/session/use-session';
import { credentialsSchema, validateCredentials } from '@/lib/session/credentials';

import { AuthFrame } from './AuthFrame';
import { CredentialFields } from './CredentialFields';
import { getInitialPreferences } from './get-initial-preferences';
import { useAccountRequest } from './use-account-request';

export function SignUpScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { locale } = useServices();
  const manager = useSessionManager();
  const openLegalPage = useOpenLegalPage();
  const [credentials, setCredentials] = useState({ email, password: '' });
  const request = useAccountRequest();

  function signUp(): void {
    void request.submit({
      validationErrors: validateCredentials(credentials),
      send: () =>
        manager.api.signUp({ ...credentialsSchema.parse(credentials), ...getInitialPreferences(locale) }),
      onSuccess: (session) => manager.signIn(session),
    });
  }

  return (
    <AuthFrame
      title="Create your account"
      subtitle="Free to start. No card, no ads, no tracking."
      footer={
        <Button
          label="I already have an account"
          variant="plain"
          onPress={() => router.dismissTo('/sign-in')}
        />
      }
    >
      <CredentialFields
        isNewAccount
        credentials={credentials}
        request={request}
        onChange={setCredentials}
        onSubmit={signUp}
      />
      <Button label="Create account" isLoading={request.isPending} onPress={signUp} />
      <View>
        <Text variant="caption" tone="muted" align="center">
          By creating an account you accept our
        </Text>
        <View style={styles.legalLinks}>
          <Button label="Terms" variant="plain" onPress={() => openLegalPage('terms')} />
          <Text variant="caption" tone="muted">
            and
          </Text>
          <Button label="Privacy policy" variant="plain" onPress={() => openLegalPage('privacy')} />
        </View>
      </View>
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  legalLinks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});

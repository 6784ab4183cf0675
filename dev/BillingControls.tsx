import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useServices } from '@/features/services/services-context';
import { loadSession } from '@/features/session/session-storage';
import type { Entitlement } from '@/lib/api/api-types';

import { devStore, grantEntitlement, type FakeStoreMode } from './fakeBilling';

const GRANTS: { label: string; entitlement: Partial<Entitlement> }[] = [
  { label: 'New account', entitlement: { tier: 'free' } },
  { label: 'Trial', entitlement: { tier: 'trial' } },
  { label: 'Monthly', entitlement: { tier: 'pro', plan: 'monthly' } },
  { label: 'Yearly', entitlement: { tier: 'pro', plan: 'yearly' } },
  { label: 'Renewal off', entitlement: { tier: 'pro', plan: 'monthly', status: 'canceled' } },
  { label: 'Grace period', entitlement: { tier: 'pro', plan: 'monthly', status: 'past_due' } },
  { label: 'Payment failed', entitlement: { tier: 'free', plan: 'monthly', status: 'past_due' } },
  { label: 'Expired', entitlement: { tier: 'free', status: 'expired' } },
];

const MODES: { label: string; mode: FakeStoreMode }[] = [
  { label: 'Success', mode: 'success' },
  { label: 'Cancelled', mode: 'cancelled' },
  { label: 'Pending', mode: 'pending' },
  { label: 'Unreachable', mode: 'unreachable' },
  { label: 'Unavailable', mode: 'unavailable' },
  { label: 'Slow', mode: 'slow' },
];

/** Each command closes the panel, unless it fails. */
export function BillingControls({ onClose }: { onClose: () => void }): ReactElement {
  const { config, secrets } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runCommand(command: () => Promise<void> | void): Promise<void> {
    try {
      await command();
      onClose();
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  async function applyGrant(entitlement: Partial<Entitlement>): Promise<void> {
    const token = (await loadSession(secrets))?.token;
    if (!token) throw new Error('No account is signed in');
    await grantEntitlement(config.apiBaseUrl, token, entitlement);
  }

  return (
    <Card role="dialog" aria-label="Fake billing" style={styles.card}>
      <ScrollView>
        <Section title="Set the entitlement">
          <ChipRow>
            {GRANTS.map(({ label, entitlement }) => (
              <Chip key={label} label={label} onPress={() => runCommand(() => applyGrant(entitlement))} />
            ))}
          </ChipRow>
        </Section>
        <Section title="The store answers">
          <ChipRow>
            {MODES.map(({ label, mode }) => (
              <Chip
                key={mode}
                label={label}
                isSelected={mode === devStore.mode}
                onPress={() => runCommand(() => devStore.setMode(mode))}
              />
            ))}
          </ChipRow>
        </Section>
        <Section title="Store events">
          <ChipRow>
            <Chip label="Approve pending" onPress={() => runCommand(devStore.approvePendingPurchases)} />
            <Chip
              label="Buy on another phone"
              onPress={() => runCommand(() => devStore.addRestorablePurchase('yearly'))}
            />
          </ChipRow>
        </Section>
      </ScrollView>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/features/services/services-context';
import { useOpenLegalPage } from '@/features/services/use-open-legal-page';
import { STORES } from '@/lib/billing/billing-store';

const LINKS = [
  { label: 'Terms', page: 'terms' },
  { label: 'Privacy', page: 'privacy' },
] as const;

export function RenewalTerms(): ReactElement {
  const { billingStore } = useServices();
  const openLegalPage = useOpenLegalPage();
  return (
    <View>
      <Text variant="caption" tone="muted" align="center">
        Plans are billed today and renew until you cancel in {STORES[billingStore.name].label}. No ads, no
        tracking.
      </Text>
      <View style={styles.links}>
        {LINKS.map(({ label, page }) => (
          <Touchable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
            <Text variant="caption" tone="muted" style={styles.linkLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  linkLabel: { textDecorationLine: 'underline' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { useOpenWebPage } from '@/features/entitlement/use-open-web-page';
import { useServices } from '@/features/services/services-context';
import { STORES } from '@/lib/billing/billing-store';

const LINKS = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

export function RenewalTerms(): ReactElement {
  const { billingStore, config } = useServices();
  const openWebPage = useOpenWebPage();
  return (
    <View>
      <Text variant="caption" tone="muted" align="center">
        Plans are billed today and renew until you cancel in {STORES[billingStore.name].label}. No ads, no
        tracking.
      </Text>
      <View style={styles.links}>
        {LINKS.map(({ label, path }) => (
          <Touchable
            key={path}
            role="link"
            onPress={() => openWebPage(config.apiBaseUrl + path)}
            style={styles.link}
          >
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

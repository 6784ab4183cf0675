import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { showError } from '@/components/flash';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/features/services/services-context';
import { createEmailUrl, createMapUrl, createPhoneUrl } from '@/lib/clients/contact-links';
import type { Client } from '@/lib/database/rows';

interface Props {
  title: string;
  details: string | null;
  client: Client | null;
  address?: string | null;
  badge?: ReactNode;
  onPress: () => void;
}

/** A client's name, with a button for each of the phone number, email and address that exists. */
export function ContactCard({ title, details, client, address, badge, onPress }: Props): ReactElement {
  const { links } = useServices();
  const contactLinks = [
    {
      icon: 'call-outline',
      label: 'Call client',
      appName: 'phone',
      url: client?.phone && createPhoneUrl(client.phone),
    },
    {
      icon: 'mail-outline',
      label: 'Email client',
      appName: 'email',
      url: client?.email && createEmailUrl(client.email),
    },
    {
      icon: 'navigate-outline',
      label: 'Open map',
      appName: 'map',
      url: address && createMapUrl(address, Platform.OS),
    },
  ] as const;

  function openLink(url: string, appName: string): void {
    links.openUrl(url).catch(() => showError(`There’s no ${appName} app on this device to open it.`));
  }

  const buttons = contactLinks.flatMap(({ icon, label, appName, url }) =>
    url ? (
      <IconButton
        key={icon}
        icon={icon}
        label={label}
        tone="accent"
        onPress={() => openLink(url, appName)}
        style={styles.button}
      />
    ) : (
      []
    ),
  );
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Text variant="value">{title}</Text>
        {details ? (
          <Text variant="caption" tone="muted" numberOfLines={4}>
            {details}
          </Text>
        ) : null}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </Touchable>
      {buttons.length > 0 && <View style={styles.buttons}>{buttons}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons wrap below a name that does not fit beside them, and then fill their line.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.sm },
  summary: { flexGrow: 1000, maxWidth: '100%', justifyContent: 'center' },
  badge: { alignItems: 'flex-start', paddingTop: SPACING.sm },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';

import { useSyncSummary } from './use-sync-summary';

/** Home's sync status. It opens Settings, which explains the status. */
export function SyncBadge(): ReactElement {
  const { label, detail, tone } = useSyncSummary();
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      accessibilityHint={detail}
      onPress={() => router.navigate({ pathname: '/settings', params: { section: 'sync' } })}
      style={styles.target}
    >
      <Badge label={label} tone={tone} icon="ellipse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });

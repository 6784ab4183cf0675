import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { showError, showSuccess } from '@/components/flash';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useAccount } from '@/features/session/use-account';
import { useTimeFormatter } from '@/features/time/use-time-formatter';
import { getCalendarDate } from '@/lib/time/calendar-date';
import type { TimeFormatter } from '@/lib/time/time-formatter';

import { summarizeSync } from './summarize-sync';
import { useSyncSummary } from './use-sync-summary';

function describeLastSync(lastSyncedAt: string | null, formatter: TimeFormatter): string {
  if (lastSyncedAt === null) return 'Not yet';
  return `${formatter.formatDate(getCalendarDate(new Date(lastSyncedAt)))}, ${formatter.formatClock(lastSyncedAt)}`;
}

export function SyncCard(): ReactElement {
  const { syncEngine, token } = useAccount();
  const { label, detail, tone, icon, status } = useSyncSummary();
  const timeFormatter = useTimeFormatter();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow(): Promise<void> {
    setIsSyncing(true);
    const outcome = await syncEngine.syncNow();
    setIsSyncing(false);
    if (!outcome.failure && outcome.failedCount === 0) showSuccess('Up to date');
    else if (outcome.state === 'offline') showError('No connection. Your work is saved on this phone.');
    else showError(summarizeSync(outcome, true).detail);
  }

  return (
    <Card style={styles.card}>
      <ListRow leading={<Icon name={icon} tone={tone} />} title={label} subtitle={detail} />
      {token === null ? (
        <Button label="Sign in to sync" onPress={() => router.navigate('/sign-in')} />
      ) : (
        <>
          <Divider />
          <ListRow
            icon="time-outline"
            title="Last sync"
            subtitle={describeLastSync(status.lastSyncedAt, timeFormatter)}
          />
          <Button
            label="Sync now"
            variant="tinted"
            icon="sync-outline"
            isLoading={isSyncing}
            onPress={syncNow}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 0 } });

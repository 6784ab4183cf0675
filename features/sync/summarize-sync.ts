import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/tone';
import { describeApiFailure, isDiskFull } from '@/lib/session/describe-failure';
import type { SyncStatus } from '@/lib/sync/sync-status';
import { formatCount } from '@/lib/units/format-number';

export interface SyncSummary {
  /** Short enough for Home's header. */
  label: string;
  /** What the state means, and what to do. */
  detail: string;
  tone: Tone;
  icon: IconName;
}

export function formatChangeCount(count: number): string {
  return formatCount(count, 'change');
}

export function summarizeSync(status: SyncStatus, hasSession: boolean): SyncSummary {
  if (!hasSession) {
    const detail = 'Your work is saved on this phone. Sign in to sync it.';
    return { label: 'Signed out', detail, tone: 'warning', icon: 'log-in-outline' };
  }
  switch (status.state) {
    case 'synced':
      return {
        label: 'Synced',
        detail: 'Your jobs and hours are backed up.',
        tone: 'success',
        icon: 'cloud-done-outline',
      };
    case 'syncing':
      return {
        label: 'Syncing',
        detail: 'Sending and fetching changes.',
        tone: 'muted',
        icon: 'sync-outline',
      };
    case 'offline':
      return { ...describeOffline(status.pendingCount), tone: 'warning', icon: 'cloud-offline-outline' };
    case 'failed':
      return {
        label: 'Sync failed',
        detail: describeFailure(status),
        tone: 'error',
        icon: 'alert-circle-outline',
      };
  }
}

function describeOffline(pendingCount: number): Pick<SyncSummary, 'label' | 'detail'> {
  if (pendingCount === 0) {
    return { label: 'Offline', detail: 'Keep working. Changes sync when you have signal.' };
  }
  return {
    label: `Offline · ${pendingCount > 99 ? '99+' : pendingCount}`,
    detail: `${formatChangeCount(pendingCount)} saved on this phone, to sync when you have signal.`,
  };
}

function describeFailure({ failure, failedCount }: SyncStatus): string {
  if (!failure) return `The server refused ${formatChangeCount(failedCount)}. Everything else is backed up.`;
  if (failure.kind !== 'local') return `${describeApiFailure(failure)} Your work is safe on this phone.`;
  return isDiskFull(failure.cause)
    ? 'Your phone is out of storage. Nothing is lost. Free up some space to sync again.'
    : 'This phone could not store the latest changes. Nothing is lost, and sync will try again.';
}

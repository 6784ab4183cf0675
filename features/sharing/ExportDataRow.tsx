import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/components/theme';
import { useServices } from '@/features/services/services-context';
import { useAccount } from '@/features/session/use-account';
import { exportAccountData } from '@/lib/sharing/account-export';
import { getCalendarDate } from '@/lib/time/calendar-date';

import { useShare } from './use-share';

/** Available on every tier. */
export function ExportDataRow(): ReactElement {
  const { user, database } = useAccount();
  const { documents } = useServices();
  const { accent } = useTheme();
  const { pendingFormat, runShare } = useShare();

  async function shareExport(): Promise<void> {
    const now = new Date();
    const text = await database.read((queries) => exportAccountData(queries, user, now));
    await documents.shareFile({ format: 'json', name: `Storypole data ${getCalendarDate(now)}`, text });
  }

  return (
    <ListRow
      icon="download-outline"
      title="Export my data"
      subtitle="Jobs, clients, calculations and hours in one file"
      trailing={pendingFormat && <ActivityIndicator color={accent} aria-label="Exporting" />}
      onPress={() => runShare('json', shareExport)}
    />
  );
}

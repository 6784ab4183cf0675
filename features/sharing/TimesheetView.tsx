import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigate-back';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionedList, type ListSection } from '@/components/SectionedList';
import { Text } from '@/components/Text';
import { useServices } from '@/features/services/services-context';
import { useAccount } from '@/features/session/use-account';
import { EntryRow } from '@/features/time/EntryRow';
import { createFileName } from '@/lib/sharing/file-name';
import { describeUncountedEntries, sumCountedMinutes, type Timesheet } from '@/lib/sharing/timesheet';
import { renderTimesheetCsv } from '@/lib/sharing/timesheet-csv';
import {
  createTimesheetDocument,
  groupEntries,
  summarizeTimesheet,
  type EntryGroup,
  type TimesheetFormat,
} from '@/lib/sharing/timesheet-document';
import { formatDuration } from '@/lib/time/duration';

import { ShareFooter } from './ShareFooter';
import { SummaryHeader } from './SummaryHeader';
import { useShare } from './use-share';

const TITLE = 'Timesheet';

interface Props {
  query: ComponentProps<typeof QueryFallback>['query'];
  /** Undefined until `query` succeeds. */
  timesheet: Timesheet | undefined;
  format: TimesheetFormat;
}

function createSection({ key, title, entries }: EntryGroup): ListSection {
  return {
    key,
    title,
    action: <Text variant="control">{formatDuration(sumCountedMinutes(entries))}</Text>,
    rows: entries.map((entry) => <EntryRow key={entry.id} entry={entry} />),
  };
}

/** Shows what will be sent. Tapping an entry opens it, so that it can be corrected first. */
export function TimesheetView({ query, timesheet, format }: Props): ReactElement {
  const { user } = useAccount();
  const { documents } = useServices();
  const { pendingFormat, runShare, shareDocument } = useShare();

  if (!timesheet) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={query} subject="the hours" />
      </Screen>
    );
  }
  const { title, entries } = timesheet;
  if (entries.length === 0) {
    return (
      <Screen title={TITLE}>
        <ScreenScrollView>
          <EmptyState
            icon="time-outline"
            title="No hours to share"
            hint={`Nothing is logged for ${title}. Start a timer or add an entry first.`}
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const details = [{ label: 'Logged by', value: user.email }, ...timesheet.details];
  const sharePdf = (): void =>
    shareDocument('pdf', () => createTimesheetDocument({ ...timesheet, details }, format));
  const shareCsv = (): void =>
    runShare('csv', () =>
      documents.shareFile({
        format: 'csv',
        name: createFileName(title, TITLE),
        text: renderTimesheetCsv(entries),
      }),
    );
  const warning = describeUncountedEntries(entries);
  return (
    <Screen
      title={TITLE}
      footer={
        <ShareFooter
          secondFormat="csv"
          pendingFormat={pendingFormat}
          onShare={(fileFormat) => (fileFormat === 'pdf' ? sharePdf() : shareCsv())}
        />
      }
    >
      <SectionedList
        header={
          <SummaryHeader
            {...summarizeTimesheet(timesheet)}
            caption={title}
            notices={warning ? [{ tone: 'warning', message: warning }] : []}
          />
        }
        sections={groupEntries(timesheet, format).map(createSection)}
      />
    </Screen>
  );
}

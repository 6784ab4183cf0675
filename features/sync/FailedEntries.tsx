import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { useLocalQuery } from '@/features/session/use-local-query';
import { useLocalWrite } from '@/features/session/use-local-write';
import { useTimeFormatter } from '@/features/time/use-time-formatter';
import {
  discardFailedEntry,
  listFailedEntries,
  retryFailedEntry,
  type FailedEntry,
} from '@/lib/sync/failed-entries';

import { describeRow, getFieldLabel } from './describe-row';
import { REVIEW_STYLES, ReviewCard } from './ReviewCard';
import { ReviewList } from './ReviewList';

function describeRejection({ errorCode, lastError }: FailedEntry): string {
  if (errorCode === 'row_too_large' || errorCode === 'body_too_large') {
    return 'It is too large to sync. Make it smaller or split it, then save it again.';
  }
  if (errorCode !== 'invalid_row') return 'The server can’t read this change. Update Storypole, then retry.';
  // The server's message names the field at fault.
  const fieldLabel = lastError?.split(/\W+/).map(getFieldLabel).find(Boolean) ?? 'details';
  return `The server refused its ${fieldLabel.toLowerCase()}. Open it, check it and save it again.`;
}

function FailedEntryCard({ entry }: { entry: FailedEntry }): ReactElement {
  const runWrite = useLocalWrite();
  const title = describeRow(entry.table, entry.payload, useTimeFormatter());
  const [isConfirming, setIsConfirming] = useState(false);

  function discardEntry(): void {
    setIsConfirming(false);
    void runWrite((database) => discardFailedEntry(database, entry.mutationId));
  }

  return (
    <ReviewCard
      tone="error"
      status="Only on this phone"
      title={title}
      actions={
        <>
          <Button
            label="Discard"
            variant="secondary"
            onPress={() => setIsConfirming(true)}
            style={REVIEW_STYLES.action}
          />
          <Button
            label="Retry"
            variant="tinted"
            icon="refresh"
            onPress={() => runWrite((database) => retryFailedEntry(database, entry.mutationId))}
            style={REVIEW_STYLES.action}
          />
        </>
      }
    >
      <Text tone="secondary">{describeRejection(entry)}</Text>
      {isConfirming && (
        <ConfirmSheet
          title="Discard this change?"
          message={`“${title}” goes back to how it last synced. If it never synced, it is deleted. This can’t be undone.`}
          confirmLabel="Discard change"
          onConfirm={discardEntry}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ReviewCard>
  );
}

/** The changes that the server rejected. Renders nothing when there are none. */
export function FailedEntries(): ReactElement {
  const { data: entries } = useLocalQuery({
    key: ['failedEntries'],
    tables: ['outbox'],
    query: listFailedEntries,
  });
  return (
    <ReviewList
      items={entries}
      renderItem={(entry) => <FailedEntryCard key={entry.mutationId} entry={entry} />}
    />
  );
}

import { Fragment, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { useUnits } from '@/features/preferences/use-units';
import { useTimeFormatter } from '@/features/time/use-time-formatter';

import { ConflictValue } from './ConflictValue';
import { describeField, describeRow, getFieldLabel } from './describe-row';
import { REVIEW_STYLES, ReviewCard } from './ReviewCard';
import { useConflictActions } from './use-conflict-actions';
import type { ListedConflict } from './use-conflicts';

export function ConflictCard({ conflict }: { conflict: ListedConflict }): ReactElement {
  const { table, reason, currentRow, losingValues, namesById } = conflict;
  const separator = useIsTextLarge() ? '\n' : ' · ';
  const format = { timeFormatter: useTimeFormatter(), units: useUnits(), namesById, separator };
  const { restoreValues, dismissValues } = useConflictActions(conflict);
  const losingRow = { ...currentRow, ...losingValues };
  const isOverwritten = reason === 'overwritten';

  return (
    <ReviewCard
      tone="warning"
      status={isOverwritten ? 'Replaced on another device' : 'Deleted on another device'}
      title={describeRow(table, currentRow, format.timeFormatter)}
      subtitle={namesById[String(currentRow.jobId)]}
      actions={
        <>
          <Button label="Dismiss" variant="secondary" onPress={dismissValues} style={REVIEW_STYLES.action} />
          <Button
            label="Restore"
            variant="tinted"
            icon="arrow-undo-outline"
            onPress={restoreValues}
            style={REVIEW_STYLES.action}
          />
        </>
      }
    >
      {Object.keys(losingValues)
        .filter(getFieldLabel)
        .map((field) => (
          <Fragment key={`${conflict.id}:${field}`}>
            <ConflictValue
              label={`${getFieldLabel(field)} before`}
              text={describeField(field, losingRow, format)}
            />
            {isOverwritten && (
              <ConflictValue
                label={`${getFieldLabel(field)} now`}
                text={describeField(field, currentRow, format)}
              />
            )}
          </Fragment>
        ))}
    </ReviewCard>
  );
}

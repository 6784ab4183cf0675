import { use, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { FormContext } from '@/features/calculator/fields/form-context';
import { useServices } from '@/features/services/services-context';
import type { RunningSegment } from '@/lib/calculators/running';
import { formatCount } from '@/lib/units/format-number';

import type { RunningPartProps } from './running-context';
import { removeSegment, upsertSegment } from './segment-edits';
import { getSegmentFieldId } from './segment-text';
import { SegmentRow } from './SegmentRow';

/** A keystroke can change every row's running total, so a long list shows only its end at first. */
const PAGE_SIZE = 20;

function hasDetails({ label, audioId, quantity = 1 }: RunningSegment): boolean {
  return label !== undefined || audioId !== undefined || quantity > 1;
}

/** The segments, then a blank row. Typing in that row adds a segment, so Next always has a row to go to. */
export function SegmentsForm({
  inputs: { segments },
  setInputs,
  value,
  isReadOnly,
}: RunningPartProps): ReactElement {
  const { generateId } = useServices();
  const errorField = use(FormContext).error?.field;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // The blank row already has its segment's id, so the field keeps its focus and text when it is added.
  const [blankId, setBlankId] = useState(generateId);
  if (segments.some(({ id }) => id === blankId)) setBlankId(generateId());

  const errorIndex = segments.findIndex((_segment, index) => getSegmentFieldId(index) === errorField);
  if (errorIndex >= 0 && segments.length - errorIndex > visibleCount)
    setVisibleCount(segments.length - errorIndex);
  const hiddenCount = Math.max(0, segments.length - visibleCount);

  /** An erased last segment becomes the blank row again, so that it does not block the total. */
  function clearLength(segment: RunningSegment): void {
    if (segment === segments.at(-1) && !hasDetails(segment)) {
      setInputs(removeSegment(segment.id));
      setBlankId(segment.id);
    } else if (segment.id !== blankId) {
      setInputs(upsertSegment(segment.id, { lengthMm: NaN }));
    }
  }

  const rowSegments: RunningSegment[] = isReadOnly ? segments : [...segments, { id: blankId, lengthMm: NaN }];
  const rows: ReactElement[] = [];
  let markCount = 0;
  for (const [index, segment] of rowSegments.entries()) {
    markCount += segment.quantity ?? 1;
    if (index < hiddenCount) continue;
    rows.push(
      <SegmentRow
        key={segment.id}
        segment={segment}
        index={index}
        runningTotalMm={value?.marksMm[markCount - 1]}
        isBlank={index === segments.length}
        isReadOnly={isReadOnly}
        onChangeLength={(lengthMm) => setInputs(upsertSegment(segment.id, { lengthMm }))}
        onClearLength={() => clearLength(segment)}
      />,
    );
  }

  return (
    <Card>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(Math.min(hiddenCount, PAGE_SIZE), 'earlier segment')}`}
          icon="chevron-up"
          variant="tinted"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {rows}
      {!isReadOnly && (
        <Text variant="caption" tone="muted">
          Type a length, then Next for the one after it.
        </Text>
      )}
    </Card>
  );
}

import { memo, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ItemCard } from '@/features/calculator/fields/ItemCard';
import { useUnits } from '@/features/preferences/use-units';
import type { ConcreteSegment } from '@/lib/calculators/concrete';
import { formatVolume } from '@/lib/units/format-number';

import { getSegmentName } from './segment-text';
import { SegmentFields } from './SegmentFields';

interface Props {
  segment: ConcreteSegment;
  index: number;
  /** Undefined while there is no result. */
  volumeM3: number | undefined;
  isOnlySegment: boolean;
  isReadOnly: boolean;
  onChange: (index: number, segment: ConcreteSegment) => void;
  onRemove: (index: number, segmentName: string) => void;
}

/** Memoized, so that a keystroke renders only the segment being edited. */
export const SegmentCard = memo(function SegmentCard(props: Props): ReactElement {
  const { volumeM3, isOnlySegment, onRemove, ...fieldsProps } = props;
  const { unitSystem } = useUnits();
  const fields = <SegmentFields {...fieldsProps} />;
  // A title would only repeat the result, and push the first fields off a small screen.
  if (isOnlySegment) return <Card>{fields}</Card>;
  const name = getSegmentName(props.segment, props.index);
  return (
    <ItemCard
      title={name}
      value={volumeM3 === undefined ? undefined : formatVolume(volumeM3, unitSystem)}
      onRemove={() => onRemove(props.index, name)}
    >
      {fields}
    </ItemCard>
  );
});

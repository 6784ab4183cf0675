import type { ReactElement } from 'react';

import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { AddItemButton } from '@/features/calculator/fields/AddItemButton';
import { createListEditor } from '@/features/calculator/fields/create-list-editor';
import { useUnits } from '@/features/preferences/use-units';
import type { ConcreteInputs, ConcreteValue } from '@/lib/calculators/concrete';

import { ADD_SEGMENT_ACTION } from './concrete-definition';
import { SEGMENT_PRESETS } from './concrete-presets';
import { getSegmentId, getSegmentName } from './segment-text';
import { SegmentCard } from './SegmentCard';
import { WasteCard } from './WasteCard';

export function ConcreteForm(props: CalculatorPartProps<ConcreteInputs, ConcreteValue>): ReactElement {
  const { inputs, setInputs, value, select } = props;
  const { segments } = inputs;
  const presets = SEGMENT_PRESETS[useUnits().unitSystem];
  const editor = createListEditor(segments, (update) =>
    setInputs((current) => ({ ...current, segments: update(current.segments) })),
  );

  function addSegment(): void {
    editor.append(presets[segments.at(-1)?.kind ?? 'slab'].example);
    select(getSegmentId(segments.length));
  }

  return (
    <>
      {segments.map((segment, index) => (
        <SegmentCard
          key={index}
          segment={segment}
          index={index}
          volumeM3={value?.segmentVolumesM3[index]}
          onChange={(changed) => {
            editor.replace(index, changed);
            select(getSegmentId(index));
          }}
          onRemove={
            segments.length > 1 ? () => editor.remove(index, getSegmentName(segment, index)) : undefined
          }
        />
      ))}
      <AddItemButton label="Add segment" gatedAction={ADD_SEGMENT_ACTION} onPress={addSegment} />
      <WasteCard {...props} />
    </>
  );
}

import { useCallback, type ReactElement } from 'react';

import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { AddItemButton } from '@/features/calculator/fields/AddItemButton';
import { ItemCard } from '@/features/calculator/fields/ItemCard';
import { useListEditor } from '@/features/calculator/fields/use-list-editor';
import { useUnits } from '@/features/preferences/use-units';
import type { ConcreteInputs, ConcreteSegment, ConcreteValue } from '@/lib/calculators/concrete';
import { formatVolume } from '@/lib/units/format-number';

import { ADD_SEGMENT_ACTION } from './concrete-definition';
import { SEGMENT_PRESETS } from './concrete-presets';
import { getSegmentId, getSegmentName } from './segment-text';
import { SegmentFields } from './SegmentFields';
import { WasteCard } from './WasteCard';

export function ConcreteForm(props: CalculatorPartProps<ConcreteInputs, ConcreteValue>): ReactElement {
  const { inputs, setInputs, value, select } = props;
  const { segments } = inputs;
  const { unitSystem } = useUnits();
  const editor = useListEditor(setInputs, 'segments');

  // Selecting the segment turns the drawing to it after a change that opens no keypad.
  const changeSegment = useCallback(
    (index: number, segment: ConcreteSegment) => {
      editor.replace(index, segment);
      select(getSegmentId(index));
    },
    [editor, select],
  );

  function addSegment(): void {
    editor.append(SEGMENT_PRESETS[unitSystem][segments.at(-1)?.kind ?? 'slab'].example);
    select(getSegmentId(segments.length));
  }

  return (
    <>
      {segments.map((segment, index) => {
        const name = getSegmentName(segment, index);
        const volumeM3 = value?.segmentVolumesM3[index];
        return (
          <ItemCard
            key={index}
            title={name}
            value={volumeM3 === undefined ? undefined : formatVolume(volumeM3, unitSystem)}
            onRemove={segments.length > 1 ? () => editor.remove(index, name) : undefined}
          >
            <SegmentFields segment={segment} index={index} onChange={changeSegment} />
          </ItemCard>
        );
      })}
      <AddItemButton label="Add segment" gatedAction={ADD_SEGMENT_ACTION} onPress={addSegment} />
      <WasteCard {...props} />
    </>
  );
}

import { useCallback, type ReactElement } from 'react';

import { Card } from '@/components/Card';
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
  const { inputs, setInputs, value, isReadOnly, select } = props;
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

  function renderSegment(segment: ConcreteSegment, index: number): ReactElement {
    // Indexes shift on a removal, so the key changes with the count and no card keeps another's state.
    const key = `${index}/${segments.length}`;
    const fields = (
      <SegmentFields segment={segment} index={index} isReadOnly={isReadOnly} onChange={changeSegment} />
    );
    // A title would only repeat the result, and push the first fields off a small screen.
    if (segments.length === 1) return <Card key={key}>{fields}</Card>;
    const name = getSegmentName(segment, index);
    const volumeM3 = value?.segmentVolumesM3[index];
    return (
      <ItemCard
        key={key}
        title={name}
        value={volumeM3 === undefined ? undefined : formatVolume(volumeM3, unitSystem)}
        onRemove={() => editor.remove(index, name)}
      >
        {fields}
      </ItemCard>
    );
  }

  return (
    <>
      {segments.map(renderSegment)}
      <AddItemButton label="Add segment" gatedAction={ADD_SEGMENT_ACTION} onPress={addSegment} />
      <WasteCard {...props} />
    </>
  );
}

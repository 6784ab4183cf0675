import { useCallback, type ReactElement } from 'react';

import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { AddItemButton } from '@/features/calculator/fields/AddItemButton';
import { ShowMoreButton } from '@/features/calculator/fields/ShowMoreButton';
import { useListEditor } from '@/features/calculator/fields/use-list-editor';
import { useListPaging } from '@/features/calculator/fields/use-list-paging';
import { useUnits } from '@/features/preferences/use-units';
import type { ConcreteInputs, ConcreteSegment, ConcreteValue } from '@/lib/calculators/concrete';

import { ADD_SEGMENT_ACTION } from './concrete-definition';
import { SEGMENT_PRESETS } from './concrete-presets';
import { getSegmentId } from './segment-text';
import { SegmentCard } from './SegmentCard';
import { WasteCard } from './WasteCard';

export function ConcreteForm(props: CalculatorPartProps<ConcreteInputs, ConcreteValue>): ReactElement {
  const { inputs, setInputs, value, isReadOnly, select } = props;
  const { segments } = inputs;
  const { unitSystem } = useUnits();
  const editor = useListEditor(setInputs, 'segments');
  const { listedCount, setListedCount, isListed, keepListed } = useListPaging('segments');

  // Selecting the segment turns the drawing to it after a change that opens no keypad.
  const changeSegment = useCallback(
    (index: number, segment: ConcreteSegment) => {
      editor.replace(index, segment);
      keepListed(index);
      select(getSegmentId(index));
    },
    [editor, keepListed, select],
  );

  function addSegment(): void {
    changeSegment(segments.length, SEGMENT_PRESETS[unitSystem][segments.at(-1)?.kind ?? 'slab'].example);
  }

  return (
    <>
      {segments.map(
        (segment, index) =>
          isListed(index) && (
            <SegmentCard
              // Indexes shift on a removal, so the key changes with the count and no card keeps another's state.
              key={`${index}/${segments.length}`}
              segment={segment}
              index={index}
              volumeM3={value?.segmentVolumesM3[index]}
              isOnlySegment={segments.length === 1}
              isReadOnly={isReadOnly}
              onChange={changeSegment}
              onRemove={editor.remove}
            />
          ),
      )}
      <ShowMoreButton itemCount={segments.length} listedCount={listedCount} onChange={setListedCount} />
      <AddItemButton label="Add segment" gatedAction={ADD_SEGMENT_ACTION} onPress={addSegment} />
      <WasteCard {...props} />
    </>
  );
}

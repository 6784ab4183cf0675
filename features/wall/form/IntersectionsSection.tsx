import type { ReactElement } from 'react';

import { FieldGrid } from '@/components/FieldGrid';
import { useKeypad } from '@/components/keypad/keypad-store';
import { AddItemButton } from '@/features/calculator/fields/AddItemButton';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { ItemCard } from '@/features/calculator/fields/ItemCard';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { useListEditor } from '@/features/calculator/fields/use-list-editor';
import { useUnits } from '@/features/preferences/use-units';

import { getIntersectionName } from '../wall-names';
import { MIN_PLAUSIBLE_POSITION_MM, WALL_PRESETS } from '../wall-presets';
import { findFreePosition } from './find-free-position';
import type { WallPartProps } from './wall-part-props';

export function IntersectionsSection({ inputs, setInputs }: WallPartProps): ReactElement {
  const { intersections } = inputs;
  const { positionStepMm } = WALL_PRESETS[useUnits().unitSystem];
  const focusField = useKeypad((state) => state.focusField);
  const editor = useListEditor(setInputs, 'intersections');

  function addIntersection(): void {
    const widthMm = inputs.timberDepthMm ?? 0;
    editor.append({ positionMm: findFreePosition(inputs, widthMm, positionStepMm), widthMm });
    focusField(`intersections.${intersections.length}.positionMm`);
  }

  return (
    <>
      {intersections.map((intersection, index) => {
        const name = getIntersectionName(index);
        const bindField = bindFields(
          intersection,
          (changed) => editor.replace(index, changed),
          `intersections.${index}.`,
        );
        return (
          <ItemCard key={index} title={name} onRemove={() => editor.remove(index, name)}>
            <FieldGrid>
              <LengthField
                label="From left end"
                accessibilityLabel={`${name} from left end`}
                hint="To its centre"
                minPlausibleMm={MIN_PLAUSIBLE_POSITION_MM}
                {...bindField('positionMm')}
              />
              <LengthField
                label="Thickness"
                accessibilityLabel={`${name} thickness`}
                hint="Gap between its two studs, or 0"
                {...bindField('widthMm')}
              />
            </FieldGrid>
          </ItemCard>
        );
      })}
      <AddItemButton label="Add a joining wall" onPress={addIntersection} />
    </>
  );
}

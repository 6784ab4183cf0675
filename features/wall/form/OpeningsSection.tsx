import type { ReactElement } from 'react';

import { FieldGrid } from '@/components/FieldGrid';
import { useKeypad } from '@/components/keypad/keypad-store';
import { Notice } from '@/components/Notice';
import { AddItemButton } from '@/features/calculator/fields/AddItemButton';
import { useListEditor } from '@/features/calculator/fields/use-list-editor';
import { useUnits } from '@/features/preferences/use-units';

import { getOpeningName } from '../wall-names';
import { WALL_PRESETS, type OpeningSize } from '../wall-presets';
import { findFreePosition } from './find-free-position';
import { OpeningCard } from './OpeningCard';
import type { WallPartProps } from './wall-part-props';

const OPENING_ACTION = { type: 'addWallOpening' } as const;

export function OpeningsSection({ inputs, setInputs, isReadOnly }: WallPartProps): ReactElement {
  const { openings } = inputs;
  const presets = WALL_PRESETS[useUnits().unitSystem];
  const focusField = useKeypad((state) => state.focusField);
  const editor = useListEditor(setInputs, 'openings');

  function addOpening(size: OpeningSize): void {
    editor.append({ ...size, positionMm: findFreePosition(inputs, size.widthMm, presets.positionStepMm) });
    focusField(`openings.${openings.length}.positionMm`);
  }

  return (
    <>
      {openings.map((opening, index) => {
        const name = getOpeningName(openings, index);
        return (
          <OpeningCard
            key={index}
            name={name}
            index={index}
            opening={opening}
            onChange={(changed) => editor.replace(index, changed)}
            onRemove={() => editor.remove(index, name)}
          />
        );
      })}
      {openings.length > 0 && <Notice tone="muted" message="Storypole does not size lintels." />}
      {!isReadOnly && (
        <FieldGrid>
          <AddItemButton
            label="Window"
            accessibilityLabel="Add a window"
            gatedAction={OPENING_ACTION}
            onPress={() => addOpening(presets.window)}
          />
          <AddItemButton
            label="Door"
            accessibilityLabel="Add a door"
            gatedAction={OPENING_ACTION}
            onPress={() => addOpening(presets.door)}
          />
        </FieldGrid>
      )}
    </>
  );
}

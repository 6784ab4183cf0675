import { useState, type ReactElement } from 'react';

import { useKeypad } from '@/components/keypad/keypad-store';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { useUnits } from '@/features/preferences/use-units';
import type { TriangleInputs, TriangleValue } from '@/lib/calculators/models/triangle';

import { SolveCard } from './SolveCard';
import { SquareCard } from './SquareCard';
import { TRIANGLE_PRESETS } from './triangle-presets';

type Mode = TriangleInputs['mode'];

const MODE_OPTIONS = [
  { value: 'solve', label: 'Right triangle' },
  { value: 'square', label: 'Square check' },
] as const;

export function TriangleForm(props: CalculatorPartProps<TriangleInputs, TriangleValue>): ReactElement {
  const { inputs, setInputs, value, isReadOnly } = props;
  const { examples } = TRIANGLE_PRESETS[useUnits().unitSystem];
  const closeKeypad = useKeypad((state) => state.closeKeypad);
  // Restores a mode's inputs after a switch to the other and back.
  const [inputsByMode, setInputsByMode] = useState<Partial<Record<Mode, TriangleInputs>>>({});

  function changeMode(mode: Mode): void {
    if (mode === inputs.mode) return;
    closeKeypad();
    setInputsByMode({ ...inputsByMode, [inputs.mode]: inputs });
    setInputs(inputsByMode[mode] ?? examples[mode]);
  }

  return (
    <>
      {!isReadOnly && (
        <SegmentedControl label="Mode" options={MODE_OPTIONS} value={inputs.mode} onChange={changeMode} />
      )}
      {inputs.mode === 'solve' ? (
        <SolveCard
          inputs={inputs}
          triangle={value?.mode === 'solve' ? value : undefined}
          onChange={setInputs}
        />
      ) : (
        <SquareCard inputs={inputs} onChange={setInputs} />
      )}
    </>
  );
}

import { useCallback, useRef, useState, type Dispatch, type SetStateAction } from 'react';

import { showUndo } from '@/components/flash';

export interface InputsSource<Inputs> {
  initialInputs: Inputs;
  /** The last inputs used, when `initialInputs` are a copy that replaces them. */
  displacedInputs: Inputs | undefined;
  storeInputs: (inputs: Inputs) => void;
}

/**
 * Holds a calculator's inputs and stores each edit. The setter stores without waiting for a render,
 * because an Undo message outlives the screen.
 */
export function useEditedInputs<Inputs>({
  initialInputs,
  displacedInputs,
  storeInputs,
}: InputsSource<Inputs>): [Inputs, Dispatch<SetStateAction<Inputs>>] {
  const [inputs, setRenderedInputs] = useState(initialInputs);
  const latestRef = useRef({ inputs, displacedInputs });

  const setInputs = useCallback(
    (update: SetStateAction<Inputs>) => {
      function applyInputs(newInputs: Inputs): void {
        latestRef.current = { inputs: newInputs, displacedInputs: undefined };
        setRenderedInputs(newInputs);
        storeInputs(newInputs);
      }
      const { inputs: currentInputs, displacedInputs: replacedInputs } = latestRef.current;
      applyInputs(update instanceof Function ? update(currentInputs) : update);
      if (replacedInputs !== undefined) {
        showUndo('This replaces the measurements you last had here', () => applyInputs(replacedInputs));
      }
    },
    [storeInputs],
  );

  return [inputs, setInputs];
}

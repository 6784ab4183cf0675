import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';

import { showUndo } from '@/components/flash';

export interface InputsSource<Inputs> {
  initialInputs: Inputs;
  /** The last inputs used, when `initialInputs` are a copy that takes their place. */
  displacedInputs: Inputs | undefined;
  storeInputs: (inputs: Inputs) => void;
}

interface EditedInputs<Inputs> {
  inputs: Inputs;
  setInputs: Dispatch<SetStateAction<Inputs>>;
  /** Announces a replacement, and offers to bring `previousInputs` back. */
  offerUndo: (message: string, previousInputs: Inputs) => void;
}

/** Holds a calculator's inputs and stores each edit. Nothing is stored until the user changes something. */
export function useEditedInputs<Inputs>(source: InputsSource<Inputs>): EditedInputs<Inputs> {
  const { displacedInputs, storeInputs } = source;
  const [openingInputs] = useState(source.initialInputs);
  const [inputs, setInputs] = useState(openingInputs);
  const [hasEdits, setHasEdits] = useState(false);
  if (!hasEdits && inputs !== openingInputs) setHasEdits(true);

  function offerUndo(message: string, previousInputs: Inputs): void {
    showUndo(message, () => {
      setInputs(previousInputs);
      // The message outlives the screen, so an undo after leaving must still reach storage.
      storeInputs(previousInputs);
    });
  }

  useEffect(() => {
    if (hasEdits) storeInputs(inputs);
  }, [hasEdits, inputs, storeInputs]);

  const announceDisplacement = useEffectEvent(() => {
    if (displacedInputs !== undefined)
      offerUndo('This replaces the measurements you last had here', displacedInputs);
  });
  useEffect(() => {
    if (hasEdits) announceDisplacement();
  }, [hasEdits]);

  return { inputs, setInputs, offerUndo };
}

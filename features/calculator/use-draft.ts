import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

import { showError } from '@/components/flash';
import { useAccount } from '@/features/session/use-account';
import type { CalculatorModel } from '@/lib/calculators/calculator-model';
import { decodeDraft, encodeDraft } from '@/lib/calculators/draft-inputs';
import { getDraftKey } from '@/lib/session/storage-keys';

interface Draft<Inputs> {
  isLoading: boolean;
  /** The inputs last used with this calculator on this device, as they were when the screen opened. */
  storedInputs: Inputs | undefined;
  storeInputs: (inputs: Inputs) => void;
}

export function useDraft<Inputs, Value>(model: CalculatorModel<Inputs, Value>): Draft<Inputs> {
  const storageKey = getDraftKey(useAccount().user.id, model.kind);
  const [loaded, setLoaded] = useState<{ inputs?: Inputs }>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey)
      .then((json) => setLoaded({ inputs: json === null ? undefined : decodeDraft(model, json) }))
      .catch(() => {
        showError('Your last measurements could not be read. This is the example.');
        setLoaded({});
      });
  }, [model, storageKey]);

  const storeInputs = useCallback(
    (inputs: Inputs) => {
      AsyncStorage.setItem(storageKey, encodeDraft(model, inputs)).catch(() =>
        showError('These measurements will not be kept when you leave. The phone may be full.'),
      );
    },
    [model, storageKey],
  );

  return { isLoading: loaded === undefined, storedInputs: loaded?.inputs, storeInputs };
}

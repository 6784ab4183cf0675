import { createContext } from 'react';

import type { InvalidOutcome } from '../build-outcome';

interface FormState {
  isReadOnly: boolean;
  error: InvalidOutcome | undefined;
}

export const FormContext = createContext<FormState>({ isReadOnly: false, error: undefined });

import { createContext, use } from 'react';

import type { Microphone } from '@/features/audio/use-microphone';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import type { RunningInputs, RunningValue } from '@/lib/calculators/running';

export type RunningPartProps = CalculatorPartProps<RunningInputs, RunningValue>;

export interface OpenSheet {
  type: 'segment' | 'voiceNote';
  segmentId: string;
}

/** What the form and the action bar share. */
export interface RunningState {
  microphone: Microphone;
  openSheet: OpenSheet | undefined;
  setOpenSheet(sheet: OpenSheet | undefined): void;
}

export const RunningContext = createContext<RunningState | undefined>(undefined);

export function useRunningState(): RunningState {
  const state = use(RunningContext);
  if (!state) throw new Error('useRunningState was called outside a RunningContext provider');
  return state;
}

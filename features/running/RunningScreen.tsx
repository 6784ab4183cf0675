import { useState, type ReactElement } from 'react';

import { useMicrophone } from '@/features/audio/use-microphone';
import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { RunningContext, type OpenSheet } from './running-context';
import { runningDefinition } from './running-definition';
import { RunningActions } from './RunningActions';
import { SegmentsForm } from './SegmentsForm';

export function RunningScreen(): ReactElement {
  const microphone = useMicrophone();
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  return (
    <RunningContext value={{ microphone, openSheet, setOpenSheet }}>
      <CalculatorScreen
        definition={runningDefinition}
        forms={[{ title: 'Segments', Form: SegmentsForm }]}
        Status={RunningActions}
      />
    </RunningContext>
  );
}

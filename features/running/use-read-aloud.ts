import { useEffect, useEffectEvent, useState } from 'react';

import { showSpeechError } from '@/features/audio/show-speech-error';
import { useUnits } from '@/features/preferences/use-units';
import { useServices } from '@/features/services/services-context';
import { useIsScreenActive } from '@/features/services/use-is-screen-active';
import { useKeepAwake } from '@/features/services/use-keep-awake';
import type { RunningValue } from '@/lib/calculators/running';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import type { RunningPartProps } from './running-context';
import { getSegmentFieldId, listUtterances } from './segment-text';

/** `texts`, and the result and units that they spell. */
interface Reading {
  value: RunningValue;
  units: UnitPreferences;
  texts: string[];
}

interface ReadAloud {
  isReading: boolean;
  startReading(): void;
  stopReading(): void;
}

/** Speaks each segment, highlighting it on the drawing, then the total. A change or `isBlocked` stops it. */
export function useReadAloud({ inputs, value, select }: RunningPartProps, isBlocked: boolean): ReadAloud {
  const { speech } = useServices();
  const units = useUnits();
  const isScreenActive = useIsScreenActive();
  const [reading, setReading] = useState<Reading>();
  const selectSegment = useEffectEvent(select);
  const isOutdated = reading?.value !== value || reading?.units !== units;
  if (reading && (isOutdated || isBlocked || !isScreenActive)) setReading(undefined);
  useKeepAwake(reading !== undefined);

  useEffect(() => {
    if (!reading) return;
    const controller = new AbortController();
    async function speakTexts(texts: string[]): Promise<void> {
      for (const [index, text] of texts.entries()) {
        selectSegment(getSegmentFieldId(index));
        await speech.speakText(text, controller.signal);
        if (controller.signal.aborted) return;
      }
    }
    void speakTexts(reading.texts)
      .catch(showSpeechError)
      .then(() => setReading((current) => (current === reading ? undefined : current)));
    return () => {
      controller.abort();
      selectSegment(undefined);
    };
  }, [speech, reading]);

  return {
    isReading: reading !== undefined,
    startReading: () =>
      setReading(value && { value, units, texts: listUtterances(inputs.segments, value.totalMm, units) }),
    stopReading: () => setReading(undefined),
  };
}

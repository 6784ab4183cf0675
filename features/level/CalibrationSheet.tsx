import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { showSuccess, showUndo } from '@/components/flash';
import { playSuccessHaptic } from '@/components/haptics';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/use-announcement';
import { useServices } from '@/features/services/services-context';
import { useIsScreenActive } from '@/features/services/use-is-screen-active';
import {
  computeBias,
  SteadyAverage,
  type Calibration,
  type CalibrationFailure,
} from '@/lib/level/calibration';
import type { Vector } from '@/lib/level/motion-sample';

const STEPS = {
  first: {
    heading: 'Reading 1 of 2',
    instruction:
      'Rest the phone on something firm, on the back or edge that you will measure with. The surface needn’t be level.',
    buttonLabel: 'Take first reading',
  },
  second: {
    heading: 'Reading 2 of 2',
    instruction: 'Spin the phone end for end on the same spot, keeping the same side down.',
    buttonLabel: 'Take second reading',
  },
};

const FAILURE_MESSAGES: Record<CalibrationFailure, string> = {
  pose_changed: 'The phone was on a different side the second time. Start again, with the same side down.',
  bias_too_large: 'Those readings don’t match. Start again, and spin the phone half a turn between them.',
};

interface Props {
  calibration: Calibration;
  onChange: (calibration: Calibration) => void;
  onClose: () => void;
}

/** Takes two readings 180° apart, and stores the bias of the side that the phone rests on. */
export function CalibrationSheet({ calibration, onChange, onClose }: Props): ReactElement {
  const { motion } = useServices();
  const isScreenActive = useIsScreenActive();
  const [firstUp, setFirstUp] = useState<Vector>();
  const [isMeasuring, setIsMeasuring] = useState(false);
  const [failure, setFailure] = useState<CalibrationFailure>();

  const acceptReading = useEffectEvent((up: Vector) => {
    setIsMeasuring(false);
    playSuccessHaptic();
    const result = firstUp && computeBias(firstUp, up);
    setFirstUp(result ? undefined : up);
    setFailure(result?.ok === false ? result.error : undefined);
    if (!result?.ok) return;
    const { pose, bias } = result.value;
    onChange({ ...calibration, [pose]: bias });
    showSuccess(pose === 'flat' ? 'Calibrated for lying flat' : `Calibrated for the ${pose} edge`);
    onClose();
  });

  useEffect(() => {
    if (!isMeasuring || !isScreenActive) return;
    let average: SteadyAverage | undefined = new SteadyAverage();
    return motion.subscribe((sample) => {
      const up = average?.addSample(sample);
      if (!up) return;
      // More samples arrive before the render that unsubscribes, and must not count as a second reading.
      average = undefined;
      acceptReading(up);
    });
  }, [motion, isMeasuring, isScreenActive]);

  function resetCalibration(): void {
    onChange({});
    onClose();
    showUndo('Calibration reset', () => onChange(calibration));
  }

  const step = firstUp ? STEPS.second : STEPS.first;
  const canReset = Object.keys(calibration).length > 0 && !firstUp && !isMeasuring;
  const heading = isMeasuring ? 'Keep it still' : step.heading;
  useAnnouncement(heading);
  return (
    <Sheet
      title="Calibrate"
      onClose={onClose}
      footer={
        <>
          <Button
            label={isMeasuring ? 'Measuring' : step.buttonLabel}
            isLoading={isMeasuring}
            onPress={() => setIsMeasuring(true)}
          />
          {canReset && <Button label="Reset calibration" variant="secondary" onPress={resetCalibration} />}
        </>
      }
    >
      <Text variant="heading">{heading}</Text>
      <ProgressBar label="Readings taken" fraction={firstUp ? 0.5 : 0} />
      <Text tone="secondary">{step.instruction}</Text>
      {failure ? (
        <Notice tone="error" message={FAILURE_MESSAGES[failure]} />
      ) : (
        <Notice tone="muted" message="This allows for a case or a camera bump." />
      )}
    </Sheet>
  );
}

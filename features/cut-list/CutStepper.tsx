import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SCREEN_STYLES } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/use-announcement';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { SPACING } from '@/constants/theme';
import { useUnits } from '@/features/preferences/use-units';

import type { CutListPartProps } from './cut-list-part-props';
import { listCutSteps } from './cut-steps';

/** Walks through the cuts one at a time. The drawing follows the selection. */
export function CutStepper({ inputs, value, selectedId, select }: CutListPartProps): ReactElement | null {
  const units = useUnits();
  // Between the buttons, a large number would break over two lines.
  const isTextLarge = useIsTextLarge();
  const steps = useMemo(() => (value ? listCutSteps({ inputs, value }, units) : []), [inputs, value, units]);
  const index = steps.findIndex(({ id }) => id === selectedId);
  const step = steps[index];
  const nextStep = steps[index + 1];
  useAnnouncement(step && `Cut ${step.number}: ${step.distance}. ${step.instruction}`);
  if (!step) {
    return nextStep ? (
      <Button label="Start cutting" icon="play" variant="tinted" onPress={() => select(nextStep.id)} />
    ) : null;
  }
  const measurement = (
    <>
      <Text variant="label" tone="muted">{`Cut ${step.number}`}</Text>
      <Text variant="title">{step.distance}</Text>
    </>
  );
  return (
    <Card style={styles.card}>
      {isTextLarge && <View>{measurement}</View>}
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous cut"
          isDisabled={index === 0}
          onPress={() => select(steps[index - 1]?.id)}
        />
        {!isTextLarge && <View style={SCREEN_STYLES.fill}>{measurement}</View>}
        <Button
          label={nextStep ? 'Next' : 'Finish'}
          accessibilityLabel={nextStep ? 'Next cut' : 'Finish'}
          onPress={() => select(nextStep?.id)}
          style={isTextLarge ? SCREEN_STYLES.fill : styles.nextButton}
        />
      </View>
      <Text variant="caption" tone="secondary">
        {step.instruction}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  nextButton: { minWidth: '30%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

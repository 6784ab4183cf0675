import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useKeypad } from '@/components/keypad/keypad-store';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/theme';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { useUnits } from '@/features/preferences/use-units';
import type { RunningSegment } from '@/lib/calculators/running';
import { formatLengthValue } from '@/lib/units/format-length';

import { useRunningState, type OpenSheet } from './running-context';
import { appendQuantity, getSegmentFieldId, getSegmentLabel, getSegmentTitle } from './segment-text';

const BUTTON_SIZE = 52;

interface Props {
  segment: RunningSegment;
  index: number;
  /** Undefined while the list has no result. */
  runningTotalMm: number | undefined;
  /** The empty last row, which is not in the inputs yet. */
  isBlank: boolean;
  isReadOnly: boolean;
  onChangeLength: (lengthMm: number) => void;
  onClearLength: () => void;
}

export function SegmentRow(props: Props): ReactElement {
  const { segment, index, runningTotalMm, isBlank, isReadOnly } = props;
  const units = useUnits();
  const { microphone, setOpenSheet } = useRunningState();
  const closeKeypad = useKeypad((state) => state.closeKeypad);
  const title = getSegmentTitle(index);
  const hasClip = segment.audioId !== undefined;

  function openSheet(type: OpenSheet['type']): void {
    closeKeypad();
    setOpenSheet({ type, segmentId: segment.id });
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <LengthField
          fieldId={getSegmentFieldId(index)}
          label={appendQuantity(title, segment)}
          accessibilityLabel={title}
          hint={getSegmentLabel(segment)}
          placeholder={isBlank ? 'Add' : undefined}
          value={segment.lengthMm}
          onChange={props.onChangeLength}
          onClear={props.onClearLength}
        />
      </View>
      {!isBlank && (
        <View style={styles.side}>
          <Text
            variant="control"
            tone="accent"
            align="right"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.total}
          >
            {runningTotalMm === undefined ? ' ' : `= ${formatLengthValue(runningTotalMm, units)}`}
          </Text>
          <View style={styles.buttons}>
            {(hasClip || !isReadOnly) && (
              <IconButton
                icon={hasClip ? 'play' : 'mic-outline'}
                label={`${hasClip ? 'Play the' : 'Record a'} voice note on ${title.toLowerCase()}`}
                variant={hasClip ? 'tinted' : 'secondary'}
                tone={hasClip ? 'accent' : 'default'}
                isDisabled={!hasClip && microphone.isDenied}
                onPress={() => openSheet('voiceNote')}
                style={styles.button}
              />
            )}
            {!isReadOnly && (
              <IconButton
                icon="ellipsis-horizontal"
                label={`Edit ${title.toLowerCase()}`}
                variant="secondary"
                onPress={() => openSheet('segment')}
                style={styles.button}
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  side: { minWidth: 2 * BUTTON_SIZE + SPACING.sm, gap: 6 },
  // As high as a field's label, so that the buttons line up with its box.
  total: { lineHeight: 16 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: RADII.md },
});

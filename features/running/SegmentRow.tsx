import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_METRICS } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { useKeypad } from '@/components/keypad/keypad-store';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { RADII, SPACING } from '@/constants/theme';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { useUnits } from '@/features/preferences/use-units';
import type { RunningSegment } from '@/lib/calculators/running';
import { formatLengthValue } from '@/lib/units/format-length';

import { useRunningState, type OpenSheet } from './running-context';
import { appendQuantity, getSegmentFieldId, getSegmentLabel, getSegmentTitle } from './segment-text';

// The total lines up with the field's label, and the buttons with its box.
const { labelHeight, labelGap, boxHeight } = FIELD_METRICS;

/** A bare number under this, such as `2.4`, was probably meant in metres. */
const MIN_PLAUSIBLE_LENGTH_MM = 10;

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
  const isStacked = useIsTextLarge();
  const title = getSegmentTitle(index);
  const hasClip = segment.audioId !== undefined;
  const hasButtons = hasClip || !isReadOnly;

  function openSheet(type: OpenSheet['type']): void {
    closeKeypad();
    setOpenSheet({ type, segmentId: segment.id });
  }

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <View style={!isStacked && styles.field}>
        <LengthField
          fieldId={getSegmentFieldId(index)}
          label={appendQuantity(title, segment)}
          accessibilityLabel={title}
          hint={getSegmentLabel(segment)}
          placeholder={isBlank ? 'Add' : undefined}
          minPlausibleMm={MIN_PLAUSIBLE_LENGTH_MM}
          value={segment.lengthMm}
          onChange={props.onChangeLength}
          onClear={props.onClearLength}
        />
      </View>
      {!isBlank && (
        <View style={isStacked ? styles.sideRow : styles.sideColumn}>
          <Text
            variant="control"
            tone="accent"
            align="right"
            style={[styles.total, !isStacked && !hasButtons && styles.totalBesideBox]}
          >
            {runningTotalMm === undefined ? ' ' : `= ${formatLengthValue(runningTotalMm, units)}`}
          </Text>
          <View style={styles.buttons}>
            {hasButtons && (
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
  column: { gap: SPACING.sm },
  field: { flex: 1 },
  sideColumn: { minWidth: 2 * boxHeight + SPACING.sm, gap: labelGap },
  sideRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  total: { lineHeight: labelHeight },
  totalBesideBox: { marginTop: labelGap + (labelHeight + boxHeight) / 2 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
  button: { width: boxHeight, height: boxHeight, borderRadius: RADII.md },
});

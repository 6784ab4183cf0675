import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldGrid } from '@/components/FieldGrid';
import { showUndo } from '@/components/flash';
import { SCREEN_STYLES } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { MAX_ITEM_COUNT, MAX_NAME_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { countMarks, type RunningSegment } from '@/lib/calculators/running';
import { checkInteger } from '@/lib/calculators/validation';
import { readNumberText } from '@/lib/keypad/read-field-text';

import { insertSegment, removeSegment, upsertSegment, type InputsEdit } from './segment-edits';
import { getSegmentTitle } from './segment-text';

interface Props {
  segments: readonly RunningSegment[];
  segment: RunningSegment;
  onEdit: (edit: InputsEdit) => void;
  onClose: () => void;
}

/** Names, repeats, moves and deletes a segment. Each valid change applies at once. */
export function SegmentSheet({ segments, segment, onEdit, onClose }: Props): ReactElement {
  const { id, quantity = 1 } = segment;
  const index = segments.indexOf(segment);
  const [openingQuantity] = useState(quantity);
  const [quantityText, setQuantityText] = useState(`${quantity}`);
  const maxQuantity = Math.max(1, MAX_ITEM_COUNT - countMarks(segments) + quantity);

  function parseQuantity(text: string): number | undefined {
    const { value } = readNumberText(text);
    return checkInteger('quantity', value, 1, maxQuantity) ? undefined : value;
  }

  function changeQuantity(text: string): void {
    setQuantityText(text);
    // A refused 5000 must not leave its prefix, 500, in the total.
    onEdit(upsertSegment(id, { quantity: parseQuantity(text) ?? openingQuantity }));
  }

  function deleteSegment(): void {
    onClose();
    onEdit(removeSegment(id));
    showUndo(`${getSegmentTitle(index)} deleted`, () => onEdit(insertSegment(segment, index)));
  }

  const isQuantityValid = parseQuantity(quantityText) !== undefined;
  return (
    <Sheet
      title={`${getSegmentTitle(index)} of ${segments.length}`}
      onClose={onClose}
      footer={
        <View style={styles.row}>
          <Button label="Delete" icon="trash-outline" variant="secondary" onPress={deleteSegment} />
          <Button label="Done" isDisabled={!isQuantityValid} onPress={onClose} style={SCREEN_STYLES.fill} />
        </View>
      }
    >
      <TextField
        label="Name"
        placeholder="Such as door or window"
        maxLength={MAX_NAME_LENGTH}
        value={segment.label ?? ''}
        onChangeText={(label) => onEdit(upsertSegment(id, { label: label || undefined }))}
      />
      <TextField
        label="Repeat"
        hint="How many times this length comes in a row."
        error={isQuantityValid ? undefined : `Use a whole number from 1 to ${maxQuantity}.`}
        inputMode="numeric"
        selectTextOnFocus
        value={quantityText}
        onChangeText={changeQuantity}
      />
      <FieldGrid>
        <Button
          label="Move up"
          variant="tinted"
          isDisabled={index === 0}
          onPress={() => onEdit(insertSegment(segment, index - 1))}
        />
        <Button
          label="Move down"
          variant="tinted"
          isDisabled={index === segments.length - 1}
          onPress={() => onEdit(insertSegment(segment, index + 1))}
        />
      </FieldGrid>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm } });

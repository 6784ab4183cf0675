import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldGrid } from '@/components/FieldGrid';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { FormContext } from '@/features/calculator/fields/form-context';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { NameField } from '@/features/calculator/fields/NameField';
import { NumberField } from '@/features/calculator/fields/NumberField';
import { ToggleField } from '@/features/calculator/fields/ToggleField';
import type { CutListPart } from '@/lib/calculators/cut-list';

import { getPartId } from '../cut-list-ids';
import { getPartLetter } from '../cut-list-names';

const MIN_PLAUSIBLE_SIDE_MM = 5;
const NEW_PART: CutListPart = { widthMm: NaN, heightMm: NaN, quantity: 1, canRotate: true };

interface Props {
  index: number;
  /** Undefined for a new part, which joins the list once something is typed. */
  part: CutListPart | undefined;
  onChange: (part: CutListPart) => void;
  onNextPart: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PartEditor({ index, part, onChange, onNextPart, onRemove, onClose }: Props): ReactElement {
  const { error } = use(FormContext);
  const values = part ?? NEW_PART;
  const bindField = bindFields(values, onChange, `${getPartId(index)}.`);
  // The keypad scrolls the heading out of view, so the size labels repeat the letter.
  const letter = getPartLetter(index);
  const title = `Part ${letter}`;
  return (
    <View style={styles.editor}>
      <Text variant="heading" tone="accent" role="heading">
        {title}
      </Text>
      <FieldGrid>
        <LengthField
          label={`Width of ${letter}`}
          accessibilityLabel={`${title} width`}
          isInchesOnly
          minPlausibleMm={MIN_PLAUSIBLE_SIDE_MM}
          onNext={part ? undefined : onClose}
          {...bindField('widthMm')}
        />
        <LengthField
          label={`Height of ${letter}`}
          accessibilityLabel={`${title} height`}
          isInchesOnly
          minPlausibleMm={MIN_PLAUSIBLE_SIDE_MM}
          {...bindField('heightMm')}
        />
        <NumberField
          label="Quantity"
          accessibilityLabel={`${title} quantity`}
          onNext={onNextPart}
          {...bindField('quantity')}
        />
        <NameField
          label="Name"
          aria-label={`${title} name`}
          placeholder="Optional"
          value={values.name ?? ''}
          onChangeText={(name) => onChange({ ...values, name })}
        />
      </FieldGrid>
      {error?.field === getPartId(index) && <Notice tone="error" message={error.message} />}
      <ToggleField
        label="Can rotate"
        hint="Off keeps its width along the sheet’s grain"
        {...bindField('canRotate')}
      />
      <FieldGrid>
        {part && (
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${title}`}
            variant="secondary"
            onPress={onRemove}
          />
        )}
        <Button label="Done" variant="tinted" onPress={onClose} />
      </FieldGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.md, paddingVertical: SPACING.md },
});

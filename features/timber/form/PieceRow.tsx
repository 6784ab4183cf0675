import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeypad } from '@/components/keypad/keypad-store';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { NameField } from '@/features/calculator/fields/NameField';
import { NumberField } from '@/features/calculator/fields/NumberField';
import type { TimberPiece } from '@/lib/calculators/timber-order';

import { getPieceName } from '../timber-names';
import { RemovableRow } from './RemovableRow';

/** Low enough that a block or a short cripple gets no offer of metres. */
const MIN_PLAUSIBLE_PIECE_MM = 20;
const NEW_PIECE: TimberPiece = { lengthMm: NaN, quantity: 1 };

interface Props {
  index: number;
  /** Undefined for the blank row at the end, which becomes a piece once it is typed in. */
  piece: TimberPiece | undefined;
  hasNameField: boolean;
  onChange: (index: number, piece: TimberPiece) => void;
  onRemove: (index: number, pieceName: string) => void;
}

/** Memoized, so that a keystroke renders only the piece being edited. */
export const PieceRow = memo(function PieceRow(props: Props): ReactElement {
  const { index, piece, hasNameField, onChange, onRemove } = props;
  const closeKeypad = useKeypad((state) => state.closeKeypad);
  const bindField = bindFields(piece ?? NEW_PIECE, (changed) => onChange(index, changed), `pieces.${index}.`);
  const title = `Piece ${index + 1}`;
  const heading = hasNameField ? undefined : piece?.name?.trim();
  return (
    <View style={hasNameField ? styles.pieceWithNameField : styles.piece}>
      {heading ? <Text variant="heading">{heading}</Text> : null}
      <RemovableRow name={title} onRemove={piece && (() => onRemove(index, getPieceName(piece, index)))}>
        <View style={styles.row}>
          <View style={styles.length}>
            <LengthField
              label={heading ? 'Length' : title}
              accessibilityLabel={`${title} length`}
              placeholder="Length"
              minPlausibleMm={MIN_PLAUSIBLE_PIECE_MM}
              isOftenFeet
              onNext={piece ? undefined : closeKeypad}
              {...bindField('lengthMm')}
            />
          </View>
          <View style={styles.quantity}>
            <NumberField label="Qty" accessibilityLabel={`${title} quantity`} {...bindField('quantity')} />
          </View>
        </View>
      </RemovableRow>
      {hasNameField && piece && (
        <NameField
          label={`${title} name`}
          placeholder="Optional"
          value={piece.name ?? ''}
          onChangeText={(name) => onChange(index, { ...piece, name })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  piece: { gap: SPACING.xs },
  pieceWithNameField: { gap: SPACING.sm, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  length: { flex: 2 },
  quantity: { flex: 1 },
});

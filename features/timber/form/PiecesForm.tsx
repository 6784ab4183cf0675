import { useCallback, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useKeypad } from '@/components/keypad/keypad-store';
import { SwitchRow } from '@/components/SwitchRow';
import { ShowMoreButton } from '@/features/calculator/fields/ShowMoreButton';
import { useListEditor } from '@/features/calculator/fields/use-list-editor';
import { useListPaging } from '@/features/calculator/fields/use-list-paging';
import type { TimberPiece } from '@/lib/calculators/timber-order';

import { PieceRow } from './PieceRow';
import type { TimberPartProps } from './timber-part-props';

/** The lengths to cut. A blank row always follows the last, so the keypad's Next runs on into it. */
export function PiecesForm({ inputs: { pieces }, setInputs, isReadOnly }: TimberPartProps): ReactElement {
  const [hasNameFields, setHasNameFields] = useState(false);
  const { listedCount, setListedCount, isListed, keepListed } = useListPaging('pieces');
  const focusField = useKeypad((state) => state.focusField);
  const editor = useListEditor(setInputs, 'pieces');

  const changePiece = useCallback(
    (index: number, piece: TimberPiece) => {
      keepListed(index);
      editor.replace(index, piece);
    },
    [editor, keepListed],
  );

  function clearPieces(): void {
    editor.replaceAll([], 'List cleared');
    focusField('pieces.0.lengthMm');
  }

  const rows = isReadOnly || pieces.length > listedCount ? pieces : [...pieces, undefined];
  return (
    <>
      <Card>
        {rows.map(
          (piece, index) =>
            (!piece || isListed(index)) && (
              <PieceRow
                key={index}
                index={index}
                piece={piece}
                hasNameField={hasNameFields}
                onChange={changePiece}
                onRemove={editor.remove}
              />
            ),
        )}
        <ShowMoreButton itemCount={pieces.length} listedCount={listedCount} onChange={setListedCount} />
        {!isReadOnly && pieces.length > 0 && (
          <SwitchRow label="Name the pieces" isOn={hasNameFields} onChange={setHasNameFields} />
        )}
      </Card>
      {!isReadOnly && pieces.length > 0 && (
        <Button label="Clear the list" icon="trash-outline" variant="secondary" onPress={clearPieces} />
      )}
    </>
  );
}

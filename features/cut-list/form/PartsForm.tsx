import { use, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FieldGrid } from '@/components/FieldGrid';
import { useKeypad } from '@/components/keypad/keypad-store';
import { ListCard } from '@/components/ListCard';
import { AddItemButton } from '@/features/calculator/fields/AddItemButton';
import { FormContext } from '@/features/calculator/fields/form-context';
import { ShowMoreButton } from '@/features/calculator/fields/ShowMoreButton';
import { useListEditor } from '@/features/calculator/fields/use-list-editor';
import { useListPaging } from '@/features/calculator/fields/use-list-paging';
import type { CutListPart } from '@/lib/calculators/cut-list';

import { getPartId, parsePartId } from '../cut-list-ids';
import { getPartName } from '../cut-list-names';
import type { CutListPartProps } from '../cut-list-part-props';
import { PartEditor } from './PartEditor';
import { PartRow } from './PartRow';
import { ImportSheet } from '../import/ImportSheet';
import { LongerSearchCard } from '../search/LongerSearchCard';

/** The list of parts. The selected part, and one with an error, open an inline editor. */
export function PartsForm({
  inputs,
  value,
  setInputs,
  isReadOnly,
  selectedId,
  select,
}: CutListPartProps): ReactElement {
  const { parts } = inputs;
  const focusField = useKeypad((state) => state.focusField);
  const closeKeypad = useKeypad((state) => state.closeKeypad);
  const { listedCount, setListedCount, isListed, keepListed } = useListPaging('parts');
  const [isImporting, setIsImporting] = useState(false);
  const invalidIndex = parsePartId(use(FormContext).error?.field);
  const openIndexes = isReadOnly ? [] : [parsePartId(selectedId), invalidIndex];
  const listEditor = useListEditor(setInputs, 'parts');

  function editPart(index: number): void {
    select(getPartId(index));
    focusField(`${getPartId(index)}.widthMm`);
  }

  function closeEditor(): void {
    closeKeypad();
    select(undefined);
  }

  function openImport(): void {
    closeEditor();
    setIsImporting(true);
  }

  function clearParts(): void {
    closeEditor();
    listEditor.replaceAll([], 'List cleared');
  }

  function renderPart(part: CutListPart | undefined, index: number): ReactElement | null {
    if (!openIndexes.includes(index)) {
      if (!part || !isListed(index)) return null;
      return <PartRow key={index} part={part} index={index} onPress={() => select(getPartId(index))} />;
    }
    return (
      <PartEditor
        key={index}
        index={index}
        part={part}
        onChange={(changedPart) => {
          // A part that opened for its error stays open once the error is corrected.
          select(getPartId(index));
          keepListed(index);
          listEditor.replace(index, changedPart);
        }}
        onNextPart={() => (part ? editPart(index + 1) : closeEditor())}
        onRemove={() => {
          closeEditor();
          listEditor.remove(index, getPartName(part, index));
        }}
        onClose={closeEditor}
      />
    );
  }

  const rows = [...parts, undefined].map(renderPart).filter((row) => row !== null);
  return (
    <>
      {rows.length > 0 && <ListCard>{rows}</ListCard>}
      <ShowMoreButton itemCount={parts.length} listedCount={listedCount} onChange={setListedCount} />
      <AddItemButton label="Add a part" onPress={() => editPart(parts.length)} />
      {!isReadOnly && (
        <FieldGrid>
          <Button
            label={parts.length > 0 ? 'Import' : 'Import a list'}
            accessibilityLabel="Import a list"
            icon="clipboard-outline"
            variant="secondary"
            onPress={openImport}
          />
          {parts.length > 0 && (
            <Button
              label="Clear"
              accessibilityLabel="Clear the list"
              icon="trash-outline"
              variant="secondary"
              onPress={clearParts}
            />
          )}
        </FieldGrid>
      )}
      {!isReadOnly && value && <LongerSearchCard inputs={inputs} layout={value} />}
      {isImporting && (
        <ImportSheet
          currentParts={parts}
          onImport={listEditor.replaceAll}
          onClose={() => setIsImporting(false)}
        />
      )}
    </>
  );
}

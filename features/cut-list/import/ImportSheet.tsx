import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MAX_ITEM_COUNT } from '@/constants/limits';
import { useUnits } from '@/features/preferences/use-units';
import { useServices } from '@/features/services/services-context';
import { countPieces, type CutListPart } from '@/lib/calculators/cut-list';
import { MAX_TABLE_BYTE_COUNT, parsePartsTable } from '@/lib/calculators/cut-list/parse-parts-table';
import { createFailure, type Result } from '@/lib/result';
import { formatCount } from '@/lib/units/format-number';

import { describeImportError } from './describe-import-error';
import { PartRow } from '../form/PartRow';

const MAX_PREVIEW_ROW_COUNT = 50;

interface Props {
  currentParts: readonly CutListPart[];
  /** Receives the whole new list, and the message that announces it. */
  onImport: (parts: CutListPart[], message: string) => void;
  onClose: () => void;
}

/** Reads parts from the clipboard or a CSV file, and previews them before they join the list. */
export function ImportSheet({ currentParts, onImport, onClose }: Props): ReactElement {
  const { clipboard, documents } = useServices();
  const { unitSystem } = useUnits();
  const [reading, setReading] = useState<Result<CutListPart[], string>>();

  function readTable(text: string): void {
    const result = parsePartsTable(text, unitSystem);
    setReading(result.ok ? result : createFailure(describeImportError(result.error)));
  }

  async function pasteTable(): Promise<void> {
    const text = await clipboard.getText();
    if (text.trim() === '')
      setReading(createFailure('Nothing is copied. Copy the rows with their column titles.'));
    else readTable(text);
  }

  async function pickFile(): Promise<void> {
    const file = await documents.pickTextFile({ maxByteCount: MAX_TABLE_BYTE_COUNT });
    if (file.ok) readTable(file.value.text);
    else if (file.error.code === 'too_large')
      setReading(createFailure(describeImportError({ code: 'file_too_large' })));
  }

  const showReadFailure = (): void => setReading(createFailure('That could not be read. Try again.'));

  if (!reading?.ok) {
    return (
      <Sheet
        title="Import a list"
        onClose={onClose}
        footer={
          <>
            <Button
              label="Paste from a spreadsheet"
              icon="clipboard-outline"
              onPress={() => pasteTable().catch(showReadFailure)}
            />
            <Button
              label="Choose a CSV file"
              icon="document-outline"
              variant="secondary"
              onPress={() => pickFile().catch(showReadFailure)}
            />
          </>
        }
      >
        <Text tone="secondary">
          {`Include the column titles: Name, Width, Height and Quantity, and Rotate or Grain if you use them. Sizes without a unit are in ${unitSystem === 'metric' ? 'millimetres' : 'inches'}.`}
        </Text>
        {reading && <Notice tone="error" message={reading.error} />}
      </Sheet>
    );
  }

  const parts = reading.value;
  const combinedParts = [...currentParts, ...parts];
  const isOverLimit = countPieces(combinedParts) > MAX_ITEM_COUNT;
  const canAppend = currentParts.length > 0 && !isOverLimit;
  const isOneOfEach = parts.length > 1 && parts.every(({ quantity }) => quantity === 1);
  const hiddenCount = parts.length - MAX_PREVIEW_ROW_COUNT;

  function importParts(newParts: CutListPart[]): void {
    onImport(newParts, `${formatCount(countPieces(parts), 'part')} imported`);
    onClose();
  }

  return (
    <Sheet
      title={`${formatCount(countPieces(parts), 'part')} found`}
      onClose={onClose}
      footer={
        <>
          <Button
            label={currentParts.length > 0 ? 'Replace my list' : 'Import'}
            onPress={() => importParts(parts)}
          />
          {canAppend && (
            <Button label="Add to my list" variant="secondary" onPress={() => importParts(combinedParts)} />
          )}
        </>
      }
    >
      <Notice
        tone="muted"
        message="All go on the same stock, so import one material and thickness at a time."
      />
      {isOneOfEach && (
        <Notice tone="warning" message="Every quantity is 1. Is there a column titled Quantity?" />
      )}
      <View>
        {parts.slice(0, MAX_PREVIEW_ROW_COUNT).map((part, index) => (
          <PartRow key={index} part={part} index={index} />
        ))}
      </View>
      {hiddenCount > 0 && <Notice tone="muted" message={`And ${formatCount(hiddenCount, 'more row')}.`} />}
    </Sheet>
  );
}

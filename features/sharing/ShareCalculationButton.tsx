import { useState, type ReactElement } from 'react';

import { showError } from '@/components/flash';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import type { Solution } from '@/features/calculator/calculator-definition';
import { useGate } from '@/features/entitlement/use-gate';
import { useUnits } from '@/features/preferences/use-units';

import { createCalculationDocument, type PrintableDefinition } from './documents/calculation-document';
import { useShare } from './use-share';

interface Props<Inputs, Value> {
  definition: PrintableDefinition<Inputs, Value>;
  title: string;
  /** Undefined while there is no result. */
  solution: Solution<Inputs, Value> | undefined;
}

export function ShareCalculationButton<Inputs, Value>({
  definition,
  title,
  solution,
}: Props<Inputs, Value>): ReactElement {
  const units = useUnits();
  const { isAllowed, requireAccess } = useGate();
  const { pendingFormat, shareDocument } = useShare();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    if (!requireAccess({ type: 'share' })) return;
    if (solution) setIsSheetOpen(true);
    else showError('There is no result to share yet. Check the measurements.');
  }

  function shareCalculation(format: 'pdf' | 'text'): void {
    if (solution) shareDocument(format, () => createCalculationDocument(title, definition, solution, units));
  }

  return (
    <>
      <IconButton
        icon={pendingFormat ? 'hourglass-outline' : 'share-outline'}
        label={isAllowed({ type: 'share' }) ? 'Share' : 'Share, needs Pro'}
        variant="secondary"
        isDisabled={pendingFormat !== undefined}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <MenuSheet
          title={`Share ${title}`}
          items={[
            {
              label: 'PDF cut sheet',
              hint: 'Drawings and lists, ready to print',
              icon: 'document-text-outline',
              onPress: () => shareCalculation('pdf'),
            },
            {
              label: 'Text',
              hint: 'Just the numbers, for a message',
              icon: 'chatbubble-outline',
              onPress: () => shareCalculation('text'),
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

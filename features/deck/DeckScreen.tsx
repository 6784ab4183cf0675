import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { deckDefinition } from './deck-definition';
import { DeckForm } from './DeckForm';

export function DeckScreen(): ReactElement {
  return <CalculatorScreen definition={deckDefinition} forms={[{ title: 'Inputs', Form: DeckForm }]} />;
}

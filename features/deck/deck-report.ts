import type { Solution } from '@/features/calculator/calculator-definition';
import type { DeckValue } from '@/lib/calculators/deck';
import { deckModel, type DeckInputs } from '@/lib/calculators/models/deck';
import { LENGTH_TOLERANCE_MM } from '@/lib/calculators/validation';
import { listDriftNotices } from '@/lib/reports/drift-notices';
import { createMarksTable } from '@/lib/reports/marks-table';
import type { Report, ReportNotice } from '@/lib/reports/report';
import { formatLengthValue } from '@/lib/units/format-length';
import { MM_PER_INCH, type UnitPreferences } from '@/lib/units/unit-preferences';

const MIN_USUAL_GAP_MM = 2;
const MAX_USUAL_GAP_MM = MM_PER_INCH / 2;

function listGapWarnings({ gapMm }: DeckValue): ReportNotice[] {
  if (gapMm < MIN_USUAL_GAP_MM - LENGTH_TOLERANCE_MM) {
    return [{ tone: 'warning', message: 'Tight for outdoors: boards need room to swell and drain.' }];
  }
  if (gapMm > MAX_USUAL_GAP_MM + LENGTH_TOLERANCE_MM) {
    return [{ tone: 'warning', message: 'Wide for a deck: heels and chair legs can catch.' }];
  }
  return [];
}

export function buildDeckReport(
  { inputs, value: deck }: Solution<DeckInputs, DeckValue>,
  units: UnitPreferences,
): Report {
  const fineUnits = { ...units, precision: 'fine' } as const;
  const gaps = { name: 'gap', gaugeName: 'spacers', lengthMm: deck.gapMm, repeatCount: deck.gapCount };
  return {
    caption: 'Your deck',
    headline: deckModel.formatSummary(inputs, deck, units),
    stats: [
      { label: 'Gap', value: formatLengthValue(deck.gapMm, fineUnits) },
      { label: 'Centres', value: formatLengthValue(inputs.boardWidthMm + deck.gapMm, fineUnits) },
      { label: 'Last mark', value: formatLengthValue(deck.marksMm.at(-1) ?? 0, units) },
    ],
    notices: [...listGapWarnings(deck), ...listDriftNotices(gaps, units)],
    tables: [
      createMarksTable({
        itemName: 'Board',
        marksMm: deck.marksMm,
        origin: 'from the start of the span',
        note: 'Hook the tape on the start of the span. Each mark is a board’s near edge: the board goes past it, away from the hook.',
        units,
      }),
    ],
  };
}

import type { Solution } from '@/features/calculator/calculator-definition';
import type { DeckValue } from '@/lib/calculators/deck';
import { deckModel, type DeckInputs } from '@/lib/calculators/models/deck';
import { LENGTH_TOLERANCE_MM } from '@/lib/calculators/validation';
import { createMarksTable } from '@/lib/reports/marks-table';
import type { Report, ReportNotice } from '@/lib/reports/report';
import { formatLength, formatLengthValue } from '@/lib/units/format-length';
import { formatDecimal } from '@/lib/units/format-number';
import { roundLength } from '@/lib/units/round-length';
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

/** A spacer of the rounded gap repeats its rounding error at every board. The marks do not. */
function listSpacerNotices({ gapMm, gapCount }: DeckValue, units: UnitPreferences): ReportNotice[] {
  const spacerMm = roundLength(gapMm, units);
  const driftMm = Math.abs(spacerMm - gapMm) * gapCount;
  if (roundLength(driftMm, units) === 0) return [];
  const drift = `${formatLength(spacerMm, units)} spacers drift ${formatLength(driftMm, units)}`;
  const advice = spacerMm === 0 ? 'Use the marks.' : `Use the marks: ${drift}.`;
  const rounding =
    units.unitSystem === 'imperial' ? `The exact gap is ${formatDecimal(gapMm / MM_PER_INCH, 3)}″. ` : '';
  return [{ tone: 'muted', message: rounding + advice }];
}

export function buildDeckReport(
  { inputs, value: deck }: Solution<DeckInputs, DeckValue>,
  units: UnitPreferences,
): Report {
  const fineUnits = { ...units, precision: 'fine' } as const;
  return {
    caption: 'Your deck',
    headline: deckModel.formatSummary(inputs, deck, units),
    stats: [
      { label: 'Gap', value: formatLengthValue(deck.gapMm, fineUnits) },
      { label: 'Centres', value: formatLengthValue(inputs.boardWidthMm + deck.gapMm, fineUnits) },
      { label: 'Last mark', value: formatLengthValue(deck.marksMm.at(-1) ?? 0, units) },
    ],
    notices: [...listGapWarnings(deck), ...listSpacerNotices(deck, units)],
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

import type { CalculatorDefinition, Solution } from '@/features/calculator/calculator-definition';
import { spacingModel } from '@/lib/calculators/models/spacing';
import type { SpacingError, SpacingInputs, SpacingValue } from '@/lib/calculators/spacing';
import { listDriftNotices } from '@/lib/reports/drift-notices';
import { listLengthInputs } from '@/lib/reports/length-rows';
import { createMarksTable } from '@/lib/reports/marks-table';
import type { Report } from '@/lib/reports/report';
import { formatLengthValue } from '@/lib/units/format-length';
import { getFormatWithinLimit } from '@/lib/units/format-limit';
import {
  MM_PER_FOOT,
  MM_PER_INCH,
  type UnitPreferences,
  type UnitSystem,
} from '@/lib/units/unit-preferences';

import { drawSpacing } from './draw-spacing';

export const SPACING_LABELS = { spanMm: 'Between posts', itemWidthMm: 'Piece width', maxGapMm: 'Max gap' };

const EXAMPLES: Record<UnitSystem, SpacingInputs> = {
  metric: { spanMm: 1800, itemWidthMm: 42, maxGapMm: 100 },
  imperial: { spanMm: 6 * MM_PER_FOOT, itemWidthMm: 1.5 * MM_PER_INCH, maxGapMm: 4 * MM_PER_INCH },
};

function buildSpacingReport(
  { inputs, value }: Solution<SpacingInputs, SpacingValue>,
  units: UnitPreferences,
): Report {
  const gapFormat = getFormatWithinLimit(value.gapMm, inputs.maxGapMm, units);
  const caption = 'Equal gaps, ends included';
  if (value.itemCount === 0) {
    const notices = [{ tone: 'success', message: 'Already within the max gap' } as const];
    return { caption, headline: 'No pieces needed', stats: [], notices, tables: [] };
  }
  return {
    caption,
    headline: spacingModel.formatSummary(inputs, value, units),
    stats: [
      { label: 'Centres', value: formatLengthValue(value.centreSpacingMm, gapFormat) },
      { label: 'Gaps', value: `${value.itemCount + 1}` },
      { label: 'Last mark', value: formatLengthValue(value.marksMm.at(-1) ?? NaN, units) },
    ],
    notices: listDriftNotices(
      { name: 'gap', gaugeName: 'spacers', lengthMm: value.gapMm, repeatCount: value.itemCount },
      gapFormat,
    ),
    tables: [
      createMarksTable({
        itemName: 'Piece',
        marksMm: value.marksMm,
        origin: 'from the post’s face',
        note: 'Butt the tape against one post. Each piece goes on the far side of its mark.',
        units,
      }),
    ],
  };
}

export const spacingDefinition: CalculatorDefinition<SpacingInputs, SpacingValue, SpacingError> = {
  model: spacingModel,
  createExample: (unitSystem) => EXAMPLES[unitSystem],
  buildReport: buildSpacingReport,
  listInputs: (inputs, units) => listLengthInputs(SPACING_LABELS, inputs, units),
  listDrawings: ({ inputs, value }, units) => [() => drawSpacing(inputs, value, units)],
  describeError: (error) =>
    error.code === 'items_do_not_fit'
      ? { title: 'Pieces don’t fit', message: 'Use narrower pieces, or allow a wider gap.' }
      : undefined,
};

import type { SpacingInputs, SpacingValue } from '@/lib/calculators/spacing';
import type { Drawing, Shape } from '@/lib/diagram/drawing';
import { getMarkId } from '@/lib/reports/marks-table';
import { formatLength, formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import { getFormatWithinLimit } from '@/lib/units/format-limit';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

// Only widths are inputs, so the rest of the railing is drawn in proportion to the span.
const HEIGHT_RATIO = 0.3;
const POST_WIDTH_RATIO = 0.04;
const RAIL_HEIGHT_RATIO = 0.018;

/** A railing between two posts. */
export function drawSpacing(inputs: SpacingInputs, spacing: SpacingValue, units: UnitPreferences): Drawing {
  const { spanMm, itemWidthMm } = inputs;
  const height = spanMm * HEIGHT_RATIO;
  const postWidth = spanMm * POST_WIDTH_RATIO;
  const railHeight = spanMm * RAIL_HEIGHT_RATIO;
  const gapFormat = getFormatWithinLimit(spacing.gapMm, inputs.maxGapMm, units);
  const markTexts = spacing.marksMm.map((markMm) => formatLengthValue(markMm, units));
  const top = height + railHeight;

  const posts = [-postWidth, spanMm].map((x): Shape => ({
    kind: 'rectangle',
    style: 'masonry',
    x,
    y: -3 * railHeight,
    width: postWidth,
    height: top + 3 * railHeight,
  }));
  const rails = [-railHeight, height].map((y): Shape => ({
    kind: 'rectangle',
    style: 'cutFace',
    x: 0,
    y,
    width: spanMm,
    height: railHeight,
  }));
  const items = spacing.marksMm.map((x, index): Shape => ({
    kind: 'rectangle',
    style: 'timber',
    id: getMarkId(index),
    x,
    y: 0,
    width: itemWidthMm,
    height,
  }));

  return {
    title: 'Equal spacing',
    summary: `${formatCount(spacing.itemCount, 'piece')} across ${formatLength(spanMm, units)}, with gaps of ${formatLength(spacing.gapMm, gapFormat)}.`,
    shapes: [...posts, ...rails, ...items],
    dimensions: [
      {
        id: 'spanMm',
        from: { x: 0, y: -railHeight },
        to: { x: spanMm, y: -railHeight },
        side: 'below',
        text: formatLengthInput(spanMm, units),
      },
    ],
    notes: spacing.marksMm.map((x, index) => ({
      at: { x, y: top },
      side: 'above',
      text: markTexts[index] ?? '',
    })),
    callouts: [
      {
        id: 'maxGapMm',
        at: { x: spacing.gapMm / 2, y: height / 2 },
        text: `Gap ${formatLengthValue(spacing.gapMm, gapFormat)}`,
      },
      {
        id: 'itemWidthMm',
        at: { x: spacing.gapMm + itemWidthMm / 2, y: height / 2 },
        text: `Width ${formatLengthInput(itemWidthMm, units)}`,
      },
      ...spacing.marksMm.map((x, index) => ({
        id: getMarkId(index),
        at: { x, y: height / 2 },
        text: `Mark ${markTexts[index]}`,
      })),
    ],
  };
}

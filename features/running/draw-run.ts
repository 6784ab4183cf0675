import type { Solution } from '@/features/calculator/calculator-definition';
import type { RunningInputs, RunningValue } from '@/lib/calculators/running';
import type { Callout, Drawing, Note, Shape } from '@/lib/diagram/drawing';
import { getMarkId } from '@/lib/reports/marks-table';
import { formatLength, formatLengthValue } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { appendQuantity, getSegmentFieldId, getSegmentLabel } from './segment-text';

const TITLE = 'The run';
/** A run has no width, so the pole's is a share of its length. */
const POLE_HEIGHT_RATIO = 0.14;

const EMPTY_DRAWING: Drawing = {
  title: TITLE,
  summary: 'No segments yet.',
  shapes: [
    {
      kind: 'rectangle',
      style: 'guide',
      x: 0,
      y: 0,
      width: 1000,
      height: 1000 * POLE_HEIGHT_RATIO,
      labels: ['Type the first length below'],
    },
  ],
};

/** Draws the run as a pole: lengths inside it, running totals above and the total below. */
export function drawRun(
  { inputs: { segments }, value: { marksMm, totalMm } }: Solution<RunningInputs, RunningValue>,
  units: UnitPreferences,
  highlightId?: string,
): Drawing {
  if (segments.length === 0) return EMPTY_DRAWING;
  const height = totalMm * POLE_HEIGHT_RATIO;
  const shapes: Shape[] = [];
  const notes: Note[] = [];
  const callouts: Callout[] = [];

  for (const [segmentIndex, segment] of segments.entries()) {
    const { lengthMm, quantity = 1 } = segment;
    const fieldId = getSegmentFieldId(segmentIndex);
    const lengthText = formatLengthValue(lengthMm, units);
    const label = getSegmentLabel(segment);
    const labels = label === undefined ? [lengthText] : [`${label}\n${lengthText}`, lengthText];
    const firstMarkIndex = shapes.length;
    const startMm = marksMm[firstMarkIndex - 1] ?? 0;
    if (fieldId === highlightId) {
      const at = { x: startMm + (lengthMm * quantity) / 2, y: height };
      callouts.push({ id: fieldId, at, text: appendQuantity(lengthText, segment) });
    }
    for (const markMm of marksMm.slice(firstMarkIndex, firstMarkIndex + quantity)) {
      const markId = getMarkId(shapes.length);
      shapes.push({
        kind: 'rectangle',
        style: segmentIndex % 2 === 0 ? 'timber' : 'cutFace',
        // A shape has one id: its field's while that is being edited, and otherwise its mark's.
        id: fieldId === highlightId ? fieldId : markId,
        x: markMm - lengthMm,
        y: 0,
        width: lengthMm,
        height,
        labels,
      });
      notes.push({
        id: markId,
        at: { x: markMm, y: height },
        side: 'above',
        text: formatLengthValue(markMm, units),
      });
    }
  }

  return {
    title: TITLE,
    summary: `${formatCount(marksMm.length, 'segment')}, ${formatLength(totalMm, units)} in all.`,
    shapes,
    dimensions: [
      {
        from: { x: 0, y: 0 },
        to: { x: totalMm, y: 0 },
        side: 'below',
        text: formatLengthValue(totalMm, units),
      },
    ],
    // The last mark has priority, so that a mark just before the end is not read as the total.
    notes: [...notes.slice(-1), ...notes.slice(0, -1)],
    callouts,
  };
}

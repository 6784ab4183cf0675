import type { CalculatorDefinition } from '@/features/calculator/calculator-definition';
import type { ConcreteError, ConcreteInputs, ConcreteValue } from '@/lib/calculators/concrete';
import { concreteModel } from '@/lib/calculators/models/concrete';
import { formatPercent } from '@/lib/units/format-number';

import { SEGMENT_PRESETS } from './concrete-presets';
import { buildConcreteReport } from './concrete-report';
import { drawSegment } from './draw-segment';
import { describeSegment, findSegmentIndex, getSegmentName } from './segment-text';

export const ADD_SEGMENT_ACTION = { type: 'addConcreteSegment' } as const;
export const SET_WASTE_ACTION = { type: 'setConcreteWaste' } as const;

export const concreteDefinition: CalculatorDefinition<ConcreteInputs, ConcreteValue, ConcreteError> = {
  model: concreteModel,
  createExample: (unitSystem) => ({ segments: [SEGMENT_PRESETS[unitSystem].slab.example], wastePercent: 0 }),
  buildReport: buildConcreteReport,
  listInputs: ({ segments, wastePercent }, units) => [
    ...segments.map((segment, index) => ({
      label: getSegmentName(segment, index),
      value: describeSegment(segment, units),
    })),
    { label: 'Waste', value: formatPercent(wastePercent) },
  ],
  listDrawings: ({ inputs, value }, units) =>
    inputs.segments.map(
      (segment, index) => () => drawSegment(segment, index, value.segmentVolumesM3[index] ?? NaN, units),
    ),
  findDrawingIndex: findSegmentIndex,
  drawingPageName: 'Segment',
  findGatedAction: ({ segments, wastePercent }) => {
    if (segments.length > 1) return ADD_SEGMENT_ACTION;
    return wastePercent === 0 ? undefined : SET_WASTE_ACTION;
  },
};

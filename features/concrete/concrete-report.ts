import type { Solution } from '@/features/calculator/calculator-definition';
import type { ConcreteInputs, ConcreteValue } from '@/lib/calculators/concrete';
import { concreteModel } from '@/lib/calculators/models/concrete';
import type { Report, ReportRow } from '@/lib/reports/report';
import { formatCount, formatPercent, formatVolume } from '@/lib/units/format-number';
import type { UnitPreferences, UnitSystem } from '@/lib/units/unit-preferences';

import { describeSegment, getSegmentId, getSegmentName } from './segment-text';

type ConcreteSolution = Solution<ConcreteInputs, ConcreteValue>;

const TRUCK_STEPS: Record<UnitSystem, string> = { metric: '0.2 m³', imperial: '1/4 yd³' };

function listVolumeRows({ inputs, value }: ConcreteSolution, units: UnitPreferences): ReportRow[] {
  const format = (volumeM3: number): string => formatVolume(volumeM3, units.unitSystem);
  const segmentRows = inputs.segments.map((segment, index) => ({
    id: getSegmentId(index),
    cells: [getSegmentName(segment, index), format(value.segmentVolumesM3[index] ?? NaN)],
    detail: describeSegment(segment, units),
  }));
  const wasteRow = {
    id: 'wastePercent',
    cells: ['Waste', format(value.totalVolumeM3 - value.netVolumeM3)],
    detail: `${formatPercent(inputs.wastePercent)} of ${format(value.netVolumeM3)}`,
  };
  return [
    ...segmentRows,
    ...(inputs.wastePercent > 0 ? [wasteRow] : []),
    { id: 'total', cells: ['Total', format(value.totalVolumeM3)] },
  ];
}

function listOrderRows({ order }: ConcreteValue, unitSystem: UnitSystem): ReportRow[] {
  const { truckVolumeM3, bags } = order[unitSystem];
  return [
    {
      id: 'truck',
      cells: ['By truck', formatVolume(truckVolumeM3, unitSystem)],
      detail: `Rounded up to the next ${TRUCK_STEPS[unitSystem]}`,
    },
    ...bags.map(({ size, count }) => ({ id: size, cells: [`Or ${size} bags`, `${count}`] })),
  ];
}

export function buildConcreteReport(solution: ConcreteSolution, units: UnitPreferences): Report {
  const { inputs, value } = solution;
  const { unitSystem } = units;
  const { truckVolumeM3, bags } = value.order[unitSystem];
  const waste = inputs.wastePercent > 0 ? `${formatPercent(inputs.wastePercent)} waste` : 'no waste';
  return {
    caption: `${formatCount(inputs.segments.length, 'segment')}, ${waste}`,
    headline: concreteModel.formatSummary(inputs, value, units),
    stats: [
      { label: 'By truck', value: formatVolume(truckVolumeM3, unitSystem) },
      ...bags.slice(-1).map(({ size, count }) => ({ label: 'Or in bags', value: `${count} × ${size}` })),
    ],
    notices: [],
    tables: [
      { id: 'volumes', title: 'Volumes', listRows: () => listVolumeRows(solution, units) },
      {
        id: 'order',
        title: 'Order',
        note: 'Each line alone makes the whole volume. Bag yields vary, so check the bag.',
        listRows: () => listOrderRows(value, unitSystem),
      },
    ],
  };
}

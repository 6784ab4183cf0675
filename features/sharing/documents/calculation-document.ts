import { TOOLS } from '@/constants/tools';
import type { CalculatorDefinition, Solution } from '@/features/calculator/calculator-definition';
import type { LabelledValue, ReportTable } from '@/lib/reports/report';
import {
  createValueTable,
  type DocumentBlock,
  type DocumentSection,
  type SharedDocument,
} from '@/lib/sharing/document';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** The part of a definition that a document needs. */
export type PrintableDefinition<Inputs, Value> = Pick<
  CalculatorDefinition<Inputs, Value>,
  'model' | 'buildReport' | 'listInputs' | 'listDrawings'
>;

function convertTable({ title, note, columns, listRows, listMarks }: ReportTable): DocumentBlock {
  return { type: 'table', title, note, columns, rows: listRows(), hasCheckboxes: listMarks !== undefined };
}

/** Tables and drawings omit the metric suffix, so a document states it once. */
export function createUnitsDetail(units: UnitPreferences): LabelledValue {
  const imperialName = units.isInchesOnly ? 'Inches' : 'Feet and inches';
  return {
    label: 'Units',
    value:
      units.unitSystem === 'metric' ? 'Millimetres' : `${imperialName}, to 1/${units.fractionDenominator}″`,
  };
}

/** The screen's result card, drawings, inputs and tables. */
export function createCalculationSection<Inputs, Value>(
  definition: PrintableDefinition<Inputs, Value>,
  solution: Solution<Inputs, Value>,
  units: UnitPreferences,
): DocumentSection {
  const { caption, headline, stats, notices, tables } = definition.buildReport(solution, units);
  const drawings = definition.listDrawings(solution, units);
  return {
    accent: TOOLS[definition.model.kind].accent,
    blocks: [
      { type: 'summary', caption, headline, stats },
      ...notices.map((notice): DocumentBlock => ({ type: 'notice', ...notice })),
      ...drawings.map((buildDrawing): DocumentBlock => ({ type: 'drawing', buildDrawing })),
      createValueTable('Measurements', definition.listInputs(solution.inputs, units)),
      ...tables.map(convertTable),
    ],
  };
}

export function createCalculationDocument<Inputs, Value>(
  title: string,
  definition: PrintableDefinition<Inputs, Value>,
  solution: Solution<Inputs, Value>,
  units: UnitPreferences,
): SharedDocument {
  return {
    typeName: 'Cut sheet',
    title,
    details: [createUnitsDetail(units)],
    sections: [createCalculationSection(definition, solution, units)],
  };
}

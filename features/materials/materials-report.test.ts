import { readJobMaterials } from '@/lib/materials/material-source';
import { METRIC } from '@/test/calculator-outcome';
import { assignIds, createCalculation } from '@/test/sample-calculations';

import { buildMaterialsReport } from './materials-report';

function listWarnings(row, excludedIds: string[] = []) {
  const { notices } = buildMaterialsReport(readJobMaterials(assignIds(row), excludedIds), METRIC);
  return notices.filter(({ tone }) => tone === 'warning').map(({ message }) => message);
}

describe.each([
  ['rafter', 'Only one pair of rafters is counted for “Saved”'],
  ['deck', 'Rows are counted for “Saved”'],
  ['flooring', 'Rows are counted for “Saved”'],
] as const)('a %s calculation', (kind, expected) => {
  test('has a warning against under-ordering', () => {
    expect(listWarnings(createCalculation(kind, 'Saved'))).toEqual([expect.stringContaining(expected)]);
  });

  test('has no warning once it is excluded', () => {
    expect(listWarnings(createCalculation(kind, 'Saved'), ['Saved'])).toEqual([]);
  });
});

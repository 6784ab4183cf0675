import type { CalculationKind } from '@/lib/calculators/calculator-model';
import SAVED_CALCULATIONS from '@/lib/calculators/fixtures/saved-calculations.json';
import { readJobMaterials } from '@/lib/materials/material-source';
import { renderHtml } from '@/lib/sharing/html/render-html';
import { PAPERS } from '@/lib/sharing/paper';
import { renderText } from '@/lib/sharing/render-text';
import { IMPERIAL, METRIC } from '@/test/calculator-outcome';
import { SAMPLE_CLIENT, SAMPLE_JOB } from '@/test/database/sample-values';
import { assignIds, createCalculation, NEWER_CALCULATION } from '@/test/sample-calculations';

import { createJobDocument } from './job-document';

const SYNC_FIELDS = { id: 'id', updatedAt: '', deletedAt: null };
const JOB = { ...SYNC_FIELDS, ...SAMPLE_JOB, notes: 'Gate code 1234' };
const CLIENT = { ...SYNC_FIELDS, ...SAMPLE_CLIENT, phone: '0491 570 006' };
const DECK = createCalculation('deck', 'Main deck');

function createDocument(calculations, omittedPartIds: string[] = [], units = METRIC) {
  const rows = assignIds(...calculations);
  const contents = { job: JOB, client: CLIENT, rows, materials: readJobMaterials(rows, []) };
  return createJobDocument(contents, omittedPartIds, units);
}

describe.each([METRIC, IMPERIAL])('in $unitSystem', (units) => {
  test.each(Object.keys(SAVED_CALCULATIONS) as CalculationKind[])(
    'a saved %s prints with a drawing',
    (kind) => {
      const document = createDocument([createCalculation(kind, 'Saved')], [], units);

      const html = renderHtml(document, PAPERS[units.unitSystem], { regular: '', semibold: '' });

      expect(html).toContain('role="img"');
      expect(html).not.toMatch(/NaN|undefined|Infinity/);
    },
  );
});

test('a cut sheet’s text has the answer, the inputs and the marks', () => {
  const text = renderText(createDocument([DECK]));

  expect(text).toMatch(/— Main deck —[^]*5\.4 mm[^]*: 1000 mm[^]*Board 11: Mark 914/);
});

describe.each([
  ['client', 'Phone: 0491 570 006'],
  ['notes', 'Gate code 1234'],
  ['materials', 'Decking rows, 86 mm: × 11'],
  ['Main deck', 'Board 11'],
])('the part "%s"', (partId, expected) => {
  test('is included by default', () => {
    expect(renderText(createDocument([DECK]))).toContain(expected);
  });

  test('can be omitted', () => {
    expect(renderText(createDocument([DECK], [partId]))).not.toContain(expected);
  });
});

test.each([
  [NEWER_CALCULATION, '“Entry arch” is left out: it needs a newer version of Storypole.'],
  [createCalculation('deck', 'Old deck', { spanMm: -1 }), '“Old deck” is left out: it couldn’t be read.'],
])('an unreadable calculation is named as left out (%#)', (row, expected) => {
  expect(renderText(createDocument([DECK, row]))).toContain(expected);
});

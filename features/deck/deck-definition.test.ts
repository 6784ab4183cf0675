import * as fc from 'fast-check';

import { assertProperty } from '@/test/calculator-assertions';
import { getOutcome, IMPERIAL, METRIC } from '@/test/calculator-outcome';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { deckDefinition } from './deck-definition';

const DECK = { mode: 'count', spanMm: 1000, boardWidthMm: 86, boardCount: 11, hasEndGaps: false };
/** 25 boards of 5 1/2″ over 12′, at a gap of 0.2708″. */
const IMPERIAL_DECK = deckDefinition.createExample('imperial');

const getDeck = (changes = {}) => getOutcome(deckDefinition, { ...DECK, ...changes });
const listMessages = ({ report }) => report.notices.map(({ message }) => message);

it('reports the gap, the centres and the last mark', () => {
  expect(getDeck().report.stats.map(({ value }) => value)).toEqual(['5.4', '91.4', '914']);
});

it('says how far a spacer of the rounded fraction drifts', () => {
  expect(listMessages(getOutcome(deckDefinition, IMPERIAL_DECK, IMPERIAL))).toEqual([
    'The exact gap is 0.271″. Use the marks: 1/4″ spacers drift 1/2″.',
  ]);
});

it('suggests no spacer when the gap rounds to zero', () => {
  const inputs = { ...IMPERIAL_DECK, spanMm: 142 * 25.4 };
  expect(listMessages(getOutcome(deckDefinition, inputs, { ...IMPERIAL, fractionDenominator: 2 }))).toEqual([
    'The exact gap is 0.188″. Use the marks.',
  ]);
});

it('has no notice when a whole spacer is exact', () => {
  expect(listMessages(getDeck({ spanMm: 996 }))).toEqual([]);
});

it.each([
  [956, /^Tight/],
  [1096, /^Wide/],
])('warns of the gap over a span of %d', (spanMm, pattern) => {
  expect(listMessages(getDeck({ spanMm }))).toEqual([expect.stringMatching(pattern)]);
});

it('names the count to try when the boards do not fit', () => {
  expect(getDeck({ spanMm: 900 })).toMatchObject({ field: 'boardCount', title: 'Boards don’t fit. Try 10.' });
});

it('names the shortest span when no count fits', () => {
  expect(getDeck({ spanMm: 100 }).message).toBe('Use a span of at least two boards, 172 mm.');
});

it('draws with no label fault', () => {
  const decks = fc.record({
    boardCount: fc.oneof(fc.integer({ min: 2, max: 8 }), fc.integer({ min: 2, max: 200 })),
    boardWidthMm: fc.integer({ min: 20, max: 300 }),
    gapMm: fc.integer({ min: 0, max: 100 }),
    hasEndGaps: fc.boolean(),
    units: fc.constantFrom(METRIC, IMPERIAL),
    highlightId: fc.constantFrom(undefined, 'boardCount', 'boardWidthMm', 'targetGapMm', 'mark-1'),
  });
  assertProperty(
    decks,
    ({ gapMm, units, highlightId, ...deck }) => {
      const spanMm = deck.boardCount * (deck.boardWidthMm + gapMm);
      const { drawings } = getOutcome(deckDefinition, { ...deck, mode: 'count', spanMm }, units);
      expect(listDrawingFaults(drawings[0](), highlightId)).toEqual([]);
    },
    100,
  );
});

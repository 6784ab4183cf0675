import { SAMPLE_CALCULATION } from './database/sample-values';

/** A saved calculation that the current app version can read. */
export const SAMPLE_DECK_CALCULATION = {
  ...SAMPLE_CALCULATION,
  kind: 'deck',
  title: 'Main deck',
  inputs: {
    schemaVersion: 1,
    mode: 'count',
    spanMm: 4186,
    boardWidthMm: 86,
    boardCount: 46,
    hasEndGaps: false,
  },
};

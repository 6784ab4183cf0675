import { listSlopeStats, roundReading } from './describe-reading';

function listValues(slopeDegrees, unitSystem) {
  return listSlopeStats(slopeDegrees, unitSystem).map(({ value }) => value);
}

it('gives per cent, millimetres per metre and fall', () => {
  expect(listValues(1.2, 'metric')).toEqual(['2.1%', '21', '1 : 48']);
});

it('gives inches per foot in imperial', () => {
  expect(listValues(1.2, 'imperial')).toEqual(['2.1%', '1/4″', '1 : 48']);
});

it('gives no fall for a level surface', () => {
  expect(listValues(0, 'metric')).toEqual(['0.0%', '0', '–']);
});

it.each([
  [2, 0.1, 'High on the right'],
  [-2, 0, 'High on the left'],
  [0.1, 2, 'High at the top'],
  [-1, -1, 'High at the bottom left'],
])('names the high side of a tilt of %d° right and %d° top', (rightDegrees, topDegrees, expectedText) => {
  const slopeDegrees = Math.hypot(rightDegrees, topDegrees);

  expect(
    roundReading({ pose: 'flat', rightDegrees, topDegrees, slopeDegrees, isLevel: false }).directionText,
  ).toBe(expectedText);
});

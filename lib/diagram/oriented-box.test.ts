import { createBox, doBoxesOverlap } from './oriented-box';

const DIAGONAL = { x: Math.SQRT1_2, y: Math.SQRT1_2 };
const diagonalBox = createBox({ x: 0, y: 0 }, 100, 10, DIAGONAL);

it('finds boxes that cross', () => {
  expect(doBoxesOverlap(diagonalBox, createBox({ x: 0, y: 20 }, 100, 10))).toBe(true);
});

it('separates parallel boxes whose bounds overlap', () => {
  expect(doBoxesOverlap(diagonalBox, createBox({ x: 0, y: 20 }, 100, 10, DIAGONAL))).toBe(false);
});

it('lets boxes touch', () => {
  expect(doBoxesOverlap(createBox({ x: 0, y: 0 }, 10, 10), createBox({ x: 10, y: 0 }, 10, 10))).toBe(false);
});

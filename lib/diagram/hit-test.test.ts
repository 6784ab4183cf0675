import { createStudDrawing } from '@/test/diagram/sample-drawings';

import { getBounds } from './geometry';
import { findTargetId } from './hit-test';
import { layoutDrawing } from './layout-drawing';

const scene = layoutDrawing(createStudDrawing(3), { width: 358, height: 600 });
const stud = getBounds(scene.targets.find(({ id }) => id === 'stud-1')!.points);
const middleY = (stud.minY + stud.maxY) / 2;

it('finds the shape under a point', () => {
  expect(findTargetId(scene, { x: stud.minX + 1, y: middleY })).toBe('stud-1');
});

it('finds a thin shape that a glove misses by 20 pt', () => {
  expect(findTargetId(scene, { x: stud.maxX + 20, y: middleY })).toBe('stud-1');
});

it('finds nothing beyond half a touch target', () => {
  expect(findTargetId(scene, { x: stud.maxX + 30, y: middleY })).toBeUndefined();
});

it('finds the label of a dimension', () => {
  const { center } = scene.texts.find(({ text }) => text === '2400 high')!;
  expect(findTargetId(scene, center)).toBe('heightMm');
});

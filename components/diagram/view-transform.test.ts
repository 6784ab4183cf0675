import { FITTED_VIEW } from '@/lib/diagram/scene';

import { MAX_ZOOM, panView, zoomView } from './view-transform';

const SIZE = { width: 300, height: 200 };
const FOCUS = { x: 100, y: 50 };

it('keeps the point under the fingers in position while zooming', () => {
  const { zoom, x, y } = zoomView(zoomView(FITTED_VIEW, 2, FOCUS, SIZE), 3, FOCUS, SIZE);
  expect({ x: FOCUS.x * zoom + x, y: FOCUS.y * zoom + y }).toEqual(FOCUS);
});

it('stops zooming in at the maximum', () => {
  expect(zoomView(FITTED_VIEW, 1000, FOCUS, SIZE).zoom).toBe(MAX_ZOOM);
});

it('stops zooming out at the fitted view', () => {
  expect(zoomView({ zoom: 2, x: -300, y: -10 }, 0.1, FOCUS, SIZE)).toEqual(FITTED_VIEW);
});

it('stops panning at the edges of the scene', () => {
  expect(panView({ zoom: 2, x: -50, y: -50 }, 999, -999, SIZE)).toEqual({ zoom: 2, x: 0, y: -200 });
});

import type { Drawing, Shape } from '@/lib/diagram/drawing';
import { getPartStyle } from '@/lib/diagram/styles';

export function createDrawing(parts: Partial<Drawing>): Drawing {
  const board: Shape = { kind: 'rectangle', style: 'timber', x: 0, y: 0, width: 2000, height: 1000 };
  return { title: 'Sample', summary: 'A sample drawing.', shapes: [board], ...parts };
}

/** A row of studs at 600 centres, each with an id, a running mark and a callout. */
export function createStudDrawing(studCount: number, heightMm = 2400): Drawing {
  const studs = Array.from({ length: studCount }, (_, index) => ({ id: `stud-${index}`, x: index * 600 }));
  const lengthMm = (studCount - 1) * 600 + 45;
  return createDrawing({
    shapes: studs.map(({ id, x }) => ({
      kind: 'rectangle',
      style: 'timber',
      id,
      x,
      y: 0,
      width: 45,
      height: heightMm,
    })),
    dimensions: [
      {
        id: 'lengthMm',
        from: { x: 0, y: 0 },
        to: { x: lengthMm, y: 0 },
        side: 'below',
        text: `${lengthMm} long`,
      },
      {
        id: 'heightMm',
        from: { x: 0, y: 0 },
        to: { x: 0, y: heightMm },
        side: 'left',
        text: `${heightMm} high`,
      },
    ],
    notes: studs.map(({ id, x }) => ({ id, at: { x, y: 0 }, side: 'below', text: `${x}` })),
    callouts: studs.map(({ id, x }) => ({ id, at: { x: x + 22.5, y: heightMm }, text: `Stud at ${x}` })),
  });
}

/** A sheet divided into a grid of labelled parts, with a strip of waste along the bottom. */
export function createSheetDrawing(columnCount: number, rowCount: number): Drawing {
  const width = 2440 / columnCount;
  const height = 1120 / rowCount;
  const parts = Array.from({ length: columnCount * rowCount }, (_, index): Shape => ({
    kind: 'rectangle',
    style: getPartStyle(index),
    id: `part-${index}`,
    x: (index % columnCount) * width,
    y: 100 + Math.floor(index / columnCount) * height,
    width,
    height,
    labels: [`${index} Side\n${Math.round(width)} × ${Math.round(height)}`, `${index} Side`, `${index}`],
  }));
  return createDrawing({
    caption: 'Sheet 1 of 3 · 2440 × 1220',
    shapes: [{ kind: 'rectangle', style: 'offcut', x: 0, y: 0, width: 2440, height: 100 }, ...parts],
  });
}

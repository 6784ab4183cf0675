import * as fc from 'fast-check';

import { listDrawingFaults, listLabelFaults, VIEW_SIZES } from '@/test/diagram/label-faults';
import { createDrawing, createSheetDrawing, createStudDrawing } from '@/test/diagram/sample-drawings';

import type { Dimension, Drawing } from './drawing';
import { containsBounds, doBoundsOverlap, getBounds } from './geometry';
import { CORNER_BUTTON_AREA, layoutDrawing, type LayoutOptions } from './layout-drawing';
import type { Scene } from './scene';

const CARD = { width: 358, height: 215 };
const PROPERTY_OPTIONS = { seed: 20, numRuns: 60 };

function layoutCard(drawing: Drawing, options?: Partial<LayoutOptions>) {
  return layoutDrawing(drawing, { ...CARD, ...options });
}

function listTexts(scene: Scene) {
  return scene.texts.map(({ text }) => text);
}

function findText(scene: Scene, text: string) {
  return scene.texts.find((candidate) => candidate.text === text)!;
}

function getTargetBounds(scene: Scene, id: string) {
  return getBounds(scene.targets.find((target) => target.id === id)!.points);
}

function createSpan(fromX: number, toX: number, text: string, options?: Partial<Dimension>): Dimension {
  return { from: { x: fromX, y: 0 }, to: { x: toX, y: 0 }, side: 'below', text, ...options };
}

function createPanel(width: number, height: number) {
  return createDrawing({
    shapes: [{ kind: 'rectangle', style: 'timber', id: 'panel', x: 0, y: 0, width, height }],
  });
}

describe('fitting', () => {
  it('uses one scale for both axes', () => {
    const { minX, minY, maxX, maxY } = getTargetBounds(layoutCard(createPanel(3000, 1000)), 'panel');
    expect((maxX - minX) / (maxY - minY)).toBeCloseTo(3);
  });

  it('fills the view when there are no labels', () => {
    const { minX, maxX } = getTargetBounds(layoutCard(createPanel(3000, 100)), 'panel');
    expect(maxX - minX).toBeGreaterThan(CARD.width * 0.93);
  });

  it('keeps shapes in view and clear of the corner button', () => {
    const length = fc.integer({ min: 10, max: 50_000 });
    const property = fc.property(length, length, (width, height) => {
      const bounds = getTargetBounds(layoutCard(createPanel(width, height)), 'panel');
      expect(containsBounds({ minX: 0, minY: 0, maxX: CARD.width, maxY: CARD.height }, bounds)).toBe(true);
      expect(doBoundsOverlap(bounds, CORNER_BUTTON_AREA)).toBe(false);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('uses the corner when there is no button', () => {
    const panel = createPanel(1700, 1000);
    expect(layoutCard(panel, { hasCornerButton: false }).pointsPerMm).toBeGreaterThan(
      layoutCard(panel).pointsPerMm,
    );
  });

  it.each([
    ['no shapes', createDrawing({ shapes: [], groundY: 0 })],
    ['a shape of no height', createPanel(1000, 0)],
    ['a dimension of no length', createDrawing({ dimensions: [createSpan(5, 5, '0', { isAligned: true })] })],
  ])('gives finite coordinates for %s', (_, drawing) => {
    expect(
      layoutCard(drawing)
        .paths.map(({ data }) => data)
        .join(),
    ).not.toMatch(/NaN|Infinity/);
  });
});

describe('dimensions', () => {
  it('stacks lines that would overlap', () => {
    const scene = layoutCard(
      createDrawing({ dimensions: [createSpan(0, 900, 'part'), createSpan(0, 2000, 'all')] }),
    );
    expect(findText(scene, 'all').center.y).toBeGreaterThan(findText(scene, 'part').center.y + 12);
  });

  it('keeps a chain in one row', () => {
    const scene = layoutCard(
      createDrawing({ dimensions: [createSpan(0, 900, 'left'), createSpan(900, 2000, 'right')] }),
    );
    expect(findText(scene, 'right').center.y).toBeCloseTo(findText(scene, 'left').center.y);
  });

  it('moves the label of a short dimension off its line', () => {
    const scene = layoutCard(
      createDrawing({ dimensions: [createSpan(0, 20, '20'), createSpan(1000, 2000, '1000')] }),
    );
    expect(findText(scene, '20').center.y).toBeGreaterThan(findText(scene, '1000').center.y + 6);
  });

  it('takes the short text when the full text does not fit', () => {
    const dimensions = [createSpan(0, 400, 'Centre to centre 400', { shortText: '400' })];
    expect(listTexts(layoutCard(createDrawing({ dimensions })))).toEqual(['400']);
  });

  it('shows an optional dimension only once zooming makes space for it', () => {
    const drawing = createDrawing({ dimensions: [createSpan(950, 1050, '100', { isOptional: true })] });
    const view = { zoom: 4, x: -1.5 * CARD.width, y: -3 * CARD.height };
    expect(listTexts(layoutCard(drawing))).toEqual([]);
    expect(listTexts(layoutCard(drawing, { view }))).toEqual(['100']);
  });

  it('keeps the label on the visible part of a zoomed line', () => {
    const drawing = createDrawing({ dimensions: [createSpan(0, 2000, '2000')] });
    const scene = layoutCard(drawing, { view: { zoom: 4, x: -3 * CARD.width, y: -3 * CARD.height } });
    expect(listTexts(scene)).toEqual(['2000']);
  });
});

describe('highlighting', () => {
  const wall = createStudDrawing(7);

  it('turns the label of a dimension into a pill without moving it', () => {
    const plain = findText(layoutCard(wall), '2400 high');
    const highlighted = findText(layoutCard(wall, { highlightId: 'heightMm' }), '2400 high');
    expect(highlighted).toEqual({ ...plain, style: 'onAccent' });
  });

  it('fills the shape with the accent', () => {
    const styles = layoutCard(wall, { highlightId: 'stud-2' }).paths.map(({ style }) => style);
    expect(styles).toContain('highlightShape');
  });

  it('shows only the callout of the highlighted id', () => {
    const texts = listTexts(layoutCard(wall, { highlightId: 'stud-2' }));
    expect(texts.filter((text) => text.startsWith('Stud'))).toEqual(['Stud at 1200']);
  });

  it('shows a dimension that had no space as a callout', () => {
    const drawing = createDrawing({ dimensions: [createSpan(0, 5, '5', { id: 'gapMm', isOptional: true })] });
    expect(listTexts(layoutCard(drawing, { highlightId: 'gapMm' }))).toEqual(['5']);
  });
});

describe('shapes', () => {
  it('merges 2,000 shapes of one style into one path', () => {
    expect(layoutCard(createStudDrawing(2000)).paths.filter(({ style }) => style === 'timber')).toHaveLength(
      1,
    );
  });

  it('paints a higher layer later', () => {
    const square = { kind: 'rectangle', x: 0, y: 0, width: 10, height: 10 } as const;
    const scene = layoutCard(
      createDrawing({
        shapes: [
          { ...square, style: 'timber', layer: 1 },
          { ...square, style: 'masonry' },
        ],
      }),
    );
    expect(scene.paths.map(({ style }) => style)).toEqual(['masonry', 'timber']);
  });

  it.each([
    [3, 2, ['0 Side', '813 × 560']],
    [4, 8, ['0 Side']],
    [12, 6, ['0']],
    [40, 20, []],
  ])('takes the longest label that fits in a grid of %i by %i', (columnCount, rowCount, expected) => {
    const sheet = createSheetDrawing(columnCount, rowCount);
    const shapes = sheet.shapes.map((shape) =>
      shape.id === 'part-0' ? shape : { ...shape, labels: undefined },
    );
    expect(listTexts(layoutCard({ ...sheet, shapes, caption: undefined }))).toEqual(expected);
  });
});

describe('labels', () => {
  const wallArbitrary = fc
    .tuple(fc.integer({ min: 2, max: 200 }), fc.integer({ min: 100, max: 20_000 }))
    .map(([studCount, heightMm]) => createStudDrawing(studCount, heightMm));

  it('are all present, and never overlap or clip, in a fitted view', () => {
    const property = fc.property(wallArbitrary, (wall) => {
      expect(listDrawingFaults(wall)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never overlap or clip in a zoomed view with a highlight', () => {
    const count = fc.integer({ min: 1, max: 14 });
    const sheetArbitrary = fc.tuple(count, count).map(([columns, rows]) => createSheetDrawing(columns, rows));
    const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
    const property = fc.property(
      fc.oneof(wallArbitrary, sheetArbitrary),
      fc.constantFrom(...VIEW_SIZES),
      fc.tuple(fc.integer({ min: 1, max: 8 }), fraction, fraction),
      (drawing, size, [zoom, panX, panY]) => {
        const view = { zoom, x: size.width * (1 - zoom) * panX, y: size.height * (1 - zoom) * panY };
        expect(listLabelFaults(layoutDrawing(drawing, { ...size, view, highlightId: 'stud-1' }))).toEqual([]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('shortens a caption that is wider than the view', () => {
    const scene = layoutCard(createDrawing({ caption: 'Kitchen carcasses '.repeat(8) }));
    expect(listTexts(scene)).toEqual([expect.stringMatching(/^Kitchen.*…$/)]);
    expect(listLabelFaults(scene)).toEqual([]);
  });
});

import type { Point } from './drawing';
import { type Bounds, getBounds } from './geometry';
import { getBoxCorners, type OrientedBox } from './oriented-box';
import { listEdges } from './polygon';
import type { ScenePath } from './scene';
import { GRID_SPACING } from './styles';

const HATCH_SPACING = 7;

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function formatPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatPolygon(points: Point[]): string {
  return `${formatPolyline(points)}Z`;
}

/** `box` with semicircular ends. */
export function formatPill(box: OrientedBox): string {
  const straightPart = { ...box, width: Math.max(0, box.width - box.height) };
  const [first, second, third, fourth] = getBoxCorners(straightPart).map(formatPoint);
  const arc = `A${box.height / 2} ${box.height / 2} 0 0 1 `;
  return `M${first}L${second}${arc}${third}L${fourth}${arc}${first}Z`;
}

/** Diagonal lines `x + y = constant` across the part of `polygon` that is near `viewport`. */
export function formatHatch(polygon: Point[], viewport: Bounds): string {
  const { minX, minY, maxX, maxY } = getBounds(polygon);
  const firstSum = Math.max(minX + minY, viewport.minX + viewport.minY);
  const lastSum = Math.min(maxX + maxY, viewport.maxX + viewport.maxY);
  const edges = listEdges(polygon, true);
  let data = '';
  for (let sum = Math.ceil(firstSum / HATCH_SPACING) * HATCH_SPACING; sum < lastSum; sum += HATCH_SPACING) {
    const crossings: number[] = [];
    for (const [from, to] of edges) {
      const fromExcess = from.x + from.y - sum;
      const toExcess = to.x + to.y - sum;
      if (fromExcess > 0 !== toExcess > 0) {
        crossings.push(from.x + ((to.x - from.x) * fromExcess) / (fromExcess - toExcess));
      }
    }
    crossings.sort((first, second) => first - second);
    data += crossings
      .map((x, index) => (index % 2 === 0 ? 'M' : 'L') + formatPoint({ x, y: sum - x }))
      .join('');
  }
  return data;
}

/** The dotted background of a card. */
export function createGridPath(width: number, height: number): ScenePath {
  let data = '';
  for (let y = GRID_SPACING / 2; y < height; y += GRID_SPACING) data += `M${GRID_SPACING / 2} ${y}H${width}`;
  return { style: 'grid', data };
}

import { type Axis, type CutNode, getCrossAxis, joinNodes, replaceChild } from './cut-tree';
import type { Problem } from './problem';

/** A node, and the way back from it to the root. */
interface NodePath {
  node: CutNode;
  parent: NodePath | null;
  indexInParent: number;
}

/** A free rectangle of a sheet, at the largest size that moving the cuts around it allows. */
export interface Slot {
  width: number;
  height: number;
  area: number;
  /** The stages on the branch of the tree that a piece in this slot creates. */
  stageCount: number;
  /** Null on an empty sheet. */
  path: NodePath | null;
  /** The direction in which the new piece adjoins its neighbour. */
  axis: Axis;
  /** The neighbour is `path.node` when this is 0, and otherwise its children from this index onward. */
  firstChildIndex: number;
}

interface SlotQuery {
  minSide: number;
  minArea: number;
  slots: Slot[];
}

/** Lists the slots of the sheet laid out as `root` that have at least `minSide` and `minArea`. */
export function findSlots(problem: Problem, root: CutNode | null, minSide: number, minArea: number): Slot[] {
  const { sheetWidth, sheetHeight } = problem;
  const query: SlotQuery = { minSide, minArea, slots: [] };
  if (root === null) {
    addSlot(query, null, 'x', sheetWidth, sheetHeight, 0, 0);
    return query.slots;
  }
  const path = { node: root, parent: null, indexInParent: 0 };
  const spareWidth = sheetWidth - root.width;
  const spareHeight = sheetHeight - root.height;
  if (root.axis === 'x') visitGroup(query, path, spareWidth, sheetHeight, 1);
  else if (spareWidth >= minSide) addSlot(query, path, 'x', spareWidth, sheetHeight, root.stageCount + 1, 0);
  if (root.axis === 'y') visitGroup(query, path, spareHeight, sheetWidth, 1);
  else if (spareHeight >= minSide) addSlot(query, path, 'y', spareHeight, sheetWidth, root.stageCount + 1, 0);
  return query.slots;
}

/** Visits a group that is cut at `stage` and may grow by `spareLength`, and up to `breadth` across. */
function visitGroup(
  query: SlotQuery,
  path: NodePath,
  spareLength: number,
  breadth: number,
  stage: number,
): void {
  const { minSide, minArea } = query;
  const { children, axis } = path.node;
  const isRow = axis === 'x';
  const crossAxis = isRow ? 'y' : 'x';
  const lastIndex = children.length - 1;
  let tailLength = spareLength;
  let tailStageCount = 0;
  for (let index = lastIndex; index >= 0; index--) {
    const child = children[index]!;
    const childLength = isRow ? child.width : child.height;
    const gap = breadth - (isRow ? child.height : child.width);
    const maxChildLength = childLength + spareLength;
    tailLength += childLength;
    if (child.piece === null) {
      if (child.stageCount > tailStageCount) tailStageCount = child.stageCount;
      if (maxChildLength >= minSide && maxChildLength * breadth - child.usedArea >= minArea) {
        visitGroup(
          query,
          { node: child, parent: path, indexInParent: index },
          gap,
          maxChildLength,
          stage + 1,
        );
      }
    } else if (gap >= minSide && maxChildLength >= minSide) {
      addSlot(
        query,
        { node: child, parent: path, indexInParent: index },
        crossAxis,
        gap,
        maxChildLength,
        stage + 1,
        0,
      );
    }
    // Children are sorted, so the gap beside this one continues beside all that follow it.
    if (gap >= minSide && index > 0 && index < lastIndex) {
      addSlot(query, path, crossAxis, gap, tailLength, stage + 2 + tailStageCount, index);
    }
  }
  if (spareLength >= minSide) addSlot(query, path, axis!, spareLength, breadth, stage, 0);
}

/** `length` is measured along `axis`, and `breadth` across it. */
function addSlot(
  query: SlotQuery,
  path: NodePath | null,
  axis: Axis,
  length: number,
  breadth: number,
  stageCount: number,
  firstChildIndex: number,
): void {
  const area = length * breadth;
  if (area < query.minArea) return;
  const width = axis === 'x' ? length : breadth;
  const height = axis === 'x' ? breadth : length;
  query.slots.push({ width, height, area, stageCount, path, axis, firstChildIndex });
}

/** Returns the root of the sheet with `leaf` in `slot`. */
export function fillSlot({ path, axis, firstChildIndex }: Slot, leaf: CutNode): CutNode {
  if (path === null) return leaf;
  let node = path.node;
  if (firstChildIndex === 0) {
    node = joinNodes(axis, [node, leaf]);
  } else {
    const groupAxis = getCrossAxis(axis);
    const tail = joinNodes(groupAxis, node.children.slice(firstChildIndex));
    node = joinNodes(groupAxis, [...node.children.slice(0, firstChildIndex), joinNodes(axis, [tail, leaf])]);
  }
  for (let current = path; current.parent !== null; current = current.parent) {
    node = replaceChild(current.parent.node, current.indexInParent, node);
  }
  return node;
}

import type { Piece } from './problem';

export type Axis = 'x' | 'y';

/**
 * An immutable guillotine layout: one piece, or a group of nodes side by side along `axis`.
 *
 * A node stores only its bounding box. Cut positions are not fixed, so all the spare length of a group
 * is available to whichever child needs it. Children are sorted by descending size across `axis`, and
 * a child group always has the other axis.
 */
export interface CutNode {
  width: number;
  height: number;
  /** The sum of the pieces' areas. */
  usedArea: number;
  pieceCount: number;
  /** The depth of the tree: cutting stages that separate its pieces. 0 for a leaf. */
  stageCount: number;
  /** Null for a leaf. */
  axis: Axis | null;
  children: readonly CutNode[];
  /** Null for a group. */
  piece: Piece | null;
}

/** Rip, crosscut and rip again is ordinary saw work; each further stage turns small pieces once more. */
export const PREFERRED_MAX_STAGE_COUNT = 3;

const NO_CHILDREN: readonly CutNode[] = [];

export function getCrossAxis(axis: Axis): Axis {
  return axis === 'x' ? 'y' : 'x';
}

export function createLeaf(piece: Piece, isRotated: boolean): CutNode {
  return {
    width: isRotated ? piece.height : piece.width,
    height: isRotated ? piece.width : piece.height,
    usedArea: piece.area,
    pieceCount: 1,
    stageCount: 0,
    axis: null,
    children: NO_CHILDREN,
    piece,
  };
}

/** Puts one or more nodes side by side along `axis`. Groups with the same axis are flattened. */
export function joinNodes(axis: Axis, nodes: readonly CutNode[]): CutNode {
  if (nodes.length === 1) return nodes[0]!;
  const children: CutNode[] = [];
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    if (node.axis === axis) children.push(...node.children);
    else children.push(node);
  }
  return createGroup(axis, children);
}

/** Sorts `children` in place, by insertion because they are nearly sorted already. */
function createGroup(axis: Axis, children: CutNode[]): CutNode {
  const isRow = axis === 'x';
  let length = 0;
  let usedArea = 0;
  let pieceCount = 0;
  let childStageCount = 0;
  for (let index = 0; index < children.length; index++) {
    const child = children[index]!;
    length += isRow ? child.width : child.height;
    usedArea += child.usedArea;
    pieceCount += child.pieceCount;
    if (child.stageCount > childStageCount) childStageCount = child.stageCount;
    for (let sortedIndex = index; sortedIndex > 0; sortedIndex--) {
      const previous = children[sortedIndex - 1]!;
      if (isRow ? previous.height >= child.height : previous.width >= child.width) break;
      children[sortedIndex] = previous;
      children[sortedIndex - 1] = child;
    }
  }
  const width = isRow ? length : children[0]!.width;
  const height = isRow ? children[0]!.height : length;
  return {
    width,
    height,
    usedArea,
    pieceCount,
    stageCount: childStageCount + 1,
    axis,
    children,
    piece: null,
  };
}

/** Returns `group` with `children[index]` replaced, or removed when `replacement` is null. */
export function replaceChild(group: CutNode, index: number, replacement: CutNode | null): CutNode {
  const axis = group.axis!;
  const children = group.children.slice();
  if (replacement === null) children.splice(index, 1);
  else if (replacement.axis === axis) children.splice(index, 1, ...replacement.children);
  else children[index] = replacement;
  return children.length === 1 ? children[0]! : createGroup(axis, children);
}

export function collectPieces(node: CutNode, output: Piece[]): void {
  if (node.piece !== null) output.push(node.piece);
  else for (const child of node.children) collectPieces(child, output);
}

import type { Note, Side } from '../drawing';
import { addScaled, getDotProduct } from '../geometry';
import { createBox } from '../oriented-box';
import { projectPoint, SIDE_NORMALS } from '../projection';
import { type Annotation, getLabelHeight, getLabelWidth, type Label, type LayoutContext } from './annotation';

const LEADER_LENGTH = 7;

export function createNoteLabel({ at, side, text }: Note, { projection, fontSize }: LayoutContext): Label {
  const width = getLabelWidth(text, fontSize);
  const height = getLabelHeight(fontSize);
  const normal = SIDE_NORMALS[side];
  const distance = LEADER_LENGTH + (normal.x === 0 ? height : width) / 2;
  return { text, box: createBox(addScaled(projectPoint(at, projection), normal, distance), width, height) };
}

export function placeNote(note: Note, context: LayoutContext): Annotation | undefined {
  const label = createNoteLabel(note, context);
  if (!context.space.isFreeForLabel(label.box)) return undefined;
  const anchor = projectPoint(note.at, context.projection);
  return {
    id: note.id,
    label,
    strokes: [[anchor, addScaled(anchor, SIDE_NORMALS[note.side], LEADER_LENGTH)]],
  };
}

/**
 * The few notes that bound all the others: on each side, the outermost in every direction and the
 * longest. Fitting measures only these, however many notes there are.
 */
export function selectBoundingNotes(notes: Note[]): Note[] {
  const scorers = [
    (note: Note) => note.at.x,
    (note: Note) => -note.at.x,
    (note: Note) => note.at.y,
    (note: Note) => -note.at.y,
    (note: Note) => getLabelWidth(note.text, 1000),
  ];
  const selected = new Set<Note>();
  for (const side of new Set(notes.map((note) => note.side))) {
    const sideNotes = notes.filter((note) => note.side === side);
    for (const getScore of scorers) {
      const scores = sideNotes.map(getScore);
      const best = sideNotes[scores.indexOf(Math.max(...scores))];
      if (best) selected.add(best);
    }
  }
  return [...selected];
}

/** How far the notes on each side reach along that side's normal. */
export function measureNoteExtents(notes: Note[], context: LayoutContext): Record<Side, number> {
  const extents = { above: -Infinity, below: -Infinity, left: -Infinity, right: -Infinity };
  for (const note of notes) {
    const { center, width, height } = createNoteLabel(note, context).box;
    const normal = SIDE_NORMALS[note.side];
    const extent = getDotProduct(center, normal) + (normal.x === 0 ? height : width) / 2;
    extents[note.side] = Math.max(extents[note.side], extent);
  }
  return extents;
}

import type { Drawing } from './drawing';

/** Removes the annotations that take space from the shapes, except those of `highlightId`. */
export function simplifyDrawing(drawing: Drawing, highlightId: string | undefined): Drawing {
  const isHighlighted = ({ id }: { id?: string }): boolean => id !== undefined && id === highlightId;
  return {
    ...drawing,
    dimensions: drawing.dimensions?.filter(isHighlighted).map((dimension) => ({ ...dimension, row: 0 })),
    angles: drawing.angles?.filter((angle) => angle.text === undefined || isHighlighted(angle)),
    notes: drawing.notes?.filter(isHighlighted),
  };
}

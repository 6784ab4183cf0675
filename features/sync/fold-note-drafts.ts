import type { Conflict } from '@/lib/database/rows';
import { groupBy } from '@/lib/group-by';

export interface WithDraftIds {
  /** The conflicts that hold an earlier autosave of the same notes. They are resolved with this one. */
  draftIds: string[];
}

/** The replaced notes, or undefined for a conflict that holds anything else. */
function getNotes({ reason, losingValues: { notes, ...otherValues } }: Conflict): string | undefined {
  const hasOnlyNotes = reason === 'overwritten' && Object.keys(otherValues).length === 0;
  return hasOnlyNotes && typeof notes === 'string' && notes !== '' ? notes : undefined;
}

/** Whether typing at one position of `draft` gives `text`. */
function isDraftOf(draft: string, text: string): boolean {
  let index = 0;
  while (index < draft.length && draft[index] === text[index]) index++;
  return text.slice(index).endsWith(draft.slice(index));
}

/**
 * Each offline autosave that loses a merge is a conflict of its own. This leaves out those whose text
 * is wholly in another, and keeps the order of the rest.
 */
export function foldNoteDrafts<Item extends Conflict>(conflicts: readonly Item[]): (Item & WithDraftIds)[] {
  const versions = conflicts.flatMap((conflict) => {
    const notes = getNotes(conflict);
    return notes === undefined ? [] : [{ id: conflict.id, rowId: conflict.rowId, notes }];
  });
  const draftIdsById = new Map(conflicts.map(({ id }): [string, string[]] => [id, []]));
  for (const rowVersions of groupBy(versions, ({ rowId }) => rowId)) {
    rowVersions.sort((first, second) => first.notes.length - second.notes.length);
    for (const [index, { id, notes }] of rowVersions.entries()) {
      const next = rowVersions[index + 1];
      if (!next || !isDraftOf(notes, next.notes)) continue;
      draftIdsById.set(next.id, [id, ...(draftIdsById.get(id) ?? [])]);
      draftIdsById.delete(id);
    }
  }
  return conflicts.flatMap((conflict) => {
    const draftIds = draftIdsById.get(conflict.id);
    return draftIds ? [{ ...conflict, draftIds }] : [];
  });
}

import { useMemo, type SetStateAction } from 'react';

import { showUndo } from '@/components/flash';

export interface ListEditor<Item> {
  append: (item: Item) => void;
  /** An `index` one past the last item appends. */
  replace: (index: number, item: Item) => void;
  /** Offers an undo, with `itemName` in its message. */
  remove: (index: number, itemName: string) => void;
  /** Offers an undo with `message`. The undo keeps any item that was appended since. */
  replaceAll: (items: readonly Item[], message: string) => void;
}

/** Edits the list at `inputs[key]`. The functions are stable, so a memoized row renders only when edited. */
export function useListEditor<Key extends string, Inputs extends Record<Key, unknown[]>>(
  setInputs: (update: SetStateAction<Inputs>) => void,
  key: Key,
): ListEditor<Inputs[Key][number]> {
  return useMemo(() => {
    /** Applies `Array.splice` to the list as it is at that moment. Returns the function that reverts it. */
    function spliceItems(index: number, deleteCount: number, addedItems: readonly unknown[]): () => void {
      let deletedItems: unknown[] = [];
      setInputs((inputs) => {
        const items = [...inputs[key]];
        deletedItems = items.splice(index, deleteCount, ...addedItems);
        return { ...inputs, [key]: items };
      });
      return () => spliceItems(index, addedItems.length, deletedItems);
    }

    return {
      append: (item) => setInputs((inputs) => ({ ...inputs, [key]: [...inputs[key], item] })),
      replace: (index, item) => void spliceItems(index, 1, [item]),
      remove: (index, itemName) => showUndo(`${itemName} removed`, spliceItems(index, 1, [])),
      replaceAll: (items, message) => showUndo(message, spliceItems(0, Infinity, items)),
    };
  }, [setInputs, key]);
}

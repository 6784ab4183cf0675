import { showUndo } from '@/components/flash';

export interface ListEditor<Item> {
  append(item: Item): void;
  replace(index: number, item: Item): void;
  /** Offers an undo, with `itemName` in its message. */
  remove(index: number, itemName: string): void;
}

/** Edits a list of inputs. `updateItems` applies a change to the list as it is at that moment. */
export function createListEditor<Item>(
  items: readonly Item[],
  updateItems: (update: (items: readonly Item[]) => Item[]) => void,
): ListEditor<Item> {
  return {
    append: (item) => updateItems((current) => [...current, item]),
    replace: (index, item) =>
      updateItems((current) => current.map((other, otherIndex) => (otherIndex === index ? item : other))),
    remove: (index, itemName) => {
      const removedItems = items.slice(index, index + 1);
      updateItems((current) => current.filter((_item, otherIndex) => otherIndex !== index));
      showUndo(`${itemName} removed`, () =>
        updateItems((current) => [...current.slice(0, index), ...removedItems, ...current.slice(index)]),
      );
    },
  };
}

import { use, useCallback, useState } from 'react';

import { FormContext } from './form-context';
import { LIST_PAGE_SIZE } from './ShowMoreButton';

interface ListPaging {
  /** The items before this index are all listed. */
  listedCount: number;
  setListedCount: (listedCount: number) => void;
  /** Also true for the item with an error, and for the last one given to `keepListed`. */
  isListed: (index: number) => boolean;
  /** Call it when an item is added or edited, so that it does not vanish past the page. It is stable. */
  keepListed: (index: number) => void;
}

/** Limits how much of the list at `inputs[key]` a form renders. */
export function useListPaging(key: string): ListPaging {
  const [listedCount, setListedCount] = useState(LIST_PAGE_SIZE);
  const [keptIndex, setKeptIndex] = useState<number>();
  const invalidField = use(FormContext).error?.field;
  const keepListed = useCallback((index: number) => {
    setListedCount((count) => (index === count ? count + 1 : count));
    setKeptIndex(index);
  }, []);
  const isListed = (index: number): boolean =>
    index < listedCount || index === keptIndex || Boolean(invalidField?.startsWith(`${key}.${index}.`));
  return { listedCount, setListedCount, isListed, keepListed };
}

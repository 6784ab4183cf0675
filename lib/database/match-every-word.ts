import { and, sql, type SQL } from 'drizzle-orm';

import { foldSearchText } from './search-text';

/** Further words only slow the query, and SQLite limits the depth of an expression. */
const MAX_SEARCH_WORD_COUNT = 12;

/** A condition that holds if `matchWord` holds for every word of `searchText`; undefined if it has none. */
export function matchEveryWord(searchText: string, matchWord: (word: string) => SQL): SQL | undefined {
  const words = foldSearchText(searchText)
    .split(/[\s,]+/)
    .filter(Boolean);
  return and(...words.slice(0, MAX_SEARCH_WORD_COUNT).map((word) => sql`(${matchWord(word)})`));
}

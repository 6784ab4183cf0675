/** The number of rows in one page of a list query. */
export const PAGE_SIZE = 40;

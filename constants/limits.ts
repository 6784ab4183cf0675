/** Lengths are below this. */
export const MAX_LENGTH_MM = 100_000;
/** The most studs, boards, rows or pieces in one calculation. */
export const MAX_ITEM_COUNT = 2_000;

/** Text limits count code points, as the server does. */
export const MAX_NAME_LENGTH = 80;
export const MAX_TASK_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;

export const MIN_SIDE_CM = 10;
export const MAX_SIDE_CM = 2000;
export const MAX_CORNERS = 64;
/** Counts the plantings that hold ground in one bed at one time. */
export const MAX_PLANTINGS = 3000;
export const MAX_COPIES = 500;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MIN_WEEK = -52;
export const MAX_WEEK = 104;

/** Controls sit closer on the map than on a page, to leave more of it in view. */
export const MAP_GAP = 8;
export const MAP_MARGIN = 10;

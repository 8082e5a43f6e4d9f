/** From the middle of a map to its edge. */
export const WIDEST_MAP_METRES = 250_000;

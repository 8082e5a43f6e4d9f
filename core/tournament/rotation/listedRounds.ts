/**
 * Every round for 6 and for 7 players on one court, whom a circle mixes badly: each four are a match.
 * Found by search so that each partners every other twice in all, nobody sits out twice in a row,
 * and partners stay as even as they can be wherever play stops.
 */
export const LISTED_ROUNDS: Partial<Record<number, number[]>> = {
  6: [
    0, 1, 2, 3, 2, 5, 3, 4, 0, 4, 1, 5, 1, 2, 3, 5, 0, 2, 1, 4, 0, 3, 4, 5, 1, 3, 2, 4, 0, 5, 2, 4,
    0, 5, 1, 3, 0, 4, 2, 3, 0, 1, 2, 5, 1, 5, 3, 4, 0, 2, 3, 5, 0, 3, 1, 4, 1, 2, 4, 5,
  ],
  7: [
    0, 1, 2, 3, 1, 6, 4, 5, 0, 3, 2, 5, 1, 4, 3, 6, 0, 2, 5, 6, 1, 3, 2, 4, 0, 5, 4, 6, 1, 2, 3, 5,
    0, 6, 3, 4, 1, 5, 2, 6, 0, 4, 3, 5, 0, 6, 1, 2, 3, 4, 5, 6, 0, 2, 1, 4, 2, 5, 3, 6, 0, 1, 4, 5,
    2, 3, 4, 6, 0, 5, 1, 3, 0, 4, 2, 6, 0, 3, 1, 5, 1, 6, 2, 4,
  ],
};

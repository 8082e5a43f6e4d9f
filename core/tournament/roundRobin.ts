import { range } from 'es-toolkit/math';

export type Pairing = [string, string];

/** Rounds in which everyone meets once, by the circle method. In an odd group each rests once. */
export function roundRobin(ids: string[]): Pairing[][] {
  const [pivot, ...circle] = ids.length % 2 === 0 ? ids : [...ids, null];
  return range(circle.length).map((round) => {
    // Turning this way keeps the two best seeds apart until the last round.
    const cut = circle.length - round;
    const seats = [pivot, ...circle.slice(cut), ...circle.slice(0, cut)];
    return range(seats.length / 2).flatMap((seat): Pairing[] => {
      const [a, b] = [seats[seat], seats[seats.length - 1 - seat]];
      return a === null || b === null ? [] : [[a, b]];
    });
  });
}

export type Pairing = [string, string];

/** Rounds in which everyone meets once, by the circle method. In an odd group each rests once. */
export function roundRobin(ids: string[]): Pairing[][] {
  const seats: (string | null)[] = ids.length % 2 === 0 ? [...ids] : [...ids, null];
  const last = seats.length - 1;
  const rounds: Pairing[][] = [];
  while (rounds.length < last) {
    const pairings: Pairing[] = [];
    for (let seat = 0; seat < seats.length / 2; seat++) {
      const [a, b] = [seats[seat], seats[last - seat]];
      if (a !== null && b !== null) pairings.push([a, b]);
    }
    rounds.push(pairings);
    // Turning this way keeps the two best seeds apart until the last round.
    seats.splice(1, 0, ...seats.splice(last));
  }
  return rounds;
}

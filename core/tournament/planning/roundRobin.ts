export type Pairing = [string, string];

/** Rounds in which everyone meets once, by the circle method. In an odd group each rests once. */
export function roundRobin(ids: string[]): Pairing[][] {
  const circle: (string | null)[] = ids.length % 2 === 0 ? [...ids] : [...ids, null];
  const last = circle.length - 1;
  const rounds: Pairing[][] = [];
  while (rounds.length < last) {
    const pairings: Pairing[] = [];
    for (let position = 0; position < circle.length / 2; position++) {
      const [a, b] = [circle[position], circle[last - position]];
      if (a !== null && b !== null) pairings.push([a, b]);
    }
    rounds.push(pairings);
    // Turning this way keeps the two best seeds apart until the last round.
    circle.splice(1, 0, ...circle.splice(last));
  }
  return rounds;
}

/** The seed, from 0, on each first-round line of the smallest bracket that holds this many. */
export function seedsByLine(count: number): number[] {
  let seeds = [0, 1];
  while (seeds.length < count) {
    const last = seeds.length * 2 - 1;
    seeds = seeds.flatMap((seed, line) =>
      line % 2 === 0 ? [seed, last - seed] : [last - seed, seed],
    );
  }
  return seeds;
}

/** First-round lines from the top, for entrants in seed order. Null is a bye. */
export function placeInBracket<Entrant = string>(ids: Entrant[]): (Entrant | null)[] {
  return seedsByLine(ids.length).map((seed) => ids[seed] ?? null);
}

import type { FixtureToPlace } from './types';

/** How a fixture bears on others, each named by its index. */
export interface Links {
  feeders: number[];
  followers: number[];
  /** Those that one of its players may also play. */
  clashes: number[];
}

/** Two semi-finals may name the same people, but the draw sends each of them to only one. */
function areKeptApart(one: FixtureToPlace, other: FixtureToPlace): boolean {
  return one.category === other.category && one.after.length > 0 && other.after.length > 0;
}

export function linkFixtures(fixtures: FixtureToPlace[]): Links[] {
  const indexes = new Map(fixtures.map(({ id }, at) => [id, at]));
  const links = fixtures.map((): Links => ({ feeders: [], followers: [], clashes: [] }));
  const byPlayer = new Map<string, number[]>();
  const lastComparedWith = new Int32Array(fixtures.length).fill(-1);

  fixtures.forEach((fixture, at) => {
    for (const id of new Set(fixture.after)) {
      const feeder = indexes.get(id);
      if (feeder === undefined) continue;
      links[at].feeders.push(feeder);
      links[feeder].followers.push(at);
    }
    lastComparedWith[at] = at;
    for (const player of fixture.players) {
      const others = byPlayer.get(player) ?? [];
      for (const other of others) {
        if (lastComparedWith[other] === at) continue;
        lastComparedWith[other] = at;
        if (areKeptApart(fixture, fixtures[other])) continue;
        links[at].clashes.push(other);
        links[other].clashes.push(at);
      }
      if (others.push(at) === 1) byPlayer.set(player, others);
    }
  });
  return links;
}

/** Indexes in the order given, except that each comes after all that feed it. */
export function feedersFirst(links: Links[]): number[] {
  const order = new Set<number>();
  const visited = new Set<number>();
  function visit(at: number): void {
    if (order.has(at)) return;
    if (visited.has(at)) throw new RangeError('A fixture feeds itself.');
    visited.add(at);
    links[at].feeders.forEach(visit);
    order.add(at);
  }
  links.forEach((_, at) => visit(at));
  return [...order];
}

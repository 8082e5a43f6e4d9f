/** Made-up club weekends, and a check of an order of play that shares no code with the planner. */
import { makeDraw, USUAL_RULES } from '@core/tournament';
import {
  fixturesToPlace,
  type FixtureToPlace,
  type PlacedFixture,
  type Venue,
} from '@core/tournament/order';
import { chunk, range } from 'es-toolkit';
import { Random } from 'random';

/**
 * 24 to 64 people in 2 to 4 categories of singles or doubles, on 3 to 8 courts.
 * The first two categories are the men's and the women's, unless all are open to everyone.
 */
export function madeUpWeekend(seed: number, areAllOpen = false) {
  const chance = new Random(seed);
  const people = range(chance.int(24, 64)).map((person) => `p${person}`);
  const draws = range(chance.int(2, 4)).map((category) => {
    const pool = people.filter((_, at) => areAllOpen || category > 1 || at % 2 === category);
    const size = chance.int(1, 2);
    const count = Math.min(chance.int(6, 24), Math.floor(pool.length / size));
    const entrants = chunk(chance.shuffle(pool), size).slice(0, count);
    return makeDraw(
      entrants.map((entrant) => entrant.join('+')),
      {
        ...USUAL_RULES,
        format: chance.bool() ? 'groups' : 'knockout',
        hasThirdPlace: chance.bool(),
      },
    );
  });
  const fixtures: FixtureToPlace[] = draws.flatMap((draw, category) =>
    fixturesToPlace(draw, String(category), (entrant) => entrant.split('+')),
  );
  const venue: Venue = {
    courts: chance.int(3, 8),
    matchMinutes: chance.choice([40, 45, 60, 75, 90])!,
    restMinutes: chance.choice([0, 15, 20, 30, 45, 60])!,
  };
  return { chance, draws, fixtures, venue };
}

export const mayClash = (one: FixtureToPlace, other: FixtureToPlace) =>
  (one.category !== other.category || one.after.length === 0 || other.after.length === 0) &&
  one.players.some((player) => other.players.includes(player));

export function brokenRules(fixtures: FixtureToPlace[], venue: Venue, plan: PlacedFixture[]) {
  const slots = new Map(plan.map((slot) => [slot.id, slot]));
  const turnaround = venue.matchMinutes + venue.restMinutes;
  const broken: string[] = [];
  for (const one of fixtures) {
    for (const other of fixtures.filter(({ id }) => id !== one.id)) {
      const [own, theirs] = [slots.get(one.id)!, slots.get(other.id)!];
      const since = own.start - theirs.start;
      const rule =
        (own.court === theirs.court && Math.abs(since) < venue.matchMinutes && 'court') ||
        (Math.abs(since) < turnaround && mayClash(one, other) && 'rest') ||
        (since < turnaround && one.after.includes(other.id) && 'feeder');
      if (rule) broken.push(`${rule}: ${one.id} and ${other.id}`);
    }
  }
  return broken;
}

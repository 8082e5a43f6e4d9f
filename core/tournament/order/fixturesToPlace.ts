import { uniq } from 'es-toolkit/array';
import { SIDES } from '../../scoring';
import type { Draw } from '../draw';
import { isUnplayed, type Outcome } from '../DrawReader';
import { feedersOf } from '../feedersOf';
import { settleDraw } from '../settleDraw';
import type { FixtureToPlace } from './types';

export interface DrawnFixture extends FixtureToPlace {
  no: number;
  outcome: Outcome;
}

export const fixtureKey = (category: string, no: number): string => `${category}/${no}`;

const needsCourt = (outcome: Outcome): boolean =>
  isUnplayed(outcome) && outcome.a !== null && outcome.b !== null;

/** A draw's matches that were played or will be. A bye passes on those that feed it. */
export function fixturesToPlace(
  draw: Draw,
  category: string,
  peopleOf: (entrant: string) => string[] = (entrant) => [entrant],
): DrawnFixture[] {
  const { outcomes } = settleDraw(draw);
  const entrants: string[][] = [];
  const waitsFor: number[][] = [];
  return outcomes.flatMap((outcome, no) => {
    const feeders = outcome.state === 'waiting' ? feedersOf(draw, no) : [];
    entrants[no] = uniq([
      ...SIDES.flatMap((side) => outcome[side] ?? []),
      ...feeders.flatMap((feeder) => entrants[feeder]),
    ]);
    waitsFor[no] = uniq(
      feeders.flatMap((feeder) => (needsCourt(outcomes[feeder]) ? feeder : waitsFor[feeder])),
    );
    if (!needsCourt(outcome) && !outcome.score?.sets.length) return [];
    return {
      id: fixtureKey(category, no),
      category,
      no,
      outcome,
      players: entrants[no].flatMap((entrant) => peopleOf(entrant)),
      after: waitsFor[no].map((feeder) => fixtureKey(category, feeder)),
    };
  });
}

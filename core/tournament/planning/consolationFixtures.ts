import type { PlannedFixture, Source } from '../draw';
import { knockoutFixtures } from './knockoutFixtures';

/**
 * A second bracket, numbered after the main one, with a line for each of its first-round fixtures.
 * Two entrants who meet after a bye each can only give one loser, so they share a line.
 */
export function consolationFixtures(main: PlannedFixture[]): PlannedFixture[] {
  const firstRound = main.filter(({ round }) => round === 0);
  const isBye = (no: number): boolean => main[no].a.kind === 'bye' || main[no].b.kind === 'bye';
  const loserFrom = (fixture: number): Source => ({ kind: 'first-loser', fixture });
  const lines: (Source | null)[] = [];
  for (let no = 0; no < firstRound.length; no += 2) {
    if (isBye(no) && isBye(no + 1)) lines.push(loserFrom(firstRound.length + no / 2), null);
    else lines.push(loserFrom(no), loserFrom(no + 1));
  }
  return knockoutFixtures(lines, main.length, false).map((fixture) => ({
    ...fixture,
    stage: 'consolation',
  }));
}

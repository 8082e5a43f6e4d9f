import type { PlannedFixture, Source } from '../draw';

/** The bracket's fixtures, numbered on from `firstNo`. The final is the last of them. */
export function knockoutFixtures(
  lines: (Source | null)[],
  firstNo: number,
  hasThirdPlace: boolean,
): PlannedFixture[] {
  const hasTwoSemiFinals = lines.filter(Boolean).length >= 4;
  const fixtures: PlannedFixture[] = [];
  let sources = lines.map((line): Source => line ?? { kind: 'bye' });
  for (let round = 0; sources.length > 1; round++) {
    if (sources.length === 2 && hasThirdPlace && hasTwoSemiFinals) {
      const loser = (back: number): Source => ({
        kind: 'loser',
        fixture: firstNo + fixtures.length - back,
      });
      fixtures.push({ stage: 'third-place', group: null, round, a: loser(2), b: loser(1) });
    }
    const winners: Source[] = [];
    for (let line = 0; line < sources.length; line += 2) {
      winners.push({ kind: 'winner', fixture: firstNo + fixtures.length });
      fixtures.push({
        stage: 'knockout',
        group: null,
        round,
        a: sources[line],
        b: sources[line + 1],
      });
    }
    sources = winners;
  }
  return fixtures;
}

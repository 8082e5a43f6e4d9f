import { startAmericano } from '@core/tournament/americano';
import { expect, test } from 'vitest';
import { overStored, withChange } from './unsent';

test('a round played offline can replace another phone’s draw, until that has a score', () => {
  const started = startAmericano(
    { format: 'americano', pointTotal: 24, courts: 1, roundCount: 3 },
    [...'wxyz'].map((id) => ({ id, hasLeft: false })),
  );
  const play = (a, b) => [
    { kind: 'round', round: 1, matches: [{ a: [...a], b: [...b] }] },
    { kind: 'score', round: 1, a: [...a], b: [...b], score: 15, seenScore: null },
  ];
  const [mine, theirs] = [play('wy', 'xz'), play('wz', 'xy')];

  const drawn = withChange(started, theirs[0]);
  const replaced = mine.reduce(
    (stored, change) => withChange(stored, overStored(stored, change)),
    drawn,
  );
  expect(replaced.rounds[1].matches).toEqual([{ a: ['w', 'y'], b: ['x', 'z'], score: 15 }]);

  const scored = theirs.reduce(withChange, started);
  expect(mine.map((change) => overStored(scored, change))).toEqual([null, null]);
});

import { expect, test } from 'vitest';
import { requireMatchScore, toWrittenScore } from './scores';

test.each([
  ['6-4 3-6 10-8', 'completed'],
  ['6-4 2-1 desist.', 'retired'],
  ['W.O.', 'walkover'],
  ['6-4 5-5 inacabado', 'unfinished'],
])('%s is sent and read back as %s', (typed, ending) => {
  const score = requireMatchScore({ score: typed, gaveUp: 'a' }, 'standard');
  expect(score.ending).toBe(ending);
  expect(requireMatchScore(toWrittenScore(score), 'standard')).toEqual(score);
});

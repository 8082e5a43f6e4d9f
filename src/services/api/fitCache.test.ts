import { dehydrate, QueryClient } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { fitCache, MOST_CACHED_CHARACTERS } from './fitCache';

/** The answers come oldest first. */
function fit(answers) {
  const client = new QueryClient();
  answers.forEach((data, index) => client.setQueryData([index], data, { updatedAt: index + 1 }));
  return fitCache({ timestamp: 0, buster: '', clientState: dehydrate(client) });
}
const keysOf = ({ clientState }) => clientState.queries.map(({ queryKey }) => queryKey[0]);

test('the oldest answers make way, and what is left fits one Android row in any script', () => {
  const fitted = fit(range(100).map(() => 'テ'.repeat(100_000)));
  expect(keysOf(fitted)).toEqual([99, 98, 97, 96, 95, 94]);
  expect(Buffer.byteLength(JSON.stringify(fitted))).toBeLessThan(2 * 1024 * 1024);
});

test('one huge answer doesn’t push out the rest', () => {
  expect(keysOf(fit([null, 'small', 'a'.repeat(MOST_CACHED_CHARACTERS)]))).toEqual([1, 0]);
});

test('a long list keeps its first pages', () => {
  const [{ state }] = fit([{ pages: range(40), pageParams: range(40) }]).clientState.queries;
  expect(state.data).toEqual({ pages: [0, 1, 2], pageParams: [0, 1, 2] });
});

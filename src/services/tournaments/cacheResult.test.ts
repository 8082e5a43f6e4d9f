import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { queryClient } from '../api/cache';
import { cacheResult, tournamentKey } from './cacheResult';

vi.mock('../api/cache', () => ({ queryClient: new QueryClient() }));

const heldWith = (resultCount) => ({ drawId: 'draw', resultCount, results: [] });

async function onScreen(tournamentId) {
  const queryFn = vi.fn(async () => heldWith(0));
  const observer = new QueryObserver(queryClient, {
    queryKey: tournamentKey(tournamentId),
    queryFn,
  });
  observer.subscribe(() => undefined);
  await observer.refetch({ cancelRefetch: false });
  return {
    queryFn,
    observer,
    count: () => observer.getCurrentResult().data.resultCount,
    push: (resultCount) =>
      cacheResult({ type: 'result', tournamentId, drawId: 'draw', resultCount, result: [0, 1] }),
  };
}

test('the next result needs no request, nor does a repeat, but one after a gap does', async () => {
  const { queryFn, count, push } = await onScreen('gap');
  [1, 2, 1].forEach(push);
  expect([count(), queryFn.mock.calls.length]).toEqual([2, 1]);
  queryFn.mockResolvedValueOnce(heldWith(4));
  push(4);
  await expect.poll(count).toBe(4);
});

test('a result isn’t lost to an older answer that was on its way', async () => {
  const { queryFn, observer, count, push } = await onScreen('race');
  queryFn.mockResolvedValueOnce(heldWith(0)).mockResolvedValueOnce(heldWith(1));
  const older = observer.refetch();
  push(1);
  await older;
  await expect.poll(() => queryFn.mock.calls.length).toBe(3);
  await expect.poll(count).toBe(1);
});
